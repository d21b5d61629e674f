export const materialErrors = {};

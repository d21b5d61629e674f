export const adminErrors = {};

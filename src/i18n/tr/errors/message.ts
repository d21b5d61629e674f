export const messageErrors = {};

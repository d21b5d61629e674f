export const recitationErrors = {};

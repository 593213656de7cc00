export const homeWords = {};

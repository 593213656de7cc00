export const accountsWords = {};

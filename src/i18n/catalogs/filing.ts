export const filingWords = {};

export const deductionsWords = {};

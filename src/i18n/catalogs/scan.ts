export const scanWords = {};

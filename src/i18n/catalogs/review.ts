export const reviewWords = {};

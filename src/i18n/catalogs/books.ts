export const booksWords = {};

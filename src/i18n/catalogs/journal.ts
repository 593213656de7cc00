export const journalWords = {};

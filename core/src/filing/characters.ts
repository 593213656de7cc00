/** The blocks of e-Tax's `gen:str`. One character from outside them fails a whole file. */
const PERMITTED = [
  '\u0020-\u007e\u00a0-\u00ff', // ASCII and Latin-1
  '\u0370-\u04ff', // Greek and Cyrillic
  '\u2000-\u206f\u2150-\u22ff', // punctuation, number forms, arrows and mathematics
  '\u2460-\u257f\u25a0-\u25ff', // circled numbers, box drawing and shapes
  '\u3000-\u30ff\u3200-\u33ff', // CJK punctuation, kana, and signs such as ㈱
  '\u4e00-\u9fff\uf900-\ufaff', // the main and compatibility kanji
  '\uff00-\uff65\uffa0-\uffef', // full-width forms, without half-width kana
].join('');
const UNLISTED = new RegExp(`[^${PERMITTED}]`, 'gu');
/** A kanji and the selector of its variant shape (異体字セレクタ) are one character to a reader. */
const FORBIDDEN = new RegExp(`.[\u{e0100}-\u{e01ef}]|${UNLISTED.source}`, 'gu');

/** The printer's sign (ゲタ) for a character that cannot be set. */
export const NO_SPELLING = '〓';

/** The usual stand-ins, for characters that Unicode does not break down itself. */
const NEAREST: Readonly<Record<string, string>> = {
  '𠮷': '吉',
  㐂: '喜',
  '𡈽': '土',
  '𠀋': '丈',
  '𣘺': '橋',
  '𥔎': '碕',
  '𦚰': '脇',
  㟢: '崎',
  㞍: '尻',
  '𠮟': '叱',
  '★': '＊',
  '☆': '＊',
  '€': 'EUR',
  Đ: 'D',
  đ: 'd',
  Ł: 'L',
  ł: 'l',
};

/** Changes only how the same words are encoded: the width of kana, line breaks, unseen marks. */
function sameWords(words: string): string {
  return words
    .replace(/[\uff61-\uff9f]+|[ぁ-ヿ][\u3099\u309a]|[A-Za-z][\u0300-\u036f]+/g, run =>
      run.normalize('NFKC'),
    )
    .replace(/[\t\r\n]+/g, ' ')
    .replace(/\ufe0e|\ufe0f/g, '')
    .trim();
}

function nearest(character: string): string {
  const plain = character.normalize('NFKD').replace(UNLISTED, '').trim();
  return NEAREST[character] ?? (plain || NO_SPELLING);
}

/** The characters that e-Tax cannot take, each once. */
export function forbiddenCharacters(words: string): string[] {
  return [...new Set(sameWords(words).match(FORBIDDEN))];
}

/** The closest spelling that e-Tax takes: ｱﾏｿﾞﾝ as アマゾン, 𠮷田 as 吉田, Satō as Sato. */
export function etaxSpelling(words: string): string {
  return sameWords(words).replace(FORBIDDEN, nearest);
}

/** That spelling, cut to a box's length. */
export function etaxText(words: string, maxLength: number): string {
  return etaxSpelling(words).slice(0, maxLength).trim();
}

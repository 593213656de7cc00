import type {Frame} from './frames';

export type Words = {
  /** In NFKC, so digits and letters are ASCII and the yen sign is ¥. */
  text: string;
  /** From 0 to 1. Text that a PDF holds is always 1. */
  confidence: number;
};

/** A run of print with no wide gap in it: a label, an amount, a cell of a table. */
export type Line = Words & {
  /** From 0. */
  page: number;
  /** On the page as set upright. The unit is arbitrary but the same across a page. */
  frame: Frame;
};

/** The lines that stand side by side, from the left. `text` joins them with a tab. */
export type Row = {text: string; lines: Line[]};

/**
 * A document as positioned text. The first reading of an image is exact on digits and most kanji,
 * but it drops kana or takes them for look-alikes (タ as 夕), and it drops 円.
 * Both methods give the text of a PDF back unchanged.
 */
export type TextLayer = {
  /** From the top of the first page. */
  rows: Row[];
  /** The lines again, with their kana. Slow, and poor on digits: take no amount from it. */
  readKana(lines: readonly Line[]): Promise<Line[]>;
  /** The rows again, prepared another way, as a second opinion on doubtful figures. */
  lookAgain(rows: readonly Row[]): Promise<Row[]>;
};

import {MAX_YEN} from '@choba/core/money';
import type {Transcript} from './picked';
import {type Role, roleOf} from './roles';

/** An amount of money as it stands on the paper. */
export type Amount = {
  /** Never negative. */
  yen: number;
  row: number;
  /** The words before it, without spaces. */
  label: string;
  role: Role;
  /** Whether a yen sign, 円 or a thousands comma shows that it is money. */
  isMarked: boolean;
  hasYenSign: boolean;
  isBracketed: boolean;
};

/** Figures that are not money: dates, times, codes, rates, counts and measures. */
const NOT_MONEY = new RegExp(
  [
    /\d{1,4} ?年[ \d月日-]{0,9}|\d\d? ?月 ?\d\d? ?日/,
    /\d{2,4}[/.] ?-?\d\d?[/.] ?-?\d\d?(?!\d)|\d\d?\/\d\d?/,
    /(?<![\d¥])\d\d? ?[:時] ?\d\d(?!\d)(?:[:分]\d\d)?/,
    /\d{1,6}(?:-+\d{1,6})+|\d{8,}|[*X]{3} ?-?\d+/,
    /(?<![\d,¥])\d\d?(?:\. ?\d\d?)? ?%|(?:10|8)%|(?<=\t)税10\d?$/,
    /(?<![\d,¥])[\d,.]{1,9} ?(?:[点個枚名人件本泊通品番号割分コ]|ポイント|ml|[kK]m|pt|[Lg]\b)/,
    /(?:No|NO|#|@)[.: ]{0,2}[\d,.]+/,
    /(?<![\d,])[\d,]{1,9}\.(?!00)\d\d(?! ?\d)/,
  ]
    .map(({source}) => source)
    .join('|'),
  'g',
);

/** Wide print comes back with gaps, and with any small mark for its comma. */
const GROUPED = /\d(?: ?\d){0,2}(?: ?[,.:;、。'][,. ]{0,2}\d ?\d ?\d)+(?!\d{2})/.source;
const SPACED = /(?<=¥ ?)\d(?: ?\d){0,6}|\d(?: \d){1,5}(?!\d)|\d+/.source;
/** 円, and what a recogniser that lacks it puts there. */
const YEN_WORD = /円|[月日丹門開内両再用四回田巴時陽码冊羽FPHAB][9J1]?(?=[ \t()]|$)|[-—](?=\t|$)/
  .source;
const AMOUNT = new RegExp(
  `(?<minus>[-−▲△一] ?)?(?<sign>[¥Y羊半]+ ?-?)?(?<figure>${GROUPED}|${SPACED})` +
    // After the last group, one more digit is a misread 円 or bracket.
    `(?:(?:\\.00?|\\d)(?!\\d))? ?(?<word>${YEN_WORD})?`,
  'g',
);

/** The first cell of a row in a table by rate (税率別内訳). */
const RATE_CELL = /^[^\t\d]{0,6}(10|8) ?%[^\t\d]{0,8}(?=\t.*\t)/;

/** `headings` are the lines of the row above, where that has only words. */
function amountsInRow(text: string, row: number, headings: string[]): Amount[] {
  const masked = text.replace(NOT_MONEY, found => '_'.repeat(found.length));
  const isUnderHeadings = headings.length === text.split('\t').length;
  const rate = isUnderHeadings ? (RATE_CELL.exec(text)?.[0].replaceAll(' ', '') ?? '') : '';
  const amounts: Amount[] = [];
  let labelFrom = 0;
  for (const {0: found, index, groups = {}} of masked.matchAll(AMOUNT)) {
    const {minus, sign, figure = '', word} = groups;
    const digits = figure.replace(/\D/g, '');
    const after = masked.slice(index + found.length);
    const hasYenSign = Boolean(sign || word) || (masked[index - 1] === '金' && digits.length > 2);
    const isMarked = hasYenSign || /[^\d ]/.test(figure);
    // A small bare number with more to its right is a quantity.
    const end = digits.length > 2 ? /^[^\d_\t]?\)? ?(\t|$)/ : /^[)*※軽鞋内外込非]?$|^\)/;
    if (/^0\d/.test(digits) || Number(digits) > MAX_YEN || !(isMarked || end.test(after))) {
      continue;
    }
    const own = text.slice(labelFrom, index).replace(/\d+ ?[点個名]|\s/g, '');
    const column = text.slice(0, index).split('\t').length - 1;
    const inherited = (isUnderHeadings ? headings[column] : amounts.at(-1)?.label) ?? '';
    const label = rate ? rate + inherited : /\p{L}/u.test(own) ? own : inherited + own;
    const role = roleOf(label, after, Boolean(minus || sign?.endsWith('-')));
    amounts.push({
      yen: Number(digits),
      row,
      label,
      role,
      isMarked,
      hasYenSign,
      isBracketed: after[0] === ')',
    });
    labelFrom = index + found.length;
  }
  return amounts;
}

/** Every amount on the paper. One with no words before it takes those above it as its label. */
export function amountsIn(rows: Transcript): Amount[] {
  let headings: string[] = [];
  return rows.flatMap((text, row) => {
    const amounts = amountsInRow(text, row, headings);
    const lines = text.replaceAll(' ', '').split('\t');
    const isHeading =
      !amounts.length && lines.every(line => line.length <= 14 && !/\d{3}/.test(line));
    headings = isHeading ? lines : RATE_CELL.test(text) ? headings : [];
    return amounts;
  });
}

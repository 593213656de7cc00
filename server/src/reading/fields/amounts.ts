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
  isBracketed: boolean;
};

/** Figures that are not money: dates, times, codes, rates, counts and measures. */
const NOT_MONEY = new RegExp(
  [
    /\d{1,4} ?年[ \d月日-]{0,9}|\d\d? ?月 ?\d\d? ?日/,
    /\d{2,4}[/.] ?-?\d\d?[/.] ?-?\d\d?(?!\d)|\d\d?\/\d\d?/,
    /(?<![\d¥])\d\d? ?[:時] ?\d\d(?!\d)(?:[:分]\d\d)?/,
    /\d{1,6}(?:-+\d{1,6})+|\d{8,}|[*X]{3} ?-?\d+/,
    /(?<![\d,¥])\d\d?(?:\. ?\d\d?)? ?%|(?:10|8)%/,
    /(?<![\d,¥])[\d,.]{1,9} ?(?:[点個枚名人件本泊品番号割分コ]|ポイント|ml|[kK]m|pt|[Lg]\b)/,
    /(?:No|NO|#|@)[.: ]{0,2}[\d,]+/,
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
  `([-−▲△一] ?)?([¥Y羊半#]+ ?)?(-)?(${GROUPED}|${SPACED})(?:\\.00?(?!\\d)|\\d(?!\\d))? ?(${YEN_WORD})?`,
  'g',
);

function amountsInRow(text: string, row: number, heading: string): Amount[] {
  const masked = text.replace(NOT_MONEY, found => '_'.repeat(found.length));
  const amounts: Amount[] = [];
  let labelFrom = 0;
  for (const {
    0: found,
    1: minus,
    2: sign,
    3: innerMinus,
    4: figure = '',
    5: word,
    index,
  } of masked.matchAll(AMOUNT)) {
    const digits = figure.replace(/\D/g, '');
    const after = masked.slice(index + found.length);
    const isMarked = Boolean(sign || word || /[^\d ]/.test(figure));
    const endsLine = /^[)*※軽鞋内外込非]? ?(\t|$)/.test(after);
    if (/^0\d/.test(digits) || Number(digits) > MAX_YEN || !(isMarked || endsLine)) {
      continue;
    }
    const own = text.slice(labelFrom, index).replace(/\d+ ?[点個名]|\s/g, '');
    // Words before a count or a unit price are also those of the amount that follows it.
    const label = /\p{L}/u.test(own) ? own : (amounts.at(-1)?.label ?? heading) + own;
    if (!/[\p{L}(]/u.test(own) && amounts.at(-1)?.isMarked === false && amounts.at(-1)!.yen < 100) {
      amounts.pop();
    }
    const role = roleOf(label, after, Boolean(minus || innerMinus));
    amounts.push({
      yen: Number(digits),
      row,
      label,
      role,
      isMarked,
      isBracketed: /^ ?\)/.test(after),
    });
    labelFrom = index + found.length;
  }
  return amounts;
}

/** Longer than any printed row. It bounds the work on a file that is not a receipt. */
const MAX_ROW_LENGTH = 300;

/** Every amount on the paper. One that stands alone takes the row above as its label. */
export function amountsIn(rows: Transcript): Amount[] {
  let heading = '';
  return rows.flatMap((text, row) => {
    const amounts = amountsInRow(text.slice(0, MAX_ROW_LENGTH), row, heading);
    const words = text.replace(/\s/g, '');
    heading = !amounts.length && words.length <= 14 && !/\d{3}/.test(words) ? words : '';
    return amounts;
  });
}

import type {SourceFacts} from '../api/imports';
import type {Chart} from '../books/chart';
import {likelyAssetLine} from '../books/treatments';
import {shortDate} from '../dateWords';
import {payeeName} from '../imports/payeeKey';
import {statementTypeOf} from '../imports/transaction';
import {groupBy, sortBy} from '../lists';
import {formatYen} from '../money';
import {text} from '../text';
import {likelyFee} from './fees';
import {isOwed} from './legs';
import {bookedPosting, type Line, linesWith, postingKey} from './lines';

/** Waiting lines that take one decision, oldest first. */
export type Group = Pick<Line, 'posting' | 'sure' | 'reason'> & {
  id: string;
  name: string;
  /** The lines are alike in purpose, as fares are, but not in name. */
  isMixed: boolean;
  lines: Line[];
};

const OTHER_SIDE_MISSING = text(
  '相手側の明細が見つかりません。帳簿にない口座なら「プライベート」、現金なら科目を「現金」にしてください',
  'No statement shows the other side. Mark it private if that account is not in your books, or choose Cash',
);
const NOTHING_OWED = text(
  '対応する請求が帳簿に見つかりません。請求を記帳していなければ、売上や経費の科目にしてください',
  'No open invoice fits this. If you never booked one, choose an income or expense account',
);
const COSTLY = text(
  '10万円以上の買い物です。1つで10万円以上なら、固定資産に登録します',
  '¥100,000 or more. One item of that cost is registered as a fixed asset',
);
const WITHHELD = text(
  '報酬から所得税が引かれた（源泉徴収）あとの金額のようです。請求書か支払明細と見比べてください',
  'It looks like a fee less the income tax withheld. Compare it with your invoice or payment notice',
);

export function isCostly(line: Line, chart: Chart): boolean {
  return Boolean(line.posting && likelyAssetLine(linesWith(line, line.posting), chart));
}

/** Takes out of bulk confirming what only a line's amount, or its being left unpaired, can show. */
export function withCaution(line: Line, chart: Chart): Line {
  const {posting, via, direction} = line;
  if (!posting) {
    return line;
  }
  const far = chart.get(posting.accountId);
  const paysCard = far.role === 'card' && via === 'bank' && direction === 'out';
  if (far.builtIn && statementTypeOf(far.role) && !paysCard) {
    return {...line, sure: false, reason: OTHER_SIDE_MISSING};
  }
  if (isOwed(far)) {
    return {...line, sure: false, reason: NOTHING_OWED};
  }
  const fee = far.role === 'sales' && direction === 'in' && !line.sure && likelyFee(line.amountYen);
  if (fee) {
    return {...line, fee, reason: WITHHELD};
  }
  return isCostly(line, chart) ? {...line, sure: false, reason: COSTLY} : line;
}

/** Puts a refund into its purchase's group. */
export function following(refund: Line, {likeKey, posting, sure, reason}: Line): Line {
  return posting ? {...refund, likeKey, posting, sure, reason} : refund;
}

function asChanged(line: Line, was: SourceFacts): Line {
  const [date, yen] = [shortDate(was.date), formatYen(was.amountYen)];
  return {
    ...line,
    likeKey: line.entry.id,
    posting: bookedPosting(line),
    fee: null,
    counterparty: line.entry.counterparty,
    sure: false,
    reason: text(
      `金融機関が内容を変更しました。変更前：${date.ja} ${was.description} ${yen}`,
      `The institution changed this line. It was: ${date.en}, ${was.description}, ${yen}`,
    ),
  };
}

/** The largest first. A line that its institution has `changed` stands alone, as it is booked. */
export function groupLines(
  lines: readonly Line[],
  changed: ReadonlyMap<string, SourceFacts | null> = new Map(),
): Group[] {
  const groups = groupBy(
    lines.map(line => {
      const was = changed.get(line.entry.id);
      return was ? asChanged(line, was) : line;
    }),
    ({entry, likeKey, posting, reason}) =>
      posting ? [likeKey, postingKey(posting), reason.en].join() : entry.id,
  );
  return sortBy(groups, ([, alike]) => -alike.length).map(([id, alike]) => {
    const {name, payees, posting, sure, reason} = alike[0]!;
    const isMixed = alike.some(line => line.payees[0] !== payees[0]);
    return {id, name: payeeName(name) || name, isMixed, lines: alike, posting, sure, reason};
  });
}

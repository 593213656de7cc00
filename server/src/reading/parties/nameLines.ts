import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {amountsIn} from '../fields/amounts';
import {PHONE} from '../fields/identifiers';
import {pitchOf, WIDE_PITCH} from '../text/rows';
import type {Line, Row} from '../text/textLayer';
import {ADDRESS, NOT_A_NAME, tidyName} from './names';

/** A line that stands where an issuer's name may, and how much that place says for it. */
export type NameLine = {line: Line; placeScore: number};

export const LIKELY_PLACE = 1;
const HEAD_ROWS = 8;
const FOOT_ROWS = 4;
const TICKET_ROWS = 24;
const MAX_LINES = 10;
const ISSUER_LABEL = /加盟店|事業者名|発行[者元]|merchant/i;
const COMPANY_HINT = /[式限同]会|株|\(有|法人|交通局|鉄道|電鉄/;

function isContact(text = ''): boolean {
  return PHONE.test(text) || ADDRESS.test(text) || /登録番号|T\d{13}/.test(text);
}

function isWorthReading(line: Line): boolean {
  const name = tidyName(line.text);
  // A blank line, or a label with room to spare, may hold kana.
  const isAllLabel =
    !name && /\p{L}|\d/u.test(line.text) && (pitchOf(line) < WIDE_PITCH || /収|求/.test(line.text));
  const isSomethingElse =
    isAllLabel || /\d{4}|¥|\d:\d/.test(name) || NOT_A_NAME.test(name) || ADDRESS.test(name);
  return (
    COMPANY_HINT.test(line.text) || (line.frame.width > 1.2 * line.frame.height && !isSomethingElse)
  );
}

/**
 * Names stand at the head, beside the address and numbers, after 加盟店名 on a card slip, or at
 * the foot of a ticket. This goes by the first reading, in which a name in kana may be blank.
 */
export function nameLines(rows: readonly Row[]): NameLine[] {
  const texts = rows.map(({text}) => text);
  const priced = amountsIn(texts)
    .filter(({isMarked, role}) => isMarked || role === 'total')
    .map(({row}) => row);
  const heights = sortBy(
    rows.flatMap(row => row.lines.map(({frame}) => frame.height)),
    height => height,
  );
  const usualHeight = heights[Math.floor(heights.length / 2)] ?? 1;
  const dateRow = texts.findIndex(text => /20\d\d ?[年/.-]/.test(text));
  const isInHead = (n: number) => n < Math.min(HEAD_ROWS, priced[0] ?? Infinity);

  const placed = rows.flatMap(({lines}, n) => {
    const isAmongItems = n >= (priced[0] ?? 0) - 1 && n <= (priced.at(-1) ?? -1) && !isInHead(n);
    const signs: [holds: boolean, weight: number][] = [
      [isInHead(n), (2.5 - 0.25 * n) / (dateRow > 2 && n > dateRow ? 2 : 1)],
      [ISSUER_LABEL.test(`${texts[n]}${texts[n - 1]?.slice(-9)}`), 2],
      [isContact(texts[n]) || isContact(texts[n + 1]), 1],
      [!isAmongItems && !isInHead(n) && (isContact(texts[n + 2]) || isContact(texts[n - 1])), 0.5],
      [!isAmongItems && n >= rows.length - FOOT_ROWS && rows.length <= TICKET_ROWS, 0.5],
    ];
    const rowScore = sumBy(signs, ([holds, weight]) => (holds ? weight : 0));
    return lines.filter(isWorthReading).map(line => {
      const isLarge = isInHead(n) && line.frame.height > 1.35 * usualHeight;
      const isCompany = COMPANY_HINT.test(line.text);
      return {line, placeScore: rowScore + (isLarge ? 1 : 0) + (isCompany ? 1.2 : 0)};
    });
  });
  return sortBy(
    placed.filter(({placeScore}) => placeScore > 0),
    ({placeScore}) => -placeScore,
  ).slice(0, MAX_LINES);
}

import {amount, blank, centred, entry, label, mark, maskedNumber, spread} from '../../../pdf/cells';
import {across, down, shaded} from '../../../pdf/layout';
import type {Part} from '../../../pdf/sheet';
import type {RelativeRow} from '../fillFamily';
import {ROWS, type SecondPage} from '../fillSecondPage';
import {coded, DATE_HEADINGS, dateCells, narrowCoded} from './parts';

export const BIRTH_DATE_HEADING: Part = down(
  spread('生年月日', {size: 6.5, pad: 18}),
  coded('', DATE_HEADINGS, 19),
);

/** A heading over the headings of its columns. */
export function splitHeading(heading: string, ...columns: string[]): Part {
  return down(
    label(heading, {size: 6.5}),
    across(...columns.map(column => label(column, {size: 6.5}))),
  );
}

/** The spouse's row is the 0th. */
function relativeLine(row: RelativeRow | null | undefined, n: number): Part {
  return across(
    [140, narrowCoded('E', n === 0 ? 13 : 12 + 2 * n, entry(row?.name))],
    [176, narrowCoded('G', 10 + 3 * n, maskedNumber(row?.myNumber ?? null))],
    [
      53,
      n === 0 ? label('配偶者', {size: 6.5}) : narrowCoded('E', 13 + 2 * n, centred(row?.relation)),
    ],
    [160, narrowCoded('N', 1 + n, dateCells(row?.birthDate))],
    [70, across(mark(row?.disability === 'general'), mark(row?.disability === 'special'))],
    [69, across(n === 0 ? mark(!!row?.abroad) : centred(row?.abroad), mark(row?.abroadAdjusted))],
    [35, n === 0 ? shaded(blank) : centred(row?.specificDeduction)],
    [35, blank],
    [
      110,
      across(
        narrowCoded('G', 11 + 3 * n, mark(row?.residentTaxOnly)),
        narrowCoded('G', 12 + 3 * n, mark(row?.livesApart)),
      ),
    ],
    [36, centred(row?.other)],
  );
}

export function relativesTable({spouse, relatives}: SecondPage): Part {
  return down(
    across(
      [140, spread('氏名', {pad: 20})],
      [176, spread('個人番号', {pad: 20})],
      [53, label('続柄')],
      [160, BIRTH_DATE_HEADING],
      [70, splitHeading('障害者', '障', '特障')],
      [69, splitHeading('国外居住', '国外', '年調')],
      [35, label('特親\n(万円)', {size: 6.5})],
      [35, splitHeading('住宅', '特個')],
      [110, splitHeading('住民税', '同一・16', '別居')],
      [36, label('その他', {size: 6})],
    ),
    relativeLine(spouse, 0),
    ...Array.from({length: ROWS.relatives}, (_, n) => relativeLine(relatives[n], n + 1)),
  );
}

export function workersTable({workers}: SecondPage): Part {
  const lines = Array.from({length: ROWS.workers}, (_, n) => {
    const row = workers[n];
    return across(
      [166, narrowCoded('E', 22 + 2 * n, entry(row?.name))],
      [203, narrowCoded('G', 25 + 2 * n, maskedNumber(row?.myNumber ?? null))],
      [63, narrowCoded('E', 23 + 2 * n, centred(row?.relation))],
      [167, narrowCoded('N', 6 + n, dateCells(row?.birthDate))],
      [139, entry(row?.work)],
      [146, narrowCoded('G', 26 + 2 * n, amount(row?.deductedYen))],
    );
  });
  return down(
    across(
      [166, spread('事業専従者の氏名', {pad: 10})],
      [203, spread('個人番号', {pad: 20})],
      [63, label('続柄')],
      [167, BIRTH_DATE_HEADING],
      [139, label('従事月数・程度・仕事の内容')],
      [146, label('専従者給与（控除）額（円）')],
    ),
    ...lines,
  );
}

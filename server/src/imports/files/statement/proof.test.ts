import {needsAttention} from '@choba/core/imports/statementFile';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {rowsIn} from '../../../../../test/support/statementFiles';

test('a missing line shows as a gap in the balances, at the line after it', () => {
  const moves = fc.array(fc.integer({min: -9000, max: 9000}).filter(Boolean), {
    minLength: 3,
    maxLength: 20,
  });
  fc.assert(
    fc.property(moves, fc.nat(), (yen, pick) => {
      let balance = 500_000;
      const lines = yen.map((each, n) => `2026/3/${n + 1},A,${each},${(balance += each)}`);
      const proofOf = some => rowsIn('bank', ['日付,摘要,入出金,残高', ...some].join('\n')).proof;
      const lost = 1 + (pick % (yen.length - 2));
      expect(proofOf(lines).gapYen).toBe(0);
      expect(proofOf(lines.toSpliced(lost, 1))).toEqual({
        by: 'balances',
        line: lost + 2,
        gapYen: Math.abs(yen[lost]),
      });
    }),
  );
});

test('an amount that is missing from the last line shows as a gap', () => {
  const {proof} = rowsIn('bank', '日付,摘要,出金,残高\n2026/3/2,A,100,900\n2026/3/3,B,,821');
  expect(proof).toEqual({by: 'balances', line: 3, gapYen: 79});
});

describe('a card’s total', () => {
  const HEADINGS = '利用日,利用先,支払区分,利用金額,今回支払金額';
  const BOOK = '2026/3/2,青葉書店,1回,1200,1200';

  test.each([
    ['above the list', ['今回ご請求額,1200', HEADINGS, BOOK], 0],
    ['that holds a fee with no line', ['今回ご請求額,2575', HEADINGS, BOOK], 1375],
    ['with one instalment', [HEADINGS, BOOK, '2026/3/5,港電機,3回,6000,2000', ',,,,3200'], 0],
    [
      'with a リボ payment',
      [HEADINGS, '2026/3/5,港電機,リボ,6000,', ',弁済金,,,500', ',,,,500'],
      0,
    ],
    [
      'in subtotals',
      [HEADINGS, BOOK, ',買物計,,1200,', '2026/3/5,ETC,1回,90,90', ',ETC計,,90,'],
      0,
    ],
    ['less a credit', [HEADINGS, BOOK, ',ポイントをお支払い金額へ充当,,,-500', ',,,,700'], 0],
    [
      'that a shop was taken for',
      [HEADINGS, BOOK, '2026/3/3,TOTAL,1回,500,500', ',合計,,,1700'],
      500,
    ],
  ])('%s', (_, lines, gapYen) => {
    expect(rowsIn('card', lines.join('\n')).proof).toMatchObject({by: 'total', gapYen});
  });

  test('proves nothing where the part billed is not given', () => {
    const content = `ご請求額,5000\n${HEADINGS}\n2026/3/5,港電機,リボ,60000,`;
    expect(rowsIn('card', content).proof).toBeNull();
  });
});

describe('an amount in a column of its own', () => {
  const under = heading =>
    rowsIn('bank', `日付,摘要,出金,入金,${heading}\n2026/3/2,A,100,,\n2026/3/3,B,,,200`);

  test('is read where its heading gives the direction', () => {
    expect(under('振替出金額').rows.map(row => row.outYen)).toEqual([100, 200]);
  });

  test.each(['その他', 'お借入金額'])('is reported under %s', heading => {
    expect(under(heading).leftOut.filter(needsAttention)).toMatchObject([
      {line: 3, reason: 'otherColumn'},
    ]);
  });
});

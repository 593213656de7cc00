import {
  FILE_LIMITS,
  needsAttention,
  STATEMENT_TYPES,
  statementChoicesSchema,
  withAnswer,
} from '@choba/core/imports/statementFile';
import {Refusal} from '@choba/core/refusal';
import {calendarDate, positiveYen, words} from '@choba/core/validation';
import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {damaged} from '../../../../test/support/damagedFiles';
import {csv, questionIn, rowsIn, summaryOf, TODAY} from '../../../../test/support/statementFiles';
import {readStatement} from './readStatement';

const CLEAN =
  '日付,摘要,出金,入金,残高\n2026/03/02,髙橋商店,,50000,150000\n2026/03/15,ｶ-ﾄﾞ,7200,,142800\n';
const CLEAN_ROWS = ['2026-03-02 髙橋商店 50000', '2026-03-15 カード -7200'];

describe('a file as people save it', () => {
  test.each(
    Object.entries({
      Shift_JIS: Buffer.from(Encoding.convert(CLEAN, {from: 'UNICODE', to: 'SJIS', type: 'array'})),
      'UTF-16 with tabs': Buffer.from(
        `\ufeff${CLEAN.replaceAll(',', '\t').replace('7200', '7,200')}`,
        'utf16le',
      ),
      'a byte-order mark and semicolons': Buffer.from(`\ufeff${CLEAN.replaceAll(',', ';')}`),
      'titles, blank rows and mixed line ends': `明細\r\n,,,,\r${CLEAN}\n以上`,
      'full-width digits': CLEAN.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
      'month first': CLEAN.replace(/2026\/(\d\d\/\d\d)/g, '$1/2026'),
      'day first': CLEAN.replace(/2026\/(\d\d)\/(\d\d)/g, '$2.$1.2026'),
      'day numbers of a spreadsheet': CLEAN.replace('2026/03/02', '46083').replace(
        '2026/03/15',
        '46096',
      ),
    }),
  )('%s', (_, content) => {
    expect(summaryOf('bank', content)).toEqual(CLEAN_ROWS);
  });
});

describe('a byte that is not text', () => {
  const shiftJis = Encoding.convert(CLEAN, {from: 'UNICODE', to: 'SJIS', type: 'array'});

  test.each([[[0]], [[0, 0, 0, 0]], [[1]]])('%j is named, wherever it stands', stray => {
    for (const clean of [shiftJis, [...Buffer.from(CLEAN)]]) {
      for (let place = 0; place <= clean.length; place++) {
        const bytes = Buffer.from(clean.toSpliced(place, 0, ...stray));
        expect(() => rowsIn('bank', bytes)).toThrow('holds bytes that are not text, such as NUL');
      }
    }
  });

  test('the zeros of UTF-16 are text, even with no byte-order mark', () => {
    expect(summaryOf('bank', Buffer.from(CLEAN, 'utf16le').swap16())).toEqual(CLEAN_ROWS);
  });
});

test("a card's interest is reported unless it is a row of its own", () => {
  const {rows, leftOut} = rowsIn(
    'card',
    `利用日,利用店名,支払区分,利用金額,支払手数料,当月支払金額
    2026/3/2,青葉書店,1回,1200,0,1200
    2026/3/5,港電機,分割3回,60000,900,20300
    2026/3/31,リボ手数料,,,410,410
    2026/3/31,遅延損害金,,,35,`,
  );
  expect(rows.map(row => row.outYen)).toEqual([1200, 60_000, 410]);
  expect(leftOut.filter(needsAttention)).toEqual([
    {line: 3, reason: 'interest', content: '2026/3/5 港電機 ¥900'},
    {line: 5, reason: 'interest', content: '2026/3/31 遅延損害金 ¥35'},
  ]);
});

describe('questions', () => {
  const answering = (type, content, about, option) => {
    const question = questionIn(type, content);
    expect(question.about).toBe(about);
    return summaryOf(type, content, withAnswer({}, question.options[option].answer));
  };

  test('the year, counted back over New Year in either order', () => {
    const lines = ['12/30,A,-100', '1/4,B,-200', '1/6,C,-300'];
    for (const ordered of [lines, lines.toReversed()]) {
      expect(answering('bank', ['月日,摘要,入出金', ...ordered].join('\n'), 'year', 0)).toEqual([
        '2026-12-30 A -100',
        '2027-01-04 B -200',
        '2027-01-06 C -300',
      ]);
    }
  });

  test('a purchase that is listed late stays in its year', () => {
    const content = '利用日,利用先,利用金額\n12/20,A,1\n1/3,B,2\n12/28,C,3\n1/5,D,4';
    expect(summaryOf('card', content, {year: 2027})).toEqual([
      '2026-12-20 A -1',
      '2026-12-28 C -3',
      '2027-01-03 B -2',
      '2027-01-05 D -4',
    ]);
  });

  test('the order of day and month', () => {
    const content = '日付,摘要,入出金\n03/04/2026,A,-100';
    expect(questionIn('bank', content).wording.en).toBe(
      'In which order is the date 03/04/2026 written?',
    );
    expect(answering('bank', content, 'dateOrder', 1)).toEqual(['2026-04-03 A -100']);
  });

  test('the sign of spending', () => {
    const content = '日付,内容,金額\n2026/3/2,A,-100\n2026/3/3,B,200';
    expect(answering('card', content, 'spendingSign', 0)).toEqual([
      '2026-03-02 A -100',
      '2026-03-03 B 200',
    ]);
    expect(answering('card', content, 'spendingSign', 1)).toEqual([
      '2026-03-02 A 100',
      '2026-03-03 B -200',
    ]);
  });

  test('the column of the amount', () => {
    const content = 'いつ,どこ,甲,乙\n2026/3/2,A,771,100\n2026/3/3,B,905,200';
    expect(questionIn('card', content).options[1].label.ja).toBe('4列目：[乙] A 100 / B 200');
    expect(answering('card', content, 'amountColumn', 1)).toEqual([
      '2026-03-02 A -100',
      '2026-03-03 B -200',
    ]);
  });

  test('the column of withdrawals', () => {
    expect(answering('bank', '2026/3/2,A,100,\n2026/3/3,B,,200', 'outColumn', 1)).toEqual([
      '2026-03-02 A 100',
      '2026-03-03 B -200',
    ]);
  });

  test('the direction of a kind never seen', () => {
    const content = '日付,種別,金額\n2026/3/2,支払い,100\n2026/3/3,おすそわけ,200';
    expect(answering('emoney', content, 'directions', 1)).toEqual([
      '2026-03-02 支払い -100',
      '2026-03-03 おすそわけ 200',
    ]);
  });

  test('the account, in the export of a household app', () => {
    const content = `日付,方法,支払元,入金先,お店,通貨,収入,支出,振替,残高調整
      2026-03-02,income,-,港銀行,アオバ,JPY,5000,0,0,0
      2026-03-03,payment,財布,-,港売店,JPY,0,150,0,0
      2026-03-04,transfer,港銀行,財布,ATM,JPY,0,0,2000,0`;
    expect(answering('bank', content, 'account', 0)).toEqual([
      '2026-03-02 アオバ 5000',
      '2026-03-04 ATM -2000',
    ]);
  });

  test('the layout is the same from month to month and differs between formats', () => {
    const ofMonth = month =>
      rowsIn('card', `利用日,利用先,利用金額,${month}月支払金額\n2026/${month}/2,A,1,1`).layout;
    expect(ofMonth(3)).toBe(ofMonth(12));
    expect(ofMonth(3)).not.toBe(rowsIn('card', '利用日,利用先,金額\n2026/3/2,A,1').layout);
  });
});

describe('faults', () => {
  test('each line that cannot be read is reported', () => {
    const {rows, leftOut} = rowsIn(
      'bank',
      `${CLEAN}2026/02/30,A,1,,1\n2026/03/16,B,1.5,,1\n2026/03/17,C,1,000,,1\n,D,5,,`,
    );
    expect(rows).toHaveLength(2);
    expect(leftOut.filter(needsAttention).map(({line, reason}) => `${line} ${reason}`)).toEqual([
      '4 badDate',
      '5 badAmount',
      '6 badShape',
      '7 badDate',
    ]);
  });

  test('a column of repeated ids gives none', () => {
    const {rows} = rowsIn(
      'bank',
      '日付,入出金,ID\n2026/3/2,1,AAAAAAAAAAAA\n2026/3/2,1,AAAAAAAAAAAA',
    );
    expect(rows.map(row => row.sourceId)).toEqual([null, null]);
  });

  test('a month with no transactions is no fault', () => {
    expect(summaryOf('bank', '日付,摘要,出金,入金')).toEqual([]);
  });

  test.each([
    ['This is not a CSV file', '%PDF-1.7'],
    ['No lines with a date and a yen amount', 'こんにちは'],
    ['No lines with a date and a yen amount', '日付,場所,残額\n2026/3/2,港駅,900'],
    ['No lines with a date and a yen amount', '日付,摘要,入金(USD)\n2026/3/2,A,900'],
    ['Line 2: Its amount cannot be read as yen', '日付,通貨,入出金\n2026/3/2,USD,10.00'],
    ['is garbled', `${CLEAN}\u001b[0m`],
    ['Line 1: Its amount cannot be read as yen', '2026/3/2,A,1.200'],
    ['Import it as a journal', '日付,借方勘定科目,借方金額,貸方勘定科目,貸方金額'],
    ['is never closed', `${CLEAN}2026/03/16,"A,1,,1`],
    ['is never closed', `${CLEAN}2026/03/16,"A,1,,1\n2026/03/17,"B",1,,1`],
    ['at most 120,000 lines', 'a\n'.repeat(FILE_LIMITS.lines + 1)],
    ['Line 4 is too long', CLEAN + ','.repeat(FILE_LIMITS.columns)],
    ['Line 4 is too long', CLEAN + 'a'.repeat(FILE_LIMITS.cellLength + 1)],
  ])('refuses with "%s" (%#)', (message, content) => {
    expect(() => rowsIn('bank', content)).toThrow(message);
  });

  test('a damaged file gives sound rows or a refusal, after a few questions at most', () => {
    const samples = [
      CLEAN,
      '様,1234\n2026/03/02,A,1200,1,1,1200,\n2026/03/05,B,6000,3,1,2000,\n,,,,,3200,',
      '月日,種別,場所,残高,金額\n3/3,物販,A,800,200\n3/2,チャージ,,"1,000","1,000"',
      '260302,A,500,,1500\n260305,B,,200,1300',
    ];
    const property = fc.property(
      damaged(samples.map(csv)),
      fc.constantFrom(...STATEMENT_TYPES),
      (bytes, type) => {
        let choices = {};
        for (let asked = 0; asked < 10; asked++) {
          let reading;
          try {
            reading = readStatement(bytes, type, choices, TODAY);
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
            return;
          }
          if (reading.kind === 'rows') {
            for (const row of reading.rows) {
              calendarDate.parse(row.date);
              words(200).parse(row.description);
              positiveYen.parse(row.inYen + row.outYen);
              expect(Math.min(row.inYen, row.outYen)).toBe(0);
            }
            return;
          }
          choices = statementChoicesSchema.parse(
            withAnswer(choices, reading.question.options[0].answer),
          );
        }
        throw new Error('The questions never end');
      },
    );
    fc.assert(property, {numRuns: 2000});
  });
});

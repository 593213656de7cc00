import {BUILT_IN_ACCOUNTS} from '@choba/core/books/builtInAccounts';
import {chartOf} from '@choba/core/books/chart';
import {ADJUSTMENT_KINDS, entrySchema, TAX_RATES} from '@choba/core/records/entry';
import {Refusal} from '@choba/core/refusal';
import {fitWords} from '@choba/core/validation';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {damaged} from '../../../../test/support/damagedFiles';
import {anEntry} from '../../../../test/support/records';
import {csv, TODAY} from '../../../../test/support/statementFiles';
import {taxTreatmentOf} from './journal/taxClasses';
import {readJournal} from './readJournal';
import {journalCsv} from './writeJournal';

const read = content => readJournal(csv(content), TODAY);
const linesOf = entry =>
  entry.lines.map(line => `${line.side} ${line.builtInId} ${line.amountYen}`);

const MONEY_FORWARD = `
  取引No,取引日,借方勘定科目,借方補助科目,借方部門,借方取引先,借方税区分,借方インボイス,借方金額(円),貸方勘定科目,貸方補助科目,貸方部門,貸方取引先,貸方税区分,貸方インボイス,貸方金額(円),摘要,タグ,メモ
  1,2026/03/02,普通預金,港銀行,,,対象外,,99790,売上高,,,青葉出版,課税売上 10% 五種,,110000,原稿料,,
  1,2026/03/02,事業主貸,源泉所得税,,,対象外,,10210,,,,,,,0,原稿料,,
  2,2026/03/03,取材費,,,,課税仕入 (軽)8%,80%控除,1080,未払金,港カード,,,対象外,,1080,手土産,,`;

const YAYOI = `
  2110,,,R.08/03/02,消耗品費,,,課対仕入込10%適格,1100,100,,,,対象外,0,0,用紙,,,3,,,0,0,no
  2101,,,,,,,対象外,0,0,現金,,,対象外,1100,0,,,,3,,,0,0,no
  2000,,,R.08/03/02,普通預金,,,対象外,12,0,受取利息,,,非課売上,12,0,利息,,,0,,,0,0,no`;

const SIMPLE = '日付,借方科目,借方税区分,借方金額,貸方科目,貸方金額,摘要\n';

describe("other products' journals", () => {
  test('Money Forward', () => {
    const {format, entries, unknownAccounts} = read(MONEY_FORWARD);
    expect({format, unknownAccounts}).toEqual({
      format: 'moneyForward',
      unknownAccounts: ['取材費'],
    });
    expect(entries.map(linesOf)).toEqual([
      ['debit bank 99790', 'credit sales 110000', 'debit withheldTax 10210'],
      ['debit null 1080', 'credit card 1080'],
    ]);
    expect(entries[0]).toMatchObject({
      line: 2,
      description: '原稿料',
      counterparty: '青葉出版',
      status: 'confirmed',
      lines: [{subAccount: '港銀行'}, {taxRate: 10, businessType: 5}, {}],
    });
    expect(entries[1].lines[0]).toMatchObject({taxRate: 8, qualifiedInvoice: false});
  });

  test('弥生', () => {
    const {format, entries} = read(YAYOI);
    expect(format).toBe('yayoi');
    expect(entries[0].date).toBe('2026-03-02');
    expect(entries.map(linesOf)).toEqual([
      ['debit supplies 1100', 'credit cash 1100'],
      ['debit bank 12', 'credit ownerFunds 12'],
    ]);
  });

  test('弥生 with the counterparties as columns 26 and 27', () => {
    const line = '2000,,,R.08/03/02,雑費,,,,500,0,現金,,,,500,0,,,,0,,,0,0,no,港商店,';
    expect(read(line).entries).toMatchObject([{counterparty: '港商店'}]);
  });

  test('弥生’s 汎用形式, with its totals and one column for the tax credit', () => {
    const {entries, leftOut} = read(`帳票名,仕訳日記帳
      [表題行],日付,借方勘定科目,借方税区分,借方金額,貸方勘定科目,貸方税区分,貸方金額,仕入税額控除,仕訳番号
      [明細行],令和08年03月02日,雑費,課対仕入10%,1100,現金,対象外,1100,100%,1
      [明細行],令和08年03月02日,外注工賃,課対仕入10%,2200,現金,対象外,2200,80%経過措置,2
      [日次合計行],,,,3300,,,3300,,`);
    expect(entries.map(entry => entry.lines.map(line => line.qualifiedInvoice))).toEqual([
      [true, undefined],
      [false, undefined],
    ]);
    expect(leftOut.map(line => line.reason)).toEqual(['heading', 'heading', 'total']);
  });

  test('a rate in columns of its own', () => {
    const {entries} = read(`取引日,借方勘定,借方税区分,借方税率,借方軽減税率有無,貸方勘定,金額
      2026/3/2,雑費,課対仕入,10,0,現金,110
      2026/3/2,雑費,課対仕入,8,1,現金,108
      2026/3/2,雑費,課対仕入,8,0,現金,108`);
    expect(entries.map(entry => entry.lines[0].taxRate)).toEqual([10, 8, null]);
  });

  test('freee, with the tax outside the amount', () => {
    const {format, entries} = read(`
      No,取引日,借方勘定科目,借方金額,借方税区分,借方税金額,借方取引先名,借方品目,貸方勘定科目,貸方金額,仕訳ID
      1,2026-03-02,交際費,5000,課対仕入10%,500,港食堂,会食,事業主借,5720,71
      2,2026-03-02,支払手数料,200,課対仕入10%,20,,,,,71`);
    expect(format).toBe('freee');
    expect(entries).toMatchObject([{description: '会食', counterparty: '港食堂'}]);
    expect(linesOf(entries[0])).toEqual([
      'debit entertainment 5500',
      'credit ownerFunds 5720',
      'debit fees 220',
    ]);
  });

  test.each([
    [
      'a tax line joins its purchase',
      '2026/3/2,消耗品費,課税仕入10%,1000,現金,1100,\n,仮払消費税,,100,,,',
      ['debit supplies 1100', 'credit cash 1100'],
    ],
    [
      'a minus changes sides',
      '2026/3/2,消耗品費,,-300,現金,-300,',
      ['credit supplies 300', 'debit cash 300'],
    ],
  ])('%s', (_, lines, expected) => {
    expect(read(SIMPLE + lines).entries.map(linesOf)).toEqual([expected]);
  });

  test.each([
    ['2026/1/1,普通預金,,9,元入金,9,', 'opening'],
    ['2026/1/1,事業主借,,9,元入金,9,', null],
    ['2026/12/31,商品,,9,期末商品棚卸高,9,', 'stock'],
    ['2026/12/31,繰越商品,,9,仕入高,9,', 'stock'],
    ['2026/12/31,減価償却費,,9,工具器具備品,9,', 'depreciation'],
    ['2026/12/31,事業主貸,,9,地代家賃,9,', 'homeOffice'],
    ['2026/6/30,事業主貸,,9,通信費,9,家事按分', 'homeOffice'],
    ['2026/6/30,事業主貸,,9,消耗品費,9,返金', null],
    ['2026/12/31,事業主貸,,9,普通預金,9,家事費', null],
  ])('%s is the adjustment %s', (line, adjustment) => {
    expect(read(SIMPLE + line).entries[0].adjustment).toBe(adjustment);
  });

  test.each([
    ['課対仕入込軽減8%区分80%', {taxRate: 8, qualifiedInvoice: false}],
    ['課対仕入（控70）10%', {taxRate: 10, qualifiedInvoice: false}],
    ['非課税売上対応仕入 10%', {taxRate: 10}],
    ['課税売上内四10%', {taxRate: 10, businessType: 4}],
    ['輸出売上 0%', {taxRate: 0}],
    ['非課仕入', {taxRate: 'exempt'}],
    ['対象外', {taxRate: 'outOfScope'}],
    ['課税仕入 8%', {taxRate: null}],
    ['輸入仕入-消費税額 7.8%', {taxRate: null}],
  ])('the tax class %s', (name, treatment) => {
    expect(taxTreatmentOf(name)).toEqual(treatment);
  });

  test('諸口 is no account, and a total is no entry', () => {
    const {entries, leftOut} = read(`伝票番号,${SIMPLE}7,2026/3/2,消耗品費,,300,諸口,300,
      7,2026/3/2,諸口,,300,現金,300,
      合計,,,,600,,600,`);
    expect(entries.map(linesOf)).toEqual([['debit supplies 300', 'credit cash 300']]);
    expect(leftOut.map(line => line.reason)).toEqual(['heading', 'total']);
  });

  test('a closing slip becomes one entry for each kind of adjustment', () => {
    const {entries} = read(`伝票番号,${SIMPLE}9,2026/12/31,事業主貸,,300,地代家賃,300,
      9,2026/12/31,減価償却費,,800,工具器具備品,800,
      9,2026/12/31,事業主貸,,50,通信費,50,`);
    expect(entries.map(entry => `${entry.adjustment} ${entry.lines.length}`)).toEqual([
      'homeOffice 4',
      'depreciation 2',
    ]);
  });

  test('an entry with an unknown tax class is left to review', () => {
    expect(read(`${SIMPLE}2026/3/2,リース料,課税仕入 5%,105,現金,105,`)).toMatchObject({
      entries: [{status: 'toReview'}],
      unknownTaxClasses: ['課税仕入 5%'],
    });
  });

  test('each entry with a fault is reported and the rest are read', () => {
    const {entries, leftOut} = read(`${SIMPLE}2026/3/1,雑費,,9,現金,8,
      2026/3/2,雑費,,9,現金,9,
      2026/3/32,雑費,,9,現金,9,
      2026/3/4,,,9,現金,9,
      2026/3/5,雑費,,九,現金,9,`);
    expect(entries.map(entry => entry.line)).toEqual([3]);
    expect(leftOut.map(line => line.reason)).toEqual([
      'heading',
      'unbalanced',
      'badDate',
      'noAccount',
      'badAmount',
    ]);
  });

  test('refuses a statement, and dates of unclear order', () => {
    expect(() => read('日付,摘要,出金,入金')).toThrow('Choose a journal CSV');
    expect(() => read(`${SIMPLE}03/04/2026,雑費,,9,現金,9,`)).toThrow(
      'the date 03/04/2026 is unclear',
    );
  });

  test('a damaged file gives valid entries or a refusal', () => {
    const property = fc.property(damaged([MONEY_FORWARD, YAYOI].map(csv)), bytes => {
      let entries = [];
      try {
        entries = read(bytes).entries;
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
      }
      for (const entry of entries) {
        const lines = entry.lines.map(line => ({
          ...line,
          accountId: 'misc',
          taxRate: line.taxRate ?? 10,
        }));
        entrySchema.parse(anEntry({...entry, lines}));
      }
    });
    fc.assert(property, {numRuns: 1000});
  });
});

describe("Choba's own journal", () => {
  const own = {
    id: 'own',
    code: '',
    name: '=港カード',
    kind: 'liability',
    builtIn: false,
    parentId: 'accrued',
    defaultTaxRate: 'outOfScope',
    archived: false,
  };
  const chart = chartOf([own]);
  const written = entries => Buffer.from([...journalCsv(entries, chart)].join(''));

  const piece = fc.oneof(
    fc.constantFrom(...'=+-@＝\'",;\t\n\r😀ｱ', '合計', '日付'),
    fc.string({unit: 'grapheme', maxLength: 2}),
  );
  const anyWords = fc.string({unit: piece, maxLength: 8}).map(typed => fitWords(typed, 100));
  const anyLine = fc.record(
    {
      accountId: fc.oneof(fc.constant('own'), fc.constantFrom(...Object.keys(BUILT_IN_ACCOUNTS))),
      taxRate: fc.constantFrom(...TAX_RATES),
      qualifiedInvoice: fc.boolean(),
      businessType: fc.integer({min: 1, max: 6}),
    },
    {requiredKeys: ['accountId', 'taxRate']},
  );
  const anyPair = fc
    .tuple(anyLine, anyLine, fc.integer({min: 1}))
    .map(([debit, credit, amountYen]) => [
      {...debit, side: 'debit', amountYen},
      {...credit, side: 'credit', amountYen},
    ]);
  const anyEntry = fc.record({
    date: fc.constantFrom('2026-01-01', '2026-12-31'),
    description: anyWords,
    counterparty: anyWords,
    status: fc.constantFrom('confirmed', 'toReview'),
    adjustment: fc.constantFrom(null, ...ADJUSTMENT_KINDS),
    lines: fc
      .array(anyPair, {minLength: 1, maxLength: 3})
      .chain(pairs => fc.shuffledSubarray(pairs.flat(), {minLength: pairs.length * 2})),
  });

  test('reads back exactly, and no cell starts a formula', () => {
    const property = fc.property(fc.array(anyEntry, {maxLength: 4}), entries => {
      const bytes = written(entries);
      const reading = read(bytes);
      expect(reading).toMatchObject({format: 'choba', unknownAccounts: [], unknownTaxClasses: []});
      expect(reading.entries).toEqual(
        entries.map(entry => ({
          ...entry,
          line: expect.any(Number),
          lines: entry.lines.map(({accountId, ...line}) => ({
            ...line,
            account: expect.any(String),
            builtInId: chart.get(accountId).role,
            subAccount: accountId === 'own' ? own.name : '',
          })),
        })),
      );
      expect(
        parse(bytes, {bom: true})
          .flat()
          .filter(cell => /^[=+\-@＝\t\r]/.test(cell)),
      ).toEqual([]);
    });
    fc.assert(property, {numRuns: 300});
  });

  test('starts with a byte-order mark and ends lines as Windows does', () => {
    expect(written([anEntry()]).toString()).toMatch(
      /^\ufeff"仕訳番号",.*\r\n1,"2026\/03\/05","消耗品費",.*\r\n$/,
    );
  });
});

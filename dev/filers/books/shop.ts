import {chartOf} from '@choba/core/books/chart';
import {
  expenseLines,
  ownerLines,
  type TaxDetails,
  transferLines,
} from '@choba/core/books/shortcuts';
import {spread} from '@choba/core/books/spread';
import {MONTHS} from '@choba/core/books/statements/months';
import {addDays, type IsoDate, monthOf} from '@choba/core/dates';
import {floorTo} from '@choba/core/money';
import {accountSchema} from '@choba/core/records/account';
import {assetSchema} from '@choba/core/records/asset';
import type {JournalLine} from '@choba/core/records/entry';
import {yearEndSchema} from '@choba/core/records/yearEnd';
import {journalOf, on, type Row, SAMPLE_YEAR, type SampleBooks} from './sampleBooks';

const WHOLESALER = '株式会社なにわ食品';
const GROWER = '河内青果株式会社';
const LANDLORD = '天満商事株式会社';
const FRIDGE = '業務用冷蔵庫';

const packaging = accountSchema.parse({
  id: '0f6c1a52-7d34-4b8e-9a10-5c2e8b7d4f01',
  code: '512-1',
  name: '包装資材',
  kind: 'expense',
  builtIn: false,
  parentId: 'packing',
  defaultTaxRate: 10,
  archived: false,
});
const chart = chartOf([packaging]);

/** How busy each month is: gifts sell in July and December. */
const SEASON = [88, 84, 97, 99, 101, 95, 116, 104, 93, 98, 100, 139];
const SATURDAYS = Array.from({length: 52}, (_, week) => addDays(on(1, 3), week * 7));

/** A year's amount over those days in tens of yen, following the season and a little uneven. */
function over(days: readonly IsoDate[], yen: number): [IsoDate, number][] {
  const weightOf = (day: IsoDate) => SEASON[monthOf(day) - 1]! + ((days.indexOf(day) * 7) % 11);
  return spread(yen / 10, days, weightOf).map(([day, tens]) => [day, tens * 10]);
}

const paid = (accountId: string, amountYen: number, tax: TaxDetails = {}) =>
  expenseLines({accountId, amountYen, paidFromId: 'bank', ...tax}, chart);

function monthly(
  day: number,
  yearsYen: number,
  payee: string,
  what: string,
  linesOf: (yen: number) => JournalLine[],
): Row[] {
  const days = MONTHS.map(month => on(month, day));
  return over(days, yearsYen).map(([date, yen]) => [date, payee, what, linesOf(yen)]);
}

const standardRateSales = new Map(over(SATURDAYS, 5_500_000));

const takings = over(SATURDAYS, 10_800_000).flatMap(([date, foodYen]): Row[] => {
  const otherYen = standardRateSales.get(date)!;
  const till: JournalLine[] = [
    {accountId: 'cash', side: 'debit', amountYen: foodYen + otherYen, taxRate: 'outOfScope'},
    {accountId: 'sales', side: 'credit', amountYen: foodYen, taxRate: 8},
    {accountId: 'sales', side: 'credit', amountYen: otherYen, taxRate: 10},
  ];
  const amountYen = floorTo(foodYen + otherYen, 1000);
  return [
    [date, '', '今週の店頭売上（食品、酒と雑貨）', till],
    [
      addDays(date, 2),
      '',
      '売上金の預け入れ',
      transferLines({fromId: 'cash', toId: 'bank', amountYen}, chart),
    ],
  ];
});

const food = (yen: number) => paid('purchases', yen, {taxRate: 8});
const unregistered = (yen: number) => paid('outsourcing', yen, {qualifiedInvoice: false});
const livingCosts = ownerLines(
  {direction: 'takenOut', accountId: 'bank', amountYen: 270_000},
  chart,
);

const entries = journalOf('shop', [
  ...takings,
  ...monthly(10, 4_860_000, WHOLESALER, '食品の仕入れ', food),
  ...monthly(20, 2_160_000, GROWER, '青果の仕入れ', food),
  ...monthly(15, 2_200_000, '大和パッケージ', '箱、袋、包装紙', yen => paid(packaging.id, yen)),
  ...monthly(18, 550_000, 'よどがわ電力', '店の電気代', yen => paid('utilities', yen)),
  ...MONTHS.flatMap((month): Row[] => [
    [on(month, 25), LANDLORD, '店舗の家賃', paid('rent', 110_000)],
    [on(month, 26), '', '生活費', livingCosts],
  ]),
  [on(6, 19), '森田デザイン', 'お中元カタログの制作', unregistered(220_000)],
  [on(7, 1), '関西厨房機器', FRIDGE, paid('equipment', 1_200_000)],
  [on(11, 20), '林 工房', 'お歳暮の詰め合わせ作業', unregistered(330_000)],
]);

/** A food shop on a white return, selling at both rates of consumption tax. */
export const shopBooks: SampleBooks = {
  accounts: [packaging],
  entries,
  assets: [
    assetSchema.parse({
      id: 'shop-fridge',
      name: FRIDGE,
      accountId: 'equipment',
      quantity: '1台',
      costYen: 1_200_000,
      acquiredOn: on(7, 1),
      inServiceOn: on(7, 1),
      treatment: 'straight',
      lifeYears: 6,
      businessPercent: 100,
      entryId: entries.find(entry => entry.description === FRIDGE)?.id,
    }),
  ],
  yearEnd: yearEndSchema.parse({
    id: String(SAMPLE_YEAR),
    taxYear: SAMPLE_YEAR,
    checklist: {
      opening: 'done',
      unpaid: 'none',
      stock: 'done',
      homeOffice: 'none',
      assets: 'done',
      family: 'none',
      details: 'done',
    },
    openingBalances: [
      {accountId: 'cash', amountYen: 80_000},
      {accountId: 'bank', amountYen: 2_400_000},
      {accountId: 'stock', amountYen: 400_000},
    ],
    closingStockYen: 520_000,
    parties: [
      {name: WHOLESALER, address: '大阪府大阪市福島区野田9-1-1'},
      {name: GROWER, address: '大阪府八尾市本町9-2-2'},
      {name: LANDLORD, address: '大阪府大阪市北区天満9-3-3', property: '店舗'},
    ],
  }),
};

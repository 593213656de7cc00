import {
  expenseLines,
  ownerLines,
  saleLines,
  settlementLines,
  type TaxDetails,
  transferLines,
} from '@choba/core/books/shortcuts';
import {MONTHS} from '@choba/core/books/statements/months';
import {endOfMonth, monthOf} from '@choba/core/dates';
import {sumBy} from '@choba/core/money';
import {assetSchema} from '@choba/core/records/asset';
import {yearEndSchema} from '@choba/core/records/yearEnd';
import {
  BUILT_IN_CHART as chart,
  journalOf,
  on,
  type Row,
  SAMPLE_YEAR,
  type SampleBooks,
} from './sampleBooks';

const FEE = {amountYen: 550_000, withheldYen: 51_050, receivedInId: 'receivable'};
const NET_FEE_YEN = FEE.amountYen - FEE.withheldYen;
const AGENCY = '株式会社あおば企画';
const PUBLISHER = 'みなと出版株式会社';
const LANDLORD = '有限会社けやき不動産';
const LAPTOP = 'ノートパソコン';

const clientIn = (month: number) => (month % 3 === 2 ? PUBLISHER : AGENCY);

// prettier-ignore
const SUPPLIES: [shop: string, item: string, yen: number][] = [
  ['つばめ文具', 'スケッチブック、ペン', 8_360], ['ひかり電機', 'プリンターのインク', 12_980],
  ['ひかり電機', 'ペンタブレット', 43_780], ['紙の山田', '紙見本帳', 9_900],
  ['もじ工房', 'フォントのライセンス', 26_400], ['ひかり電機', '外付けSSD', 21_780],
  ['つばめ文具', '色見本帳', 17_600], ['紙の山田', '校正用紙', 6_820],
  ['ひかり電機', 'モニター', 54_780], ['つばめ文具', 'ファイル、封筒', 5_500],
  ['くらし家具', 'デスクライト', 18_700], ['ひかり電機', 'プリンターのインク', 13_400],
];
// prettier-ignore
const TRAIN_FARES_YEN = [7_840, 8_620, 9_480, 8_160, 7_320, 9_940, 8_780, 6_460, 9_120, 9_660, 8_540, 9_080];
const TAXI_FARES_YEN = [
  2_700, 3_100, 4_300, 2_200, 2_900, 3_600, 3_300, 1_800, 2_600, 3_500, 2_400, 4_600,
];

const paid = (accountId: string, amountYen: number, paidFromId: string, tax: TaxDetails = {}) =>
  expenseLines({accountId, amountYen, paidFromId, ...tax}, chart);
const drawn = (amountYen: number) =>
  ownerLines({direction: 'takenOut', accountId: 'bank', amountYen}, chart);

function monthsRows(month: number): Row[] {
  const [shop, item, itemYen] = SUPPLIES[month - 1]!;
  const deposit = settlementLines({receivedInId: 'bank', settledYen: NET_FEE_YEN}, chart);
  const topUp = transferLines({fromId: 'card', toId: 'emoney', amountYen: 13_000}, chart);
  // A home's rent bears no consumption tax.
  const rent = paid('rent', 100_000, 'bank', {taxRate: 'exempt'});
  return [
    [on(month, 2), '', '交通系ICにチャージ', topUp],
    [on(month, 8), shop, item, paid('supplies', itemYen, 'card')],
    [on(month, 12), 'ひので電力', '電気代', paid('utilities', 25_000, 'bank')],
    [on(month, 15), 'そら通信', '仕事用の回線と携帯', paid('communication', 10_000, 'card')],
    [
      on(month, 18),
      'まちかど交通',
      'タクシー',
      paid('travel', TAXI_FARES_YEN[month - 1]!, 'emoney'),
    ],
    [on(month, 24), '都心鉄道', '電車代', paid('travel', TRAIN_FARES_YEN[month - 1]!, 'emoney')],
    [on(month, 25), '', '生活費', drawn(210_000)],
    [on(month, 26), '', '国民年金、健康保険、iDeCo', drawn(month === 12 ? 81_700 : 81_300)],
    [on(month, 27), LANDLORD, '自宅兼事務所の家賃', rent],
    [on(month, 28), clientIn(month - 1), '前月分の入金', deposit],
    [
      endOfMonth(SAMPLE_YEAR, month),
      clientIn(month),
      `${month}月分 デザイン料`,
      saleLines(FEE, chart),
    ],
  ];
}

const spending: Row[] = [
  ...MONTHS.flatMap(monthsRows),
  [on(6, 10), 'ひかり電機', LAPTOP, paid('equipment', 330_000, 'card')],
];

function cardBill(month: number): Row {
  const lines = spending.flatMap(row => (monthOf(row[0]) === month - 1 ? row[3] : []));
  const amountYen = sumBy(lines, line => (line.accountId === 'card' ? line.amountYen : 0));
  return [
    on(month, 27),
    '',
    'カードの引き落とし',
    transferLines({fromId: 'bank', toId: 'card', amountYen}, chart),
  ];
}

const entries = journalOf('designer', [...spending, ...MONTHS.slice(1).map(cardBill)]);

/** A freelancer on a blue return, working from home, with tax withheld on every fee. */
export const designerBooks: SampleBooks = {
  accounts: [],
  entries,
  assets: [
    assetSchema.parse({
      id: 'designer-laptop',
      name: LAPTOP,
      accountId: 'equipment',
      quantity: '1台',
      costYen: 330_000,
      acquiredOn: on(6, 10),
      inServiceOn: on(6, 10),
      treatment: 'smallAsset',
      lifeYears: 4,
      businessPercent: 100,
      entryId: entries.find(entry => entry.description === LAPTOP)?.id,
    }),
  ],
  yearEnd: yearEndSchema.parse({
    id: String(SAMPLE_YEAR),
    taxYear: SAMPLE_YEAR,
    checklist: {
      opening: 'done',
      unpaid: 'done',
      stock: 'none',
      homeOffice: 'done',
      assets: 'done',
      family: 'none',
      details: 'done',
    },
    openingBalances: [
      {accountId: 'bank', amountYen: 1_200_000},
      {accountId: 'receivable', counterparty: AGENCY, amountYen: NET_FEE_YEN},
    ],
    businessShares: [
      {accountId: 'rent', percent: 30},
      {accountId: 'utilities', percent: 30},
    ],
    parties: [
      {name: AGENCY, address: '東京都渋谷区神南9-1-1'},
      {name: PUBLISHER, address: '東京都港区芝浦9-2-2'},
      {name: LANDLORD, address: '東京都杉並区高円寺北9-3-3', property: '自宅兼事務所'},
    ],
  }),
};

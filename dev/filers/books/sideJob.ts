import {expenseLines, saleLines, WAYS_TO_BE_PAID, WAYS_TO_PAY} from '@choba/core/books/shortcuts';
import {MONTHS} from '@choba/core/books/statements/months';
import {newYearEnd} from '@choba/core/records/yearEnd';
import {
  BUILT_IN_CHART as chart,
  journalOf,
  on,
  type Row,
  SAMPLE_YEAR,
  type SampleBooks,
} from './sampleBooks';

const STUDIO = '合同会社こもれび';
const CLINIC = 'さくら整骨院';

const earned = (amountYen: number) =>
  saleLines({amountYen, receivedInId: WAYS_TO_BE_PAID.private}, chart);
const spent = (accountId: string, amountYen: number) =>
  expenseLines({accountId, amountYen, paidFromId: WAYS_TO_PAY.private}, chart);

/** An employee who builds websites at weekends, on private money and with nothing withheld. */
export const sideJobBooks: SampleBooks = {
  accounts: [],
  entries: journalOf('side-job', [
    [on(2, 27), STUDIO, '予約ページの開発', earned(165_000)],
    [on(4, 30), CLINIC, 'サイトの改修', earned(88_000)],
    [on(6, 30), STUDIO, '通販サイトの開発', earned(242_000)],
    [on(9, 30), CLINIC, '問診フォームの開発', earned(110_000)],
    [on(11, 30), STUDIO, '在庫管理の開発', earned(195_000)],
    ...MONTHS.map((month): Row => [
      on(month, 5),
      'くもサーバー',
      'サーバー代',
      spent('communication', 5_500),
    ]),
    [on(1, 17), 'ひかり電機', 'モニター', spent('supplies', 49_800)],
    [on(3, 14), '駅前書店', '技術書', spent('books', 7_920)],
    [on(5, 23), '都心鉄道', '打ち合わせの電車代', spent('travel', 2_640)],
    [on(5, 23), '喫茶ひだまり', '打ち合わせ', spent('meetings', 1_980)],
    [on(7, 11), 'まなびラボ', 'オンライン講座', spent('training', 44_000)],
    [on(8, 22), 'ひかり電機', 'キーボード', spent('supplies', 21_500)],
    [on(10, 10), '駅前書店', '技術書', spent('books', 6_160)],
  ]),
  assets: [],
  yearEnd: newYearEnd(SAMPLE_YEAR),
};

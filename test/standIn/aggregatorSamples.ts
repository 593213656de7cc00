import type {StatementType} from '@choba/core/imports/statementFile';

export type SampleTransaction = {
  date: string;
  amount: number;
  description: string;
  funded_by?: 'card' | 'bank' | 'points';
};

export type SampleAccount = {
  institution_name: string;
  number: string;
  account_type: string;
  /** Null where the institution states no balances. */
  openingYen: number | null;
  transactions: SampleTransaction[];
};

const on = (day: string, amount: number, description: string): SampleTransaction => ({
  date: `2026-${day}`,
  amount,
  description,
});

/**
 * Invented institutions. The one train fare, ¥1,340 on 10 March, shows four times: as the fare,
 * as the top-up on both the e-money and the card, and as the bank's April card bill.
 */
export const SAMPLE_ACCOUNTS: Record<StatementType, SampleAccount> = {
  bank: {
    institution_name: 'こもれび銀行',
    number: '***4821',
    account_type: 'bank',
    openingYen: 0,
    transactions: [
      on('01-30', 330_000, '振込 ｶ)ﾂｷｱｶﾘﾃﾞｻﾞｲﾝ'),
      on('02-02', -17_510, 'ｺｸﾐﾝﾈﾝｷﾝ'),
      on('02-16', 21, '利息'),
      on('02-20', -30_000, 'ATM 引出'),
      on('02-20', -220, 'ATM手数料'),
      on('03-27', -13_980, 'ﾅｷﾞｻｶ-ﾄﾞ'),
      on('03-31', 275_000, '振込 ｶ)ﾂｷｱｶﾘﾃﾞｻﾞｲﾝ'),
      on('04-27', -1_340, 'ﾅｷﾞｻｶ-ﾄﾞ'),
      on('08-31', -24_000, 'ｺｼﾞﾝｼﾞｷﾞﾖｳｾﾞｲ'),
    ],
  },
  card: {
    institution_name: 'なぎさカード',
    number: '****7305',
    account_type: 'credit_card',
    openingYen: null,
    transactions: [
      on('02-03', -7_780, 'ソライロクラウド 2月分'),
      on('02-09', -1_100, 'ひだまり文具店'),
      on('02-14', -5_280, 'ことのは書店 駅前店'),
      on('02-18', 1_760, 'ことのは書店 駅前店 返品'),
      on('02-24', -1_580, 'カフェ しおさい'),
      on('03-10', -1_340, 'ツバメIC チャージ'),
    ],
  },
  emoney: {
    institution_name: 'つばめIC',
    number: '****0964',
    account_type: 'stored_value',
    openingYen: 0,
    transactions: [
      {...on('02-24', -1_580, 'カフェ しおさい'), funded_by: 'card'},
      on('03-10', 1_340, 'チャージ'),
      on('03-10', -1_340, '運賃 東京 → 成田空港'),
    ],
  },
};

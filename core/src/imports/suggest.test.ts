import {describe, expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../test/support/records';
import {chartOf} from '../books/chart';
import {learnChoices} from './pastChoices';
import {likeKey, payeeKey, payeeName} from './payeeKey';
import {suggest, suggestForVendor} from './suggest';

const own = (id, parentId, kind) => ({id, parentId, kind, name: id, builtIn: false});
const chart = chartOf([
  own('bankA', 'bank', 'asset'),
  own('bankB', 'bank', 'asset'),
  own('cardX', 'card', 'liability'),
]);

describe('built-in knowledge', () => {
  test.each([
    ['card', 'out', 'ＡＭＡＺＯＮ．ＣＯ．ＪＰ', 'supplies', 'purchase'],
    ['bank', 'out', 'ｱﾏｿﾞﾝ ｼﾞﾔﾊﾟﾝ(ﾄﾞ', 'supplies', 'purchase'],
    ['card', 'out', 'Amazon Web Services', 'communication', 'purchase'],
    ['card', 'out', 'LAWSON 神田店', 'ownerDrawings', 'private'],
    ['card', 'out', 'UBER *EATS', 'ownerDrawings', 'private'],
    ['card', 'out', 'UBER *TRIP', 'travel', 'purchase'],
    ['card', 'out', 'ガスト 中野店', 'ownerDrawings', 'private'],
    ['bank', 'out', 'ﾄｳｷﾖｳｶﾞｽ', 'utilities', 'purchase'],
    ['bank', 'out', 'ｷﾕｳｼﾕｳﾃﾞﾝﾘﾖｸ', 'utilities', 'purchase'],
    ['card', 'out', 'ｽﾀ-ﾊﾞﾂｸｽ ｺ-ﾋ-', 'meetings', 'purchase'],
    ['card', 'out', 'ＥＴＣ利用 チャージ', 'travel', 'purchase'],
    ['card', 'out', 'モバイルSuica 定期券', 'travel', 'purchase'],
    ['card', 'out', '青空書店イオンモール港', 'books', 'purchase'],
    ['card', 'out', 'PAYPAY *青空書店', 'books', 'purchase'],
    ['card', 'out', '青空文具（うち消費税１００円）', 'supplies', 'purchase'],
    ['bank', 'out', 'JCBデビット ﾖﾄﾞﾊﾞｼｶﾒﾗ', 'supplies', 'purchase'],
    ['bank', 'out', 'ATM利用手数料', 'fees', 'purchase'],
    ['emoney', 'out', '入 水道橋 出 病院前', 'travel', 'purchase'],
    ['bank', 'out', 'ｼﾝｺｸｼﾖﾄｸｾﾞｲ', 'ownerDrawings', 'private'],
    ['bank', 'out', 'ｼｹﾝﾐﾝｾﾞｲ', 'ownerDrawings', 'private'],
    ['card', 'out', 'セブン-イレブン 住民税', 'ownerDrawings', 'private'],
    ['bank', 'out', 'ｺｸﾐﾝ ﾈﾝｷﾝ', 'ownerDrawings', 'private'],
    ['bank', 'out', '国民健康保険税', 'ownerDrawings', 'private'],
    ['bank', 'out', '税務署 消費税及地方消費税', 'taxes', 'purchase'],
    ['bank', 'out', 'ｺｼﾞﾝｼﾞｷﾞﾖｳｾﾞｲ', 'taxes', 'purchase'],
    ['bank', 'in', '普通預金利息', 'ownerFunds', 'private'],
    ['bank', 'in', 'ｷﾕｳﾖ ｶ)ｱｵｿﾞﾗ', 'ownerFunds', 'private'],
    ['bank', 'in', 'ｺｸｾﾞｲｶﾝﾌﾟｷﾝ', 'ownerFunds', 'private'],
    ['bank', 'in', '振込 山田 利子', 'sales', 'sale'],
    ['bank', 'in', '振込 ｱﾏｿﾞﾝｼﾞﾔﾊﾟﾝ(ﾄﾞ', 'sales', 'sale'],
    ['bank', 'in', 'ATM振込 ｱｵｿﾞﾗ ﾀﾛｳ', 'sales', 'sale'],
    ['bank', 'out', 'エホ゜スカ－ト゛', 'card', 'cardBill'],
    ['bank', 'out', 'ｸﾚﾃﾞｲｾｿﾞﾝ', 'card', 'cardBill'],
    ['card', 'in', '口座振替によるお支払い', 'card', 'cardBill'],
    ['card', 'out', 'ﾓﾊﾞｲﾙｽｲｶ', 'emoney', 'topUp'],
    ['bank', 'out', 'ＰＡＹＰＡＹ', 'emoney', 'topUp'],
    ['emoney', 'in', 'ｵｰﾄﾁｬｰｼﾞ 中野', 'emoney', 'topUp'],
    ['emoney', 'in', '現金 中野', 'cash', 'topUp'],
    ['bank', 'out', 'カード セブン銀行', 'cash', 'atm'],
    ['bank', 'in', 'ＡＴＭ（０１２）', 'cash', 'atm'],
    ['bank', 'out', '振替 目的別口座', 'bank', 'ownTransfer'],
    ['card', 'in', 'ADOBE SYSTEMS', 'communication', 'refund'],
    ['emoney', 'in', '返金 青空書店', 'books', 'refund'],
    ['bank', 'in', 'Visaデビット ｱｽｸﾙ', 'supplies', 'refund'],
  ])('%s %s %s → %s', (via, direction, description, accountId, movement) => {
    expect(suggest({via, direction, description})).toMatchObject({posting: {accountId}, movement});
  });

  test('the tax rate follows what was bought', () => {
    const rateOf = description =>
      suggest({via: 'bank', direction: 'out', description}).posting.taxRate;
    expect(['ｱｵｿﾞﾗｼﾝﾌﾞﾝ', 'ｱｵｿﾞﾗｿﾝﾎﾟ', '個人事業税', 'ﾄﾞｺﾓ'].map(rateOf)).toEqual([
      8,
      'exempt',
      'outOfScope',
      10,
    ]);
  });

  test('a kept receipt is taken to be for work, and an unknown payee is marked as a guess', () => {
    expect(suggestForVendor('ファミリーマート').posting.accountId).toBe('supplies');
    expect(suggestForVendor('青空歯科').posting.accountId).toBe('ownerDrawings');
    expect(suggestForVendor('青空屋')).toMatchObject({basis: 'guess', sure: false});
  });
});

describe('payee keys', () => {
  test.each([
    ['セブン-イレブン渋谷1丁目店', 'ｾﾌﾞﾝｲﾚﾌﾞﾝ ｶﾝﾀﾞﾃﾝ', 'SEVEN-ELEVEN'],
    ['振込 ｶ)ｱｵｿﾞﾗｼﾕﾂﾊﾟﾝ', '株式会社あおぞらしゅっぱん', '振込１ アオゾラシュッパン（カ'],
    ['青空屋 - 中野店', '青空屋 3月分', 'Visaデビット利用 青空屋 承認番号：004512', '青空屋 返品'],
    ['ＡＷＳ サーバー', 'Amazon Web Services'],
    ['NORTHWIND*2K4L19XY3', 'Northwind, Inc. 03/14'],
  ])('%s is one payee in every spelling', (...spellings) => {
    expect(new Set(spellings.map(payeeKey)).size).toBe(1);
  });

  test('different payees and purposes stay apart', () => {
    const lines = [
      '振込 青空商店',
      '振込 若葉商店',
      '青空書店',
      '若葉書店',
      'ローソン',
      'ローソン 住民税',
    ];
    const keys = lines.map(description => likeKey({description, direction: 'out', via: 'bank'}));
    expect(new Set(keys).size).toBe(lines.length);
  });

  test('the name drops the words around it', () => {
    expect(payeeName('振込　ｶ)ｱｵｿﾞﾗ ﾃﾞｻﾞｲﾝ 0012')).toBe('カ)アオゾラ デザイン');
  });
});

describe("the user's past choices", () => {
  const bought = (date, line, changes) =>
    anEntry({
      date,
      source: 'card',
      description: 'AMAZON.CO.JP',
      lines: [line, credit('cardX', 900)],
      ...changes,
    });
  const amazon = {via: 'card', direction: 'out', description: 'ｱﾏｿﾞﾝ'};

  test('come first, with their tax treatment, for refunds and receipts too', () => {
    const posting = {accountId: 'purchases', taxRate: 8, qualifiedInvoice: false};
    const choices = learnChoices([bought('2026-01-05', debit('purchases', 900, posting))], chart);
    expect(suggest(amazon, choices)).toMatchObject({
      posting,
      basis: 'history',
      reason: {ja: '以前も「仕入高」で登録しました', en: 'You chose Purchases for this before'},
    });
    expect(suggest({...amazon, direction: 'in'}, choices)).toMatchObject({
      posting,
      movement: 'refund',
    });
    expect(suggestForVendor('Amazon', choices)).toMatchObject({posting});
  });

  test('one exception does not break a habit, and unconfirmed entries teach nothing', () => {
    const entries = [
      bought('2026-01-05', debit('books', 900)),
      bought('2026-02-05', debit('books', 900)),
      bought('2026-03-05', debit('ownerDrawings', 900)),
      bought('2026-04-05', debit('ownerDrawings', 900), {status: 'toReview'}),
    ];
    expect(suggest(amazon, learnChoices(entries, chart)).posting.accountId).toBe('books');
  });

  test('a paired transfer teaches both sides, and never names the other linked account', () => {
    const paired = (description, to) =>
      anEntry({source: 'bank', description, lines: [credit('bankA', 900), debit(to, 900)]});
    const choices = learnChoices(
      [paired('振込 ﾁﾖｳﾊﾞ ﾊﾅｺ', 'bankB'), paired('ｱｵｿﾞﾗｼﾝﾊﾟﾝ', 'cardX')],
      chart,
    );
    const accountOf = (direction, description) =>
      suggest({via: 'bank', direction, description}, choices).posting.accountId;
    expect(accountOf('out', '振込 ﾁﾖｳﾊﾞ ﾊﾅｺ')).toBe('bank');
    expect(accountOf('in', '振込 ﾁﾖｳﾊﾞ ﾊﾅｺ')).toBe('bank');
    expect(accountOf('out', 'ｱｵｿﾞﾗｼﾝﾊﾟﾝ')).toBe('card');
  });

  test('a payment for what was booked on credit settles it, and is not booked again', () => {
    const choices = learnChoices(
      [
        anEntry({
          counterparty: 'アオゾラ',
          lines: [debit('receivable', 900), credit('sales', 900)],
        }),
        anEntry({counterparty: 'ワカバ', lines: [debit('purchases', 900), credit('payable', 900)]}),
      ],
      chart,
    );
    const accountOf = (direction, description) =>
      suggest({via: 'bank', direction, description}, choices).posting.accountId;
    expect(accountOf('in', '振込 ｶ)ｱｵｿﾞﾗ')).toBe('receivable');
    expect(accountOf('out', '振込 ｶ)ﾜｶﾊﾞ')).toBe('payable');
    expect(suggestForVendor('ワカバ', choices).posting.accountId).toBe('purchases');
  });
});

test('a polite word joined to a name does not hide it', () => {
  const {posting} = suggest({description: 'ドコモご利用料金', direction: 'out', via: 'card'});
  expect(posting.accountId).toBe('communication');
});

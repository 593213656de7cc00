import {randomUUID} from 'node:crypto';
import {accepted} from '../support/apiUser';
import {importCsv, link} from '../support/importing';
import {PHOTO_BYTES} from '../support/photo';
import {anEntry, credit, debit} from '../support/records';
import {balancesOf} from '../support/reviewing';
import {accountCard, linkAccount, openAccounts} from './support/accounts';
import {expect, test} from './support/fixtures';
import {pickAccount, swipeLeft} from './support/journal';

const booksOf = user => expect.poll(async () => balancesOf(await user.list('entries')));

async function accountIdsOf(user) {
  const connections = await user.list('connections');
  return Object.fromEntries(connections.map(({type, accountId}) => [type, accountId]));
}

async function uploadReceipt(user, awaitingReview) {
  const details = {id: randomUUID(), taxYear: 2026, kind: 'receipt', awaitingReview};
  await accepted(user.upload('/documents', details, PHOTO_BYTES, 'レシート.png'));
  return details.id;
}

test('one train fare in e-money, card and bank data ends as one expense', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await openAccounts(phone);
  await linkAccount(phone, app, 'all');
  await accountCard(phone, 'card').tap('Review');
  await phone.sees('Start with these', '15 imported lines');
  await phone.audit('review');

  await phone.tap('1 to match');
  await phone.sees(
    'Becomes one move from なぎさカード 7305 to つばめIC 0964: neither a sale nor an expense',
  );
  await phone.tap('Match');
  await phone.tap('Go on to review');
  await phone.tap(/^Confirm \d+ clear lines$/);
  await phone.group(/ツキアカリ/).sees('Check', 'A new payer. Check that this is a sale');

  const {bank, card, emoney} = await accountIdsOf(user);
  const movesOfTheFare = async () =>
    (await user.list('entries'))
      .filter(({lines}) => lines[0].amountYen === 1340)
      .map(({status, lines}) => [status, ...lines.map(line => line.accountId)].join())
      .sort();
  await expect
    .poll(movesOfTheFare)
    .toEqual(
      [
        `confirmed,travel,${emoney}`,
        `confirmed,${emoney},${card}`,
        `confirmed,${card},${bank}`,
      ].sort(),
    );
  await booksOf(user).toMatchObject({travel: 1340});
});

test('lines are confirmed all alike, by swipe and as private, offline too, and undone', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({consumptionTaxLiable: true});
  const rows = [
    ...[1, 2, 3, 4].map(month => `2026/${month}/12,ヤマネコ商会 ${month}号店,1回,${month * 1100}`),
    ...[1, 2, 3].map(month => `2026/${month}/26,ﾄﾞｺﾓ ${month}ｶﾞﾂﾌﾞﾝ,1回,5000`),
  ];
  await importCsv(user, ['利用日,利用店名,支払区分,利用金額', ...rows].join('\n'), {
    type: 'card',
    newAccountName: 'なぎさカード',
  });
  const [{id: card}] = await user.list('accounts');
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.tap('To review 7');
  const [shop, mobile] = [phone.group(/^ヤマネコ商会/), phone.group(/^ドコモ/)];
  await mobile.sees('Communication', /^10%/, 'Phone and internet: usually Communication');

  await mobile.tap('Private');
  await booksOf(user).toEqual({ownerDrawings: 15_000, [card]: -15_000});
  await phone.sees('Marked 3 private');
  await phone.tap('Undo');
  await booksOf(user).toEqual({});

  await phone.setOffline(true);
  await swipeLeft(mobile.role('button').first());
  await mobile.tap('Confirm');
  await phone.sees('Confirmed 3');
  await shop.tap(/^ヤマネコ商会/);
  await phone.role('checkbox', '12 Apr ¥4,400').click();
  await phone.audit('review-lines');
  await shop.tap(/^Supplies.*Change$/);
  await pickAccount(phone, 'Account', 'Advertising');
  await phone.audit('review-account');
  await phone.dialog(/^ヤマネコ商会/).tap('Confirm 3');
  await shop.sees('You chose Advertising for this before');
  await shop.tap('Private');
  await phone.sees('Nothing to review');
  await phone.audit('review-empty');

  await phone.setOffline(false);
  await booksOf(user).toEqual({
    communication: 15_000,
    advertising: 6600,
    ownerDrawings: 4400,
    [card]: -26_000,
  });
});

test('a receipt merged with its card line stays one entry after another sync', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const documentId = await uploadReceipt(user, false);
  const lines = [debit('advertising', 1100), credit('cash', 1100)];
  const receipt = {
    date: '2026-02-07',
    source: 'scan',
    description: '',
    counterparty: 'ひだまり文具店',
  };
  await user.save('entries', anEntry({...receipt, documentId, lines}));
  await user.save('entries', anEntry({date: '2026-06-01', description: '封筒'}));
  await user.save('entries', anEntry({date: '2026-06-01', description: 'インク'}));
  const [account] = (await link(app.standIn, user, 'card')).feed.accounts;
  const purchase = account.transactions.find(({amount}) => amount === -1100);

  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.tap('Duplicates');
  await phone.sees('封筒', 'Becomes one entry on なぎさカード 7305, booked as Advertising');
  await phone.audit('duplicates');
  await phone.role('checkbox', 'Payee').click();
  await phone.seesNo('封筒');
  await phone.tap('Merge');
  await phone.sees('Merged 1');
  await phone.role('checkbox', 'Payee').click();
  await phone.tap('Not duplicates');
  await phone.sees('Kept both');

  await phone.page.reload();
  await openAccounts(phone);
  account.update(purchase);
  await accountCard(phone, 'card').tap('Sync now');
  await accountCard(phone, 'card').sees('Nothing new');
  const {card} = await accountIdsOf(user);
  expect(
    (await user.list('entries')).filter(entry => entry.counterparty === 'ひだまり文具店'),
  ).toMatchObject([
    {
      date: '2026-02-07',
      status: 'confirmed',
      documentId,
      externalTxnId: purchase.id,
      lines: [debit('advertising', 1100), credit(card, 1100)],
    },
  ]);

  account.update(purchase, {amount: -1210});
  await accountCard(phone, 'card').tap('Sync now');
  await phone.sees('6 entries are in To review');
  await accountCard(phone, 'card').tap('Review');
  await phone
    .group('ひだまり文具店')
    .sees('Advertising', /^The institution changed this line.*¥1,100$/);
  await phone.seesNo('Start with these');
});

test('in Japanese, net deposits and a top-up are matched in one batch', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const invoice = (date, yen) =>
    anEntry({
      date,
      description: 'サイト制作',
      counterparty: '株式会社月あかりデザイン',
      lines: [debit('receivable', yen), credit('sales', yen)],
    });
  await user.save('entries', invoice('2026-02-28', 275_000));
  await user.save('entries', invoice('2026-08-31', 110_000));
  await uploadReceipt(user, true);
  await link(app.standIn, user, 'all', ({accounts: [bank]}) =>
    bank.add({date: '2026-09-30', amount: 99_350, description: '振込 ｶ)ﾂｷｱｶﾘﾃﾞｻﾞｲﾝ'}),
  );
  const phone = await openPhone(user, {locale: 'ja-JP'});
  await phone.tab('帳簿');
  await phone.tap(/^確認待ち \d+$/);
  await phone.sees('スキャン 1件');
  await phone.audit('review-ja');
  await phone.tap('照合の候補 3件');
  await phone.sees('売上の入金');
  await phone.audit('match-ja');

  await phone.tap('スワイプで続けて判断');
  await swipeLeft(phone.role('group', '自分の口座どうしの移動'));
  await phone.group('無視').sees('1');
  await phone.tap('元に戻す');
  await phone.tap('照合する');
  await phone.tap('照合する');
  await phone.sees(/差額は源泉徴収税額¥10,210と振込手数料¥440です$/);
  await phone.audit('match-batch-ja');
  await phone.tap('照合する');
  await booksOf(user).toEqual({sales: -385_000, receivable: 385_000});
  await phone.tap('保存');
  await phone.sees('照合するものはありません', '3件を照合し、0件を無視しました');

  const {bank, card, emoney} = await accountIdsOf(user);
  await booksOf(user).toEqual({
    sales: -385_000,
    withheldTax: 10_210,
    fees: 440,
    [bank]: 374_350,
    [emoney]: 1340,
    [card]: -1340,
  });
});

test("net deposits become gross sales, and January's goes back to last year before filing", async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const rows = [1, 2].map(
    month => `2026/${month}/27,振込 ｶ)ｱｵｿﾞﾗ,,498950,${100_000 + month * 498_950}`,
  );
  await importCsv(user, ['日付,摘要,出金,入金,残高', ...rows].join('\n'), {
    type: 'bank',
    newAccountName: 'Minato Bank',
  });
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.tap('To review 2');
  await phone.group('Tax withheld').sees('¥102,100');
  await phone.audit('review-fees');
  await phone.tap('Confirm all 2');

  await phone.tap('Open Accounts');
  await phone.tap(/opening balance/);
  await phone.tap('Fill in');
  await expect(phone.role('textbox', 'Minato Bank')).toHaveValue('100,000');
  await phone.type('Client 1', '株式会社青空');
  await phone.type('Amount due 1', 498_950);
  await phone.tap('Save');
  await phone.sees(/^Agrees with the statement/);
  await phone.page.reload();

  await phone.tab('Return');
  await phone.tap('Filing');
  await phone.tap(/^¥498,950 of sales or costs seems to be counted twice/);
  await phone.tap('1 to match');
  await phone.tap('Match');
  await booksOf(user).toMatchObject({sales: -550_000, withheldTax: 51_050});
});

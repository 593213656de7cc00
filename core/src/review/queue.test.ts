import {expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../test/support/records';
import {aLine, Desk} from '../../../test/support/reviewing';
import {chartOf} from '../books/chart';
import {addDays} from '../dates';
import {confirmAs, confirmPrivate, confirmSuggested} from './lines';
import {groupLines} from './queue';

const BOOKS = {accountId: 'books', taxRate: 10};

// `#` is where a statement varies: a branch, a month or an order number.
const PAYEES =
  `ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ #号店,ローソン 駅前#号店,ﾌｱﾐﾘ-ﾏ-ﾄ #,AMAZON.CO.JP 250-#,ADOBE #,ﾄﾞｺﾓ #ｶﾞﾂﾌﾞﾝ,
  JR東日本 #,東京メトロ #,GOタクシー #,ENEOS #,スターバックス #号店,ドトール #号店,ヨドバシカメラ #,
  ヤマト運輸 #,日本郵便 #,東京電力 #月分,東京ガス #月分,NETFLIX #,GITHUB #,ZOOM.US #,ユニクロ #号店,
  タイムズ #,ANA #,東横イン #,アスクル #,紀伊國屋書店 #,マツモトキヨシ #号店,ダイソー #号店,ニトリ #号店,
  ラクスル #,ひだまり文具店 #,ソライロクラウド #月分,カフェ しおさい #,ことのは書店 #号店,ｶ)ﾐﾄﾞﾘｺｳﾎﾞｳ #,
  ヤマネコ商会 #,ホシゾラ企画 #,コトリ印房 #,PAYPAL *KUMO #,SQ *NIJI #`.split(/,\s*/);

test('a year of 1,000 lines from 40 payees takes 40 decisions', () => {
  const desk = new Desk(
    Array.from({length: 1000}, (_, n) =>
      aLine(
        'visa',
        addDays('2026-01-01', n % 365),
        -100 * (1 + (n % 7)),
        PAYEES[n % 40].replace('#', 1 + (n % 11)),
      ),
    ),
  );
  expect(desk.review()).toMatchObject({matches: [], duplicates: []});
  let decisions = 0;
  for (let group; (group = desk.groups()[0]); decisions++) {
    desk.decide(confirmSuggested(group.lines));
  }
  expect([PAYEES.length, decisions]).toEqual([40, 40]);
  expect(desk.balances().visa).toBe(-399_700);
});

test('changing the account of one line carries over to the rest like it', () => {
  const desk = new Desk(
    [1, 2, 3].map(n => aLine('visa', `2026-0${n}-05`, -n * 1000, 'ヤマネコ商会')),
  );
  const [before] = desk.groups();
  expect(before).toMatchObject({sure: false, posting: {accountId: 'supplies'}});
  desk.decide(confirmAs(before.lines.slice(0, 1), BOOKS, chartOf([])));

  const [after] = desk.groups();
  expect(after).toMatchObject({
    sure: true,
    reason: {en: 'You chose Books and news for this before'},
  });
  desk.decide(confirmSuggested(after.lines));
  expect(desk.balances()).toEqual({books: 6000, visa: -6000});
});

test("a waiting line keeps the user's own account or split, and is never sure", () => {
  const edited = lines => aLine('visa', '2026-03-05', -3000, 'ﾄﾞｺﾓ', {lines});
  const desk = new Desk([
    edited([debit('training', 3000), credit('visa', 3000)]),
    edited([debit('communication', 1000), debit('ownerDrawings', 2000), credit('visa', 3000)]),
  ]);
  expect(desk.groups().map(group => group.sure)).toEqual([false, false]);
  desk.decide(confirmSuggested(desk.review().lines));
  expect(desk.balances()).toEqual({
    training: 3000,
    communication: 1000,
    ownerDrawings: 2000,
    visa: -6000,
  });
});

test('a line that the institution changed stands alone and says what it was', () => {
  const lines = [1, 2, 3].map(n => aLine('visa', `2026-0${n}-26`, -3000, 'ﾄﾞｺﾓ'));
  const was = {date: '2026-02-26', description: 'ﾄﾞｺﾓ', amountYen: -2800};
  expect(groupLines(new Desk(lines).review().lines, new Map([[lines[1].id, was]]))).toMatchObject([
    {sure: true, lines: {length: 2}},
    {sure: false, reason: {en: 'The institution changed this line. It was: 26 Feb, ﾄﾞｺﾓ, −¥2,800'}},
  ]);
});

test('a possible fixed asset and a top-up with no other side are not sure', () => {
  const desk = new Desk([
    aLine('visa', '2026-01-05', -500, 'アスクル', {status: 'confirmed'}),
    aLine('visa', '2026-02-05', -99_999, 'アスクル'),
    aLine('visa', '2026-03-05', -100_000, 'アスクル'),
    aLine('transit', '2026-04-05', 3000, 'チャージ'),
  ]);
  expect(desk.groups().map(group => group.sure)).toEqual([true, false, false]);
});

test('a refund is decided with its waiting purchase, also as private', () => {
  const lines = [
    aLine('visa', '2026-02-14', -5280, 'ヤマネコ商会'),
    aLine('visa', '2026-02-18', 1760, 'ヤマネコ商会 返品'),
  ];
  const [work, home] = [new Desk(lines), new Desk(lines)];
  expect(work.groups()).toHaveLength(1);
  work.decide(confirmAs(work.review().lines, BOOKS, chartOf([])));
  home.decide(confirmPrivate(home.review().lines));
  expect(work.balances()).toEqual({books: 3520, visa: -3520});
  expect(home.balances()).toEqual({ownerDrawings: 3520, visa: -3520});
});

test("only the open year's entries wait, a journal's among them", () => {
  const journal = anEntry({source: 'journalFile', status: 'toReview'});
  const review = new Desk([journal, aLine('visa', '2027-01-03', -500, 'アスクル')]).review();
  expect(review).toMatchObject({lines: [], others: [{id: journal.id}]});
});

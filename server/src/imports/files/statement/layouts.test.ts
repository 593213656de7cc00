import {needsAttention} from '@choba/core/imports/statementFile';
import {describe, expect, test} from 'vitest';
import {rowsIn, summaryOf} from '../../../../../test/support/statementFiles';

function readsAs(type, expected, layouts) {
  test.each(Object.entries(layouts))('%s', (_, content) => {
    expect(summaryOf(type, content)).toEqual(expected);
    const reported = rowsIn(type, content).leftOut.filter(needsAttention);
    expect(reported.map(line => line.reason)).toEqual(
      content.includes('手数料・利息') ? ['interest'] : [],
    );
  });
}

describe('bank layouts', () => {
  readsAs('bank', ['2026-03-02 アオバ 50000', '2026-03-05 デンキ -7200', '2026-03-05 ガス -3100'], {
    'okurigana in every heading': `
      お取り引き日,摘要,参考情報,お預け入れ額,お引き出し額,差し引き残高
      2026年3月2日,アオバ,,50000,,150000
      2026年3月5日,デンキ,,,7200,142800
      2026年3月5日,ガス,,,3100,139700`,
    'newest first, with a remark in a heading': `
      日付,お取引内容,お引出し,お預入れ,残高（お借入れはマイナス表示）
      2026/03/05,ｶﾞｽ,"3,100円",,"139,700円"
      2026/03/05,ﾃﾞﾝｷ,"7,200円",,"142,800円"
      2026/03/02,ｱｵﾊﾞ,,"50,000円","150,000円"`,
    'two dates of three columns each, and a word for the direction': `
      レコード区分,年,月,日,時,分,連絡先名,支店名,口座種別,取引名,取扱日付　年,取扱日付　月,取扱日付　日,金額,取引後残高,摘要
      明細,2026,04,01,9,0,帳場,本店,普通,入金,2026,03,02,50000,150000,アオバ
      明細,2026,04,01,9,0,帳場,本店,普通,支払,2026,03,05,7200,142800,デンキ
      明細,2026,04,01,9,0,帳場,本店,普通,支払,2026,03,05,3100,139700,ガス
      合計,2026,04,01,9,0,帳場,本店,普通,,,,,60300,,`,
    'a booking date and a value date': `
      照会口座,番号,（起算日）,勘定日,出金金額（円）,入金金額（円）,小切手区分,残高（円）,取引区分,金融機関名,支店名,摘要
      本店 普通,001,2026年03月01日,2026年03月02日,,50000,,150000,振込,ミナト,ホンテン,アオバ
      本店 普通,002,,2026年03月05日,7200,,,142800,出金,,,デンキ
      本店 普通,003,,2026年03月05日,3100,,,139700,出金,,,ガス`,
    '入払区分 as a code, and era years with no letter': `
      勘定日,入払区分,取引金額,摘要
      080302,1,000000050000,アオバ
      080305,2,000000007200,デンキ
      080305,2,000000003100,ガス`,
    'the 全銀協 format': `
      1,03,0,080401,080301,080331,0999,ﾐﾅﾄ,001,ﾎﾝﾃﾝ,000,1,0001234567,ﾁﾖｳﾊﾞ,1,1,00000000100000
      2,00000001,080302,080302,1,11,000000050000,000000000000,,,,,,,ｱｵﾊﾞ,ﾐﾅﾄ,ﾎﾝﾃﾝ,,
      2,00000002,080305,080305,2,14,000000007200,000000000000,,,,,,,,,,ﾃﾞﾝｷ,
      2,00000003,080305,080305,2,14,000000003100,000000000000,,,,,,,,,,ｶﾞｽ,
      8,000001,0000000050000,000002,0000000010300,1,00000000139700,0000003
      9,0000000006,00001`,
    'a passbook: 払戻 for withdrawals, a balance brought forward, each date once': `
      年月日,摘要,お払戻金額,お預り金額,差引残高
      08-03-01,繰越,,100000,100000
      08-03-02,アオバ,,50000,150000
      08-03-05,デンキ,7200,,142800
      ,ガス,3100,,139700
      合計,,10300,50000,`,
    'withdrawals with a minus': `
      取引日,摘要,出金,入金
      R8.3.2,アオバ,,50000
      R8.3.5,テ゛ンキ,-7200,
      R8.3.5,カ゛ス,▲3100,`,
    'one direction under a heading never seen': `
      取引日,摘要,ご送金など,入金額
      2026/3/2,アオバ,,50000
      2026/3/5,デンキ,7200,
      2026/3/5,ガス,3100,`,
    '入出金 over words': `
      日付,入出金,金額,内容
      2026/3/2(月),入,50000,アオバ
      2026/3/5(木),出,7200,デンキ
      2026/3/5(木),出,3100,ガス`,
    'English headings': `
      Value Date,Description,Debit,Credit,Balance
      2-Mar-26,アオバ,,50000.00,150000.00
      "March 5, 2026",デンキ,7200.00,,142800.00
      2026-03-04T16:00:00Z,ガス,3100.00,,139700.00`,
    'no headings: the balance shows which column is which': `
      2,2026.3.2,アオバ,50000,0,150000
      2,2026.3.5,デンキ,0,7200,142800
      2,2026.3.5,ガス,0,3100,139700`,
    'no headings, one signed amount': `
      20260302,50000,150000,アオバ
      20260305,-7200,142800,デンキ
      20260305,-3100,139700,ガス`,
  });

  test('a minus among withdrawals undoes one where the balance says so', () => {
    const content = `日付,摘要,出金,入金,残高
      2026/3/2,アオバ,,500,1000
      2026/3/3,訂正,-300,,1300`;
    expect(summaryOf('bank', content)).toEqual(['2026-03-02 アオバ 500', '2026-03-03 訂正 300']);
  });
});

describe('card layouts', () => {
  const layouts = {
    'instalments in a second table, six-digit dates': `
      今回ご請求金額,20700
      ご利用日,利用者区分,ご利用先,支払方法,,,ご利用金額,備考
      260302,本人,青葉書店,１回,,,1200,
      260309,本人,青葉書店,１回,,,-500,
      分割・ボーナス払い明細
      ご利用日,ご利用先,支払回数,ご利用金額,実質年率,お支払い総額,今回ご請求金額
      260305,港電機,3,60000,12.2,61200,20400`,
    'long headings and a total': `
      種別（ショッピング、キャッシング、その他）,ご利用年月日,ご利用場所,ご利用内容,ご利用金額（キャッシングでは元金になります）,支払区分,お支払開始月
      ショッピング,2026年3月2日,青葉書店,－,1200,1回払い,2026年4月
      ショッピング,2026年3月5日,港電機,－,60000,リボ,2026年4月
      ショッピング,2026年3月9日,青葉書店,－,-500,1回払い,2026年4月
      ショッピング合計,,,,60700,,`,
    'the day of payment before the day of use': `
      確定情報,お支払日,ご利用店名（海外ご利用店名／海外都市名）,ご利用日,支払回数,何回目,ご利用金額（円）,現地通貨額・通貨名称・換算レート
      ,,【帳場　花子　様】,,,,,
      確定,2026年4月10日,青葉書店,2026年3月2日,１,,"1,200",
      確定,2026年4月10日,港電機,2026年3月5日,３,１,"60,000",
      確定,2026年4月10日,青葉書店,2026年3月9日,１,,-500,`,
    'a summary table above, and yen signs that decode as backslashes': `
      お支払日,ご請求金額
      2026/4/27,21100
      ご利用日,ご利用先など,お支払回数,ご利用金額,手数料・利息,当月ご請求額,翌月繰越残高
      2026/3/2,青葉書店,1,"\\1,200",,"\\1,200",\\0
      2026/3/5,港電機,3,"\\60,000",\\400,"\\20,400","\\40,000"
      2026/3/9,青葉書店,1,\\-500,,\\-500,\\0`,
    'breakdowns below that repeat the amounts': `
      明細No.,回数,利用日,利用先,利用金額,当月支払金額,支払残高
      1,1回,2026/03/02,青葉書店,1200,1200,0
      2,3回,2026/03/05,港電機,60000,20400,40800
      3,1回,2026/03/09,青葉書店,-500,-500,0
      分割払いの内訳
      明細No.,ご利用金額,最終お支払年月日
      2,60000,2026/06/27
      ,ショッピング,キャッシング,合計
      前月繰越残高,0,0,0`,
    'refunds with no minus under a title': `
      利用日,利用店名・商品名,支払方法,利用金額
      2026/03/02,青葉書店,1回払い,1200
      2026/03/05,港電機,ボーナス1回払い,60000
      ■ご利用キャンセルなど,,,
      2026/03/09,青葉書店,1回払い,500`,
    'refunds with no minus marked by a word': `
      利用日,加盟店名,取引区分,支払区分,金額
      2026/03/02,青葉書店,売上,一括,1200
      2026/03/05,港電機,売上,分割,60000
      2026/03/09,青葉書店,返品,,500`,
    'no headings': `
      帳場　花子　様,1234-****,一般カード
      2026/03/02,青葉書店,1200,１,１,1200,
      2026/03/05,港電機,60000,３,１,20400,
      2026/03/09,青葉書店,,,,-500,
      ,,,,,21100,`,
  };
  readsAs(
    'card',
    ['2026-03-02 青葉書店 -1200', '2026-03-05 港電機 -60000', '2026-03-09 青葉書店 500'],
    layouts,
  );

  test.each(Object.entries(layouts))('marks the instalment: %s', (_, content) => {
    expect(rowsIn('card', content).rows.map(row => row.instalment)).toEqual([false, true, false]);
  });

  test('dates a discount by its purchase and leaves out the payment of the last bill', () => {
    const content = `ご利用日,ご利用内容,金額
      2026/03/02,青葉書店,1200
      ,会員値引,-60
      2026/03/03,港電機,800
      2026/03/10,前回分口座振替金額,-9000`;
    expect(summaryOf('card', content)).toEqual([
      '2026-03-02 青葉書店 -1200',
      '2026-03-02 会員値引 60',
      '2026-03-03 港電機 -800',
    ]);
    expect(rowsIn('card', content).leftOut.at(-1)).toMatchObject({line: 5, reason: 'cardBill'});
  });

  test('never takes another column for a price that it cannot read', () => {
    expect(() => rowsIn('card', '2026/3/2,A,1.200,3,1,400')).toThrow('Line 1: Its amount');
  });

  test('mends a payee whose comma is not quoted', () => {
    const content = `2026/03/02,青葉書店,1200,1,1,1200,
      2026/03/03,EXAMPLE, INC.,1500,1,1,1500,`;
    expect(summaryOf('card', content)[1]).toBe('2026-03-03 EXAMPLE, INC. -1500');
  });
});

describe('e-money layouts', () => {
  readsAs(
    'emoney',
    ['2026-03-02 チャージ 3000', '2026-03-03 青葉書店 -800', '2026-03-03 港売店 -150'],
    {
      'a word for the direction': `
      取引年月日,利用店舗,利用金額（税込）,利用区分,チャージ区分
      2026/3/2,,"3,000円",チャージ,-
      2026/3/3,青葉書店,800円,支払,-
      2026/3/3,港売店,150円,支払,-`,
      'no sign and no column for the direction': `
      日時,内容,金額
      2026/3/3 18:00,港売店,150
      2026/3/3 9:00,青葉書店,800
      2026/3/2 8:00,チャージ,3000`,
      'top-ups negative': `
      利用日,利用場所,利用額,残額,メモ
      2026/3/3,港売店,150,2050,
      2026/3/3,青葉書店,800,2200,
      2026/3/2,,-3000,3000,ﾁｬｰｼﾞ`,
      'payments negative, and one declined': `
      日付,取引内容,金額,ステータス
      2026/3/2,チャージ,"+3,000",完了
      2026/3/3,青葉書店,-800,完了
      2026/3/3,港電機,-9000,失敗
      2026/3/3,港売店,-150,完了`,
      'net amounts, and an authorisation that moves nothing': `
      日付,名前,ステータス,通貨,合計,手数料,正味,残高への影響
      2026/3/2,チャージ,完了,JPY,3100,-100,3000,入金
      2026/3/3,青葉書店,保留中,JPY,-800,0,-800,備考
      2026/3/3,青葉書店,完了,JPY,-800,0,-800,引落し
      2026/3/3,港売店,完了,JPY,-150,0,-150,引落し`,
      'a column each for top-ups and payments': `
      No,日付,処理,詳細,チャージ,支払,残高
      1,2026/3/2,チャージ,,3000,,3000
      2,2026/3/3,支払,青葉書店,,800,2200
      3,2026/3/3,支払,港売店,,150,2050`,
    },
  );

  test('says how each payment was funded, and skips points', () => {
    const {rows, leftOut} = rowsIn(
      'emoney',
      `
      取引日,出金金額（円）,入金金額（円）,取引内容,取引先,取引方法,取引番号
      2026/3/1,-,5000,チャージ,港ペイ,港銀行,900000000001
      2026/3/2,300,-,支払い,港売店,港ペイ残高,900000000002
      2026/3/3,-,3,ポイント、残高の獲得,港売店,港ポイント,900000000002
      2026/3/4,900,-,支払い,青葉書店,"港ポイント (100円), クレジット VISA 1234 (800円)",900000000003
      2026/3/5,-,200,返金,青葉書店,クレジット VISA 1234,900000000004
      2026/3/6,50,-,支払い,港売店,港ポイント,900000000005`,
    );
    expect(rows.map(row => row.fundedBy)).toEqual([null, null, 'card', 'card', 'points']);
    expect(rows[2]).toMatchObject({line: 5, outYen: 900, pointsYen: 100, sourceId: '900000000003'});
    expect(leftOut.map(line => line.reason)).toEqual(['heading', 'points']);
  });

  test.each([
    [
      'a refund under the word for a payment',
      ['チャージ,900', '支払い,-300', '支払い,-200', '支払い,200'],
    ],
    ['a cancellation with a minus', ['チャージ,900', '支払い,300', '支払い,200', '支払い,-200']],
    [
      'one word for both directions',
      ['チャージ,900,900', '送金,300,600', '送金,200,400', '送金,200,600'],
    ],
  ])('%s', (_, lines) => {
    const content = ['日付,種別,金額,残高', ...lines.map(line => `2026/3/2,${line}`)].join('\n');
    expect(rowsIn('emoney', content).rows.map(row => row.inYen - row.outYen)).toEqual([
      900, -300, -200, 200,
    ]);
  });

  test('a fare and a top-up on one line are two rows', () => {
    const {rows} = rowsIn(
      'emoney',
      '日付,場所,チャージ額,利用額,残額\n2026/3/2,港駅,3000,210,3100',
    );
    expect(rows).toMatchObject([
      {inYen: 3000, balanceYen: null},
      {outYen: 210, balanceYen: 3100},
    ]);
  });
});

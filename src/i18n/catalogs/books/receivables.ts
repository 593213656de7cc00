import {text} from '@choba/core/text';

export const receivableWords = {
  stillOwed: text('未入金の合計', 'Still owed to you'),
  openSales: text('件数', 'Open sales'),
  receivablesHelp: text(
    '入金があったら、その売上をタップします。まとめて入金されたときは、取引先をタップします。',
    'When money arrives, tap its sale. For one payment that covers several, tap the client.',
  ),
  nothingOwedTitle: text('未入金の売上はありません', 'Nobody owes you anything'),
  nothingOwedMessage: text(
    '「まだ入金されていない」で記録した売上が、入金されるまでここに並びます。',
    'A sale recorded as “Not paid yet” waits here until its money arrives.',
  ),
  noClient: text('取引先の記載なし', 'No client named'),
  fromLastYear: text('前年からの繰り越し', 'From the opening balance'),
  partlyPaid: text('一部入金済み', 'Partly paid'),

  recordDeposit: text('入金を記録', 'Record a payment'),
  depositDescription: text('売上の入金', 'Payment received'),
  depositDate: text('入金日', 'Arrived on'),
  otherYearsDeposit: text(
    '{{year}}年分の帳簿に記録します。売上は{{saleYear}}年分のままです。',
    "It goes in {{year}}'s books. The sale stays in {{saleYear}}.",
  ),
  depositYen: text('入金された金額', 'Amount that arrived'),
  chargeYen: text('差し引かれた振込手数料', 'Bank charge taken off'),
  withheldFromDeposit: text('差し引かれた源泉所得税', 'Tax withheld from it'),
  shortBy: text('{{amount, yen}}足りません。', '{{amount, yen}} short.'),
  shortIsCharge: text('手数料にする', 'Set as charge'),
  receivedIn: text('入金先', 'Received in'),
  owesNow: text('未入金', 'Owes now'),
  settled: text('今回の分', 'This payment'),
  owesAfter: text('残り', 'Left to pay'),
  depositHelp: text(
    '同じ金額の売上、なければ古い売上から順に入金済みにします。銀行から取り込んだ入金は、ここで入力せず「確認待ち」で確定してください。',
    'It pays the sale of the same amount, or else the oldest first. If your bank has already brought this payment in, confirm it under To review instead.',
  ),
};

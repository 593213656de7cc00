import {text} from '@choba/core/text';

export const afterwardsWords = {
  refundTitle: text('還付金の受け取り', 'Your refund'),
  refundWhen: text(
    'この口座に振り込まれます。目安は3週間ほどです。',
    'It is paid into this account, usually in about three weeks.',
  ),
  refundWhenOnPaper: text(
    'この口座に振り込まれます。目安は1か月から1か月半です。',
    'It is paid into this account, usually in a month to six weeks.',
  ),
  payTitle: text('税金の納付', 'Paying'),
  payBy: text('納付期限', 'Pay by'),
  payByDate: text('{{date}}までに納付', 'Pay by {{date}}'),
  nothingToPay: text(
    '納める税金も、戻る税金もありません。',
    'There is nothing to pay, and no refund.',
  ),
  noBill: text(
    '税務署から請求は届きません。ご自身で期限までに納めてください。',
    'No bill will come. It is up to you to pay in time.',
  ),
  payLate: text(
    '期限後の申告のため、すぐに納めてください。延滞税などがかかるときは、あとで税務署から通知が届きます。',
    'This return was late, so pay at once. The tax office will tell you of any interest or penalty.',
  ),
  afterCorrection: text(
    '訂正後の全額です。前の申告で納付や還付が済んでいるときは、差額だけを精算します。',
    'This is the whole corrected amount. If the earlier return was already paid or refunded, only the difference is settled.',
  ),
  howToPay: text('納付の方法', 'Ways to pay'),
  otherWaysToPay: text('ほかの納付方法', 'Other ways to pay'),
  pay_directDebit: text(
    '初めての方は、期限までに「振替依頼書」をe-Taxか書面で提出します。引き落としは4月ごろです。',
    'The first time, hand in the request form (振替依頼書) by the deadline, by e-Tax or on paper. It is debited around April.',
  ),
  pay_onlineBanking: text(
    'e-Taxにログインして手続きします。ダイレクト納付には事前の届出が必要です。',
    'Sign in to e-Tax to start. Direct payment must be registered beforehand.',
  ),
  pay_card: text(
    '「国税クレジットカードお支払サイト」で納めます。手数料がかかります。',
    'Pay on the site 国税クレジットカードお支払サイト. There is a fee.',
  ),
  pay_paymentApp: text(
    'e-Taxから「国税スマートフォン決済専用サイト」に進みます。',
    'Go from e-Tax to the site 国税スマートフォン決済専用サイト.',
  ),
  pay_convenienceStore: text(
    '国税庁のサイトでQRコードを作り、店頭で現金で納めます。',
    'Make a QR code on the National Tax Agency’s site, and pay in cash.',
  ),
  pay_counter: text(
    '窓口の納付書に記入して、現金で納めます。',
    'Fill in a payment slip (納付書) there, and pay in cash.',
  ),

  afterwards: text('このあとのこと', 'What comes next'),
  keepPapers: text('書類を保管してください', 'Keep your papers'),
  keepReceipts: text(
    '医療費の領収書や控除の証明書は5年間です。税務署から提示を求められることがあります。',
    'The tax office can ask for medical receipts and certificates for five years.',
  ),
  keepBooks: text(
    '帳簿は原則7年間、領収書や請求書は5年から7年間、医療費の領収書や控除の証明書は5年間です。',
    'Books for seven years as a rule, receipts and invoices for five to seven, and medical receipts and certificates for five.',
  ),
  noResidentReturn: text('住民税の申告は要りません', 'Resident tax needs no return of its own'),
  residentBill: text(
    'この申告をもとに、{{year}}年度の税額が市区町村から通知されます。',
    'Your municipality works out its bill for {{year}} from this one.',
  ),

  outdated: text(
    '提出した後に記録が変わりました。いまの記録では「{{label}} {{value}}」になります。提出した申告は変わっていません。',
    'Your records have changed since you filed, and now give “{{label}} {{value}}”. The filed return has not changed.',
  ),
  outdatedShort: text('提出した後に記録が変わっています', 'Your records have changed since'),
  mistake: text('間違いに気づいたら', 'If you find a mistake'),
  mayCorrect: text(
    '{{date}}までは、訂正した申告を出し直せます。最後に提出したものが有効になります。',
    'Until {{date}} you can file a corrected return. The last one filed is the one that counts.',
  ),
  isLocked: text(
    '記録が変わらないよう、この年分はロックしています。',
    'This year is locked, so that its records stay as filed.',
  ),
  locksLater: text(
    'すべての申告が済むと、この年分はロックされます。',
    'The year is locked once nothing is left to file.',
  ),
  correct: text('訂正した申告を準備する', 'Prepare a corrected return'),
  stopCorrecting: text('訂正をやめる', 'Keep the filed return'),
  unlock: text('ロックを解除する', 'Unlock this year'),
  unlockTitle: text('{{year}}年分のロックを解除しますか？', 'Unlock {{year}}?'),
  unlockMessage: text(
    '記録を変更できるようになりますが、提出した申告とその控えは変わりません。税額が変わるときは、あらためて税務署への手続きが必要です。',
    'You can then change its records, but the return that you filed and its copies do not change. If the tax changes, you must tell the tax office again.',
  ),
  unlockBalances: text(
    '翌年に繰り越す残高も変わることがあります。',
    'Balances carried into the next year may change too.',
  ),
  unlockYes: text('解除する', 'Unlock'),
  lockAgain: text('もう一度ロックする', 'Lock it again'),
};

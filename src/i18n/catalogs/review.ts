import {text} from '@choba/core/text';

const queue = {
  doneTitle: text('確認待ちはありません', 'Nothing to review'),
  doneMessage: text(
    '取り込んだ明細やスキャンしたレシートは、ここで確定すると帳簿に入ります。',
    'Imported lines and scanned receipts wait here, and count in your books once you confirm them.',
  ),
  openAccounts: text('口座・カードを開く', 'Open Accounts'),

  pairsFirst: text('先に確かめましょう', 'Start with these'),
  pairsFirstHelp: text(
    '同じお金を二重に記帳しないためです。',
    'They keep the same money from being booked twice.',
  ),
  toMatch: text('照合の候補 {{n, digits}}件', '{{n, digits}} to match'),
  possibleDuplicates: text(
    '重複の候補 {{n, digits}}件',
    '{{n, counted(one: possible duplicate; other: possible duplicates)}}',
  ),

  heading_drafts: text('スキャン {{n, digits}}件', '{{n, counted(one: scan; other: scans)}}'),
  heading_others: text(
    '開いて確かめる取引 {{n, digits}}件',
    '{{n, counted(one: entry; other: entries)}} to open and check',
  ),
  heading_lines: text(
    '取り込んだ明細 {{n, digits}}件',
    '{{n, counted(one: imported line; other: imported lines)}}',
  ),
  confirmSure: text(
    '確かな{{n, digits}}件をまとめて確定',
    'Confirm {{n, counted(one: clear line; other: clear lines)}}',
  ),

  andOthers: text('{{name}} ほか', '{{name}} and others'),
  lineCount: text('{{n, digits}}件', '{{n, counted(one: line; other: lines)}}'),
  noDescription: text('（内容なし）', '(No description)'),
  check: text('要確認', 'Check'),
  split: text('複数の科目', 'Several accounts'),
  confirm: text('確定', 'Confirm'),
  confirmAll: text('{{n, digits}}件すべて確定', 'Confirm all {{n, digits}}'),
  confirmSome: text('{{n, digits}}件を確定', 'Confirm {{n, digits}}'),
  openToConfirm: text('開いて確かめる', 'Open and check'),
  private: text('プライベート', 'Private'),
  tickAll: text('すべて選ぶ', 'All like this'),

  change: text('変更', 'Change'),
  use: text('取引の種類', 'Kind of entry'),
  use_expense: text('経費', 'Expense'),
  use_income: text('収入', 'Income'),
  use_transfer: text('振替など', 'Other'),
  account: text('科目', 'Account'),
  ownAccount: text(
    'この明細の口座そのものです。相手の科目を選んでください',
    "That is the statement's own account. Choose the other side",
  ),

  wasWithheld: text('所得税が引かれて入金されましたか？', 'Was income tax withheld?'),
  notWithheld: text('源泉徴収なし', 'No tax withheld'),
  withheldOn_beforeTax: text(
    '源泉徴収あり（税抜の金額から）',
    'Withheld on the fee before consumption tax',
  ),
  withheldOn_whole: text('源泉徴収あり（税込の金額から）', 'Withheld on the whole fee'),
  workedBack: text(
    '入金{{netYen, yen}}なら、売上{{grossYen, yen}}・源泉徴収{{withheldYen, yen}}',
    '{{netYen, yen}} is then a sale of {{grossYen, yen}} with {{withheldYen, yen}} withheld',
  ),
  fee_grossYen: text('売上', 'Sales'),
  fee_withheldYen: text('源泉徴収税額', 'Tax withheld'),
  fee_chargeYen: text('振込手数料', 'Bank charges'),

  confirmed: text('{{n, digits}}件を確定しました', 'Confirmed {{n, digits}}'),
  markedPrivate: text('{{n, digits}}件をプライベートにしました', 'Marked {{n, digits}} private'),
};

const pairs = {
  kind_duplicate: text('同じ取引かもしれません', 'Perhaps booked twice'),
  kind_transfer: text('自分の口座どうしの移動', 'Between your accounts'),
  kind_cardBill: text('カード代金の支払い', 'Card bill'),
  kind_sale: text('売上の入金', 'Payment for a sale'),
  kind_bill: text('請求の支払い', 'Payment of a bill'),
  kind_refund: text('返金', 'Refund'),
  source_manual: text('手入力', 'Typed'),
  source_scan: text('スキャン', 'Scanned'),
  source_journalFile: text('仕訳帳', 'Journal file'),
  source_statement: text('明細', 'Statement'),
  source_opening: text('期首残高', 'Opening balance'),

  match_accept: text('照合する', 'Match'),
  match_reject: text('無視', 'Ignore'),
  match_accepted: text('{{n, digits}}件を照合しました', 'Matched {{n, digits}}'),
  match_rejected: text('この候補はもう表示しません', 'It will not be offered again'),
  match_acceptSure: text('確かな{{n, digits}}件をまとめて照合', 'Match {{n, digits}} clear pairs'),
  match_none: text('照合するものはありません', 'Nothing to match'),
  match_noneHelp: text(
    'カード代金、チャージ、口座間の移動、売上の入金、返金が見つかると、ここに表示します。',
    'Card bills, top-ups, transfers, payments for sales and refunds appear here when Choba finds them.',
  ),

  merge_accept: text('1件にまとめる', 'Merge'),
  merge_reject: text('重複ではない', 'Not duplicates'),
  merge_accepted: text('{{n, digits}}組をまとめました', 'Merged {{n, digits}}'),
  merge_rejected: text('どちらも残しました', 'Kept both'),
  merge_acceptSure: text('確かな{{n, digits}}組をまとめる', 'Merge {{n, digits}} clear pairs'),
  merge_none: text('重複は見つかりません', 'No duplicates found'),
  merge_noneHelp: text(
    'レシートとカードの明細など、金額が同じで日付が近い取引をここに表示します。',
    'Entries of one amount and about the same date appear here, such as a receipt and its card line.',
  ),

  criteria: text('同じ項目で絞り込む', 'Also the same'),
  same_date: text('日付', 'Date'),
  same_payee: text('取引先', 'Payee'),
  same_account: text('科目', 'Account'),
  deleteEntry: text('{{name}}を削除', 'Delete {{name}}'),
  removedLines: text('削除した明細を見る', 'See removed lines'),
  goOn: text('確認待ちに進む', 'Go on to review'),
};

const batch = {
  oneByOne: text('スワイプで続けて判断', 'Swipe through them'),
  swipeHelp: text(
    '右へスワイプで照合、左へスワイプで無視します。',
    'Swipe right to match and left to ignore.',
  ),
  left: text('残り', 'Left'),
  allAnswered: text('すべて判断しました', 'All decided'),
  allAnsweredHelp: text('保存すると帳簿に反映されます。', 'Save to put them in your books.'),
  batchSaved: text(
    '{{matched, digits}}件を照合し、{{ignored, digits}}件を無視しました',
    'Matched {{matched, digits}} and ignored {{ignored, digits}}',
  ),
};

export const reviewWords = {...queue, ...pairs, ...batch};

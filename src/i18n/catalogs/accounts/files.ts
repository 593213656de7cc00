import {text} from '@choba/core/text';

/** Importing statements and journals. */
export const fileWords = {
  importStatements: text('明細の取り込み', 'Import statements'),
  whichAccount: text('どの口座の明細ですか？', 'Which account are the files from?'),
  accountType: text('口座の種類', 'Kind of account'),
  bank: text('銀行', 'Bank'),
  card: text('カード', 'Card'),
  emoney: text('電子マネー', 'E-money'),
  journal: text('仕訳帳', 'Journal'),
  account: text('口座', 'Account'),
  newAccount: text('新しく追加', 'New account'),
  accountName: text('名前', 'Name'),
  bankExample: text('例: みなと銀行', 'e.g. Minato Bank'),
  cardExample: text('例: 仕事用カード', 'e.g. Work card'),
  emoneyExample: text('例: 交通系IC', 'e.g. Transit card'),
  statementHelp: text(
    '銀行やカード会社のサイトから、明細をCSV形式でダウンロードしてください。1年分をまとめて選べます。期間が重なっていても、二重には登録されません。',
    "Download the statements as CSV from the institution's website. You can choose a whole year's files at once, and lines that overlap are booked only once.",
  ),
  chooseFiles: text('ファイルを選ぶ', 'Choose files'),
  startOver: text('選び直す', 'Start over'),
  reading: text('ファイルを読んでいます', 'Reading the files'),
  importing: text('取り込んでいます', 'Importing'),
  leaveImportTitle: text('取り込みをやめますか？', 'Leave without importing?'),
  leaveImportMessage: text(
    'まだ取り込んでいないファイルがあります。',
    'You chose files that have not been imported yet.',
  ),
  leave: text('やめる', 'Leave'),
  stay: text('続ける', 'Stay'),

  willRemember: text(
    '答えは、この口座の同じ形のファイルに次からも使います。',
    "Choba remembers your answer for this account's files.",
  ),
  remembered: text('前回の答えを使って読みました', 'Read with your earlier answers'),
  askAgain: text('答え直す', 'Ask again'),

  added: text('新規', 'New'),
  changed: text('変更', 'Changed'),
  whyChanged: text(
    '確定して内容が変わった明細は、二重に登録せず、新しい内容に直して「確認待ち」に戻します。',
    'A purchase that changed when it was settled is updated and returns to To review. It is not booked again.',
  ),
  known: text('取り込み済み', 'Already imported'),
  setAside: text('保留', 'Set aside'),
  whySetAside: text(
    '開いていない年分や申告済みの年分の明細と、ほかの明細や仕訳帳と重なるものは、保留にします。',
    'A line is set aside if its year is not open or is filed, or if another statement or a journal has it too.',
  ),
  sharedLines: text(
    'ファイル間で重なる明細は、1件にまとめます。',
    'Lines that these files share will be booked once.',
  ),
  filesWithFaults: text('注意の必要なファイル：{{list}}', 'These files need a look: {{list}}'),
  allKnown: text('すべて取り込み済みです', 'All of this has been imported already'),
  filesRefused: text(
    '読めないファイルが{{n, digits}}個あります。ほかのファイルだけを取り込みます。',
    '{{n, counted(one: file; other: files)}} cannot be read. Only the rest will be imported.',
  ),
  heldElsewhere: text(
    '同じ明細が「{{name}}」にあります。別の口座に取り込むと、二重に登録されます。',
    '{{name}} already has these lines. In another account they would be booked twice.',
  ),
  useThatAccount: text('その口座にする', 'Use that account'),
  importAnywayTitle: text('このまま取り込みますか？', 'Import anyway?'),
  fileDetails: text('ファイルの内容', 'Details'),
  transactions: text('取引', 'Transactions'),
  moneyIn: text('入金・返金', 'Money in'),
  moneyOut: text('出金・支払い', 'Money out'),
  total: text('合計金額', 'Total'),
  andMore: text('ほか{{n, digits}}件', 'and {{n, digits}} more'),
  faults: text(
    '取り込めない金額のある行が{{n, digits}}行あります',
    '{{n, counted(one: line has an amount; other: lines have amounts)}} that will not be imported',
  ),
  balancesProved: text('ファイルの残高と計算が合っています', "Adds up to the file's own balances"),
  totalProved: text('ファイルの合計と一致しています', "Adds up to the file's own total"),
  balancesOff: text(
    '{{line}}行目から、ファイルの残高と計算が{{yen}}合いません。抜けている取引がないか、元の明細と見比べてください。',
    "From line {{line}}, the transactions are {{yen}} off the file's own balances. Compare them with the statement: one may be missing.",
  ),
  totalOff: text(
    '{{line}}行目の合計と、読み取った取引の合計が{{yen}}違います。年会費や手数料などが抜けていないか、元の明細と見比べてください。',
    'The transactions are {{yen}} off the total on line {{line}}. Compare them with the statement: a fee may be missing.',
  ),
  leftOut: text('取り込まない行', 'Left out'),
  leftOutCount: text(
    '取り込まない行（{{n, digits}}行）',
    '{{n, counted(one: line; other: lines)}} left out',
  ),
  leftOutLine: text('{{line}}行目：{{reason}}', 'Line {{line}}: {{reason}}'),
  import: text('取り込む', 'Import'),

  imported: text('取り込みました', 'Imported'),
  statementImported: text(
    '新しい明細は、確認すると帳簿の集計に入ります。',
    'New lines count in your books once you have reviewed them.',
  ),
  journalImported: text(
    '取り込んだ取引は「帳簿」タブで見られます。',
    'You will find the entries in the Journal tab.',
  ),
  otherYears: text(
    '{{year}}年以外の取引は、その日付の年分で扱います。',
    'Lines dated outside {{year}} belong to their own tax year.',
  ),
  notImported: text('取り込まなかったファイル：{{list}}', 'Not imported: {{list}}'),
  reviewNow: text('取引を確認する', 'Review now'),
  seeSetAside: text('保留中の明細を見る', 'See set-aside lines'),
  importMore: text('続けて取り込む', 'Import more'),

  importJournal: text('仕訳帳の取り込み', 'Import a journal'),
  importJournalHint: text(
    'マネーフォワード、freee、弥生からの乗り換え',
    'Switch from Money Forward, freee or Yayoi',
  ),
  journalTitle: text('これまでの帳簿を引き継ぐ', 'Bring your books with you'),
  journalHelp: text(
    'マネーフォワード、freee、弥生、帳場で仕訳帳をCSV形式で書き出して、そのファイルを選んでください。',
    'Export the journal (仕訳帳) as CSV from Money Forward, freee, Yayoi or Choba, then choose that file.',
  ),
  journalOverlap: text(
    '銀行やカードの明細と日付・金額が同じ取引は、二重には登録されません。',
    'A payment that a statement also has, on the same day, is booked once.',
  ),
  unknownAccounts: text(
    '帳場にない科目が{{n, digits}}個あります',
    '{{n, counted(one: account is; other: accounts are)}} new to Choba',
  ),
  unknownAccountsHelp: text(
    'それぞれ、いちばん近い科目を選んでください。銀行の口座なら「普通預金」です。次からは同じ科目を使います。',
    'Choose the closest account for each: Bank account for a bank. Choba remembers it for next time.',
  ),
  accountsLeft: text(
    'あと{{n, digits}}個の科目を選んでください',
    '{{n, counted(one: account is; other: accounts are)}} still to choose',
  ),
  keepNames: text('元の科目名を残す', 'Keep the names'),
  keepNamesHelp: text(
    '選んだ科目の下に、自分の科目として追加します。',
    'Each is added as your own account, under the one you chose.',
  ),
  bringsAdjustments: text(
    '{{list}}はファイルのものを使い、重ねて計上しません。',
    'The file has its own {{list}}, which Choba will not add again.',
  ),
  openingAdjustment: text('期首残高', 'opening balances'),
  stockAdjustment: text('棚卸', 'stock'),
  depreciationAdjustment: text('減価償却', 'depreciation'),
  homeOfficeAdjustment: text('家事按分', 'home-office shares'),
  familyAdjustment: text('専従者控除', 'family-worker deduction'),
  dealsOnly: text(
    'これは「取引」の一覧で、口座間の振替・期首残高・振替伝票が入っていません。すべて引き継ぐには「仕訳帳」を書き出してください。',
    'This is a list of deals, so it holds no transfers between accounts, opening balances or manual journals. To bring everything, export the journal (仕訳帳) and import that instead.',
  ),
  taxExclusive: text(
    '税抜の帳簿なので、税込に直して取り込みます。棚卸と減価償却があれば「確認待ち」に入るので、税込の金額に直してください。',
    'These books were kept without consumption tax, so Choba adds it in. Any stock and depreciation go to To review, for you to restate with the tax.',
  ),
  unknownTaxClasses: text(
    '帳場にない税区分（{{list}}など）の取引は「確認待ち」に入ります。',
    'Entries with a tax class that Choba lacks, such as {{list}}, go to To review.',
  ),
};

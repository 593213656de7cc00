import {text} from '@choba/core/text';
import {fileWords} from './accounts/files';
import {lineWords} from './accounts/lines';

export const accountsWords = {
  ...fileWords,
  ...lineWords,

  accounts: text('口座・カード', 'Accounts'),
  number: text('{{n, digits}}件', '{{n, digits}}'),
  lineCount: text('{{n, digits}}件', '{{n, counted(one: line; other: lines)}}'),
  period: text('{{from}}〜{{to}}', '{{from}} – {{to}}'),
  listSeparator: text('、', ', '),
  noDescription: text('（内容なし）', '(No description)'),

  noAccounts: text('口座はまだありません', 'No accounts yet'),
  noAccountsHelp: text(
    '銀行、カード、電子マネーを連携するか、明細ファイル（CSV）を取り込むと、手で入力せずに記帳できます。',
    'Link a bank, card or e-money account, or import its statement files, and Choba does the typing.',
  ),
  link: text('連携する', 'Link'),
  importFiles: text('CSVを取り込む', 'Import files'),
  consentTitle: text('口座の連携', 'Link an account'),
  linkCancelled: text('連携を中止しました', 'Linking was cancelled'),
  waitingForReview: text(
    '確認待ちの取引が{{n, digits}}件あります',
    '{{n, counted(one: entry is; other: entries are)}} in To review',
  ),
  review: text('確認する', 'Review'),

  activeStatus: text('連携中', 'Linked'),
  needsReauthStatus: text('要再連携', 'Needs re-linking'),
  errorStatus: text('取得エラー', 'Sync failed'),
  unlinkedStatus: text('解除済み', 'Unlinked'),
  filesStatus: text('ファイル', 'Files'),
  needsReauthHelp: text(
    '連携の期限が切れました。再連携するまで、新しい明細は届きません。',
    'The link has expired. No new lines arrive until you re-link.',
  ),
  errorHelp: text(
    '前回は明細を取得できませんでした。あとで自動的にやり直します。',
    'The last sync failed. Choba will try again by itself.',
  ),
  cardBalance: text('引き落とし前の利用額', 'Still to pay'),
  bookBalance: text('帳簿の残高', 'Book balance'),
  toReview: text('確認待ち', 'To review'),
  lastSync: text('最終同期 {{time}}', 'Last sync {{time}}'),
  neverSynced: text('まだ同期していません', 'Not synced yet'),
  lastImport: text('最終取り込み {{time}}', 'Last file {{time}}'),
  seeEntries: text('取引を見る', 'See entries'),
  importToAccount: text('ファイルを追加', 'Import a file'),

  syncNow: text('今すぐ同期', 'Sync now'),
  addedCount: text('新しい明細 {{n, digits}}件', '{{n, counted(one: new line; other: new lines)}}'),
  nothingNew: text('新しい明細はありません', 'Nothing new'),
  changedCount: text('変更 {{n, digits}}件', '{{n, digits}} changed'),
  setAsideCount: text('保留 {{n, digits}}件', '{{n, digits}} set aside'),
  relink: text('再連携', 'Re-link'),
  relinkBanner: text('{{name}}の連携の期限が切れました', 'The link to {{name}} has expired'),
  relinking: text('{{name}}と再連携しています', 'Re-linking {{name}}'),
  relinked: text('再連携しました', 'Linked again'),
  unlink: text('連携を解除', 'Unlink'),
  unlinkTitle: text('{{name}}の連携を解除しますか？', 'Unlink {{name}}?'),
  unlinkMessage: text(
    '新しい明細は届かなくなります。これまでの取引は帳簿に残ります。',
    'Syncing stops. Past entries stay in your books.',
  ),

  missingMonths: text('{{year}}年の明細がない月：{{months}}', 'No lines for {{months}} {{year}}'),
  partialMonths: text('明細が一部だけの月：{{months}}', 'Lines cover only part of {{months}}'),
  balanceAgrees: text(
    '{{date}}の残高は明細と一致しています',
    'Agrees with the statement on {{date}}',
  ),
  balanceDiffers: text('{{date}}から残高が合いません', 'The balances differ from {{date}}'),
  onStatement: text('明細', 'Statement'),
  inBooks: text('帳簿', 'Books'),
  difference: text('差額', 'Difference'),
  openEntry: text('この取引を開く', 'Open this entry'),
  enterOpening: text('期首残高を入力する', 'Enter the opening balance'),
  importMissing: text('足りない明細を取り込む', 'Import the missing lines'),
  seeRemoved: text('削除した明細を見る', 'See removed lines'),
};

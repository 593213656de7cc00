import {text} from '@choba/core/text';

export const settingsWords = {
  tax: text('申告', 'Tax'),
  profile: text('モードとプロフィール', 'Mode and profile'),
  details: text('住所・税務署・還付口座', 'Address, tax office and refund account'),
  data: text('データ', 'Data'),
  accounts: text('口座・カード', 'Accounts'),
  storedDocuments: text('保存した書類', 'Stored documents'),
  sync: text('同期', 'Sync'),
  allSynced: text('すべて同期済み', 'Everything is synced'),
  unsent: text('未送信 {{n, digits}}件', '{{n, digits}} not sent yet'),
  export: text('データを書き出す', 'Export data'),
  exportHint: text(
    '帳簿・控除・書類・申告書をZIPにまとめます。提出したe-Taxデータにはマイナンバーが含まれます',
    'Books, deductions, documents and filed returns in one ZIP. Filed e-Tax data holds My Numbers',
  ),
  exporting: text('書き出しています…', 'Exporting…'),
  exported: text('書き出しました', 'Exported'),
  display: text('表示', 'Display'),
  language: text('言語', 'Language'),
  theme: text('テーマ', 'Theme'),
  automatic: text('自動', 'Auto'),
  light: text('ライト', 'Light'),
  dark: text('ダーク', 'Dark'),
  about: text('このアプリについて', 'About'),
  credits: text(
    '様式・税務署の一覧は国税庁の公開資料をもとに作成しています。国税庁が内容を保証するものではありません。フォントは Noto Sans JP（SIL OFL）、アイコンは Material Design Icons です。',
    'Forms and the list of tax offices are based on what the National Tax Agency publishes; the agency does not vouch for them. The font is Noto Sans JP (SIL OFL) and the icons are Material Design Icons.',
  ),
  version: text('バージョン', 'Version'),
  account: text('アカウント', 'Account'),
  signOutHint: text(
    'この端末のデータと画像を消去します',
    'Clears the data and images on this device',
  ),
  signOutEverywhere: text('すべての端末でサインアウト', 'Sign out on all devices'),
  signOutEverywhereMessage: text(
    'この端末を含むすべての端末で、もう一度サインインが必要になります。',
    'Every device, this one too, will have to sign in again.',
  ),

  findMode: text('モード診断をやり直す', 'Go through the Mode Finder again'),
  blueTier: text('青色申告特別控除', 'Blue special deduction'),
  tier650k: text('65万円', '¥650,000'),
  tier650kHint: text(
    '複式簿記で記帳し、期限内にe-Taxで申告します',
    'Double-entry books, e-filed on time',
  ),
  tier550k: text('55万円', '¥550,000'),
  tier550kHint: text(
    '複式簿記で記帳し、期限内に書面で申告します',
    'Double-entry books, filed on paper on time',
  ),
  tier100k: text('10万円', '¥100,000'),
  tier100kHint: text(
    '簡易な帳簿で、貸借対照表は提出しません',
    'Simple books, with no balance sheet',
  ),

  deleteAccount: text('アカウントを削除', 'Delete account'),
  deletionTitle: text('削除すると元に戻せません', 'This cannot be undone'),
  deletionErases: text(
    'すべての年分の帳簿、控除、書類、申告書の控え、マイナンバーを消去し、口座の連携を解除します。税務署に提出済みの申告は取り消されません。',
    "It erases every year's books, deductions, documents, copies of returns and My Numbers, and ends your account links. Returns that the tax office already has stay filed.",
  ),
  keepTitle: text('帳簿には保存義務があります', 'You must keep your books'),
  keepMessage: text(
    '帳簿は原則7年間、領収書や請求書は5年から7年間、医療費の領収書は5年間の保存が必要です。削除する前に書き出して保管してください。',
    'Books must as a rule be kept for seven years, receipts and invoices for five to seven, and medical receipts for five. Export them before you delete.',
  ),
  confirmTitle: text('本人確認', "Confirm that it's you"),
  sendDeletionCode: text('削除用のコードを送る', 'Send a deletion code'),
  deleteForGood: text('完全に削除する', 'Delete everything'),
  accountDeleted: text('アカウントを削除しました', 'Your account has been deleted'),
};

import {text} from '@choba/core/text';

export const syncWords = {
  firstTitle: text('データを取り込んでいます', 'Getting your records'),
  firstMessage: text(
    '途中で閉じても、続きから再開します。',
    'If you close the app, it carries on from where it stopped.',
  ),
  firstRemaining: text('残り{{n, digits}}件', '{{n, digits}} to go'),

  waiting: text('送信待ち', 'Waiting'),
  stuck: text('要確認', 'Needs attention'),
  synced: text('同期済み', 'Synced'),
  lastSync: text('最終同期：{{time}}', 'Last synced {{time}}'),
  neverSynced: text('まだ同期していません', 'Not synced yet'),
  syncNow: text('今すぐ同期', 'Sync now'),
  syncDone: text('同期しました', 'Sync finished'),
  allSynced: text('すべて同期済みです', 'Everything is synced'),
  allSyncedMessage: text(
    'オフラインで保存した変更は、つながると自動で送られます。',
    'What you save offline is sent by itself once you are connected.',
  ),

  stuckHeading: text('確認が必要な変更', 'Changes that need you'),
  waitingHeading: text('送信を待っている変更', 'Changes waiting to be sent'),
  change_added: text('追加', 'Added'),
  change_edited: text('変更', 'Changed'),
  change_deleted: text('削除', 'Deleted'),
  awaitsReplacement: text(
    'まとめた先の取引が届いてから削除します',
    'It goes once the entry that replaces it is synced',
  ),

  unlock: text('解除へ', 'Unlock'),
  refusedHelp: text(
    'サーバーが受け付けなかった変更です。この端末に残っていますが、集計には入りません。',
    'The server did not take this change. It stays on this device and is left out of your figures.',
  ),
  retryAll: text('すべて再試行', 'Retry all'),
  refusedAgain: text('まだ受け付けられません', 'The server still does not take it'),
  discardChange: text('破棄', 'Discard'),
  discardNamed: text('「{{name}}」の変更を破棄', 'Discard the change to {{name}}'),
  discardTitle: text('この変更を破棄しますか？', 'Discard this change?'),
  discardNew: text(
    '「{{name}}」はこの端末にしかありません。破棄すると元に戻せません。',
    '“{{name}}” is only on this device. It cannot be brought back.',
  ),
  discardEdit: text(
    '「{{name}}」は、サーバーに保存されている内容に戻ります。',
    '“{{name}}” goes back to what the server holds.',
  ),
  discarded: text('変更を破棄しました', 'Change discarded'),

  bothChanged: text(
    '別の端末でも変更されています。残すほうを選んでください。',
    'This was also changed on another device. Choose the version to keep.',
  ),
  deletedThere: text(
    'この端末で変更しましたが、別の端末では削除されています。',
    'You changed this here, and it was deleted on another device.',
  ),
  deletedHere: text(
    'この端末で削除しましたが、別の端末では変更されています。',
    'You deleted this here, and it was changed on another device.',
  ),
  mine: text('この端末', 'This device'),
  theirs: text('別の端末', 'Other device'),
  notSent: text('未送信', 'Not sent'),
  isDeleted: text('削除済み', 'Deleted'),
  noDifference: text(
    '内容は同じです。どちらを選んでもかまいません。',
    'Both say the same, so either will do.',
  ),
  keep_mine: text('この端末の内容', 'Keep this one'),
  keep_theirs: text('別の端末の内容', 'Keep the other'),
  keep: text('残す', 'Keep'),
  keepRecord: text('削除せずに残す', 'Keep it'),
  keepDeletion: text('削除する', 'Delete it'),
  keepTitle_mine: text('この端末の内容を残しますか？', 'Keep this device’s version?'),
  keepTitle_theirs: text('別の端末の内容を残しますか？', 'Keep the other device’s version?'),
  keepMessage: text(
    '「{{name}}」は、すべての端末でこの内容になります。',
    'All your devices will have this version of “{{name}}”.',
  ),
  deleteTitle: text('削除しますか？', 'Delete it?'),
  deleteMessage: text(
    '「{{name}}」は、すべての端末から削除されます。',
    '“{{name}}” goes from all your devices.',
  ),
  changedAgain: text(
    '別の端末でまた変更されました。もう一度確認してください',
    'It has just changed again on the other device. Take another look',
  ),
  kept: text('選んだ内容を残しました', 'Your choice is saved'),
};

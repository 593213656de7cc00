import {text} from '@choba/core/text';

export const scanWords = {
  queued: text('接続を待っています', 'Waiting for a connection'),
  queuedHelp: text(
    'この端末に保存しました。つながりしだい読み取ります。',
    "It's saved on this device, and will be read once you're connected.",
  ),
  uploading: text('送信しています…', 'Uploading…'),
  reading: text('読み取っています…', 'Reading…'),
  failed: text('読み取れませんでした。手で入力できます', 'Could not be read. You can type it in'),
  refused: text('このファイルは使えません', 'This file cannot be used'),
  noDate: text('日付なし', 'No date'),
};

import {text} from '@choba/core/text';

/** Past imports, and imported lines that are not in the books. */
export const lineWords = {
  pastImports: text('取り込みの履歴', 'Past imports'),
  noImports: text('取り込んだファイルはありません', 'No imported files'),
  noImportsHelp: text(
    '取り込んだファイルはここに並び、1つずつ取り消せます。',
    'Each file that you import is listed here, and can be undone.',
  ),
  importedAt: text('{{time}}に取り込み', 'Imported {{time}}'),
  undoImport: text('取り消す', 'Undo'),
  undoTitle: text('取り込みを取り消しますか？', 'Undo this import?'),
  undoMessage: text(
    '「{{name}}」から登録した取引を、確認や編集をしたものも含めて削除します。',
    'The entries that came from {{name}} are deleted, also those that you have confirmed or edited.',
  ),
  undone: text(
    '{{removed, digits}}件を取り消しました',
    'Took out {{removed, counted(one: line; other: lines)}}',
  ),
  undoneInPart: text(
    '{{removed, digits}}件を取り消しました。ほかのファイルや連携にもある明細と、書類を添付したり入力分とまとめたりした取引（{{kept, digits}}件）は残しています。',
    'Took out {{removed, counted(one: line; other: lines)}}. Kept {{kept, digits}} that another file or link also has, or that hold a document or an entry of your own.',
  ),

  setAsideLines: text('保留中の明細', 'Set-aside lines'),
  setAsideHelp: text(
    'これらの明細は帳簿に入っていません。必要なければ、このままでかまいません。',
    'These lines are not in your books. Leave any that you do not need.',
  ),
  setAsideNone: text('保留中の明細はありません', 'Nothing is set aside'),
  setAsideNoneHelp: text(
    'ほかの年分の明細など、すぐに登録できないものがあると、ここに並びます。',
    'Lines that cannot be booked at once, such as those of another year, wait here.',
  ),
  yearNotStarted: text(
    '{{year}}年の明細が{{n, digits}}件あります。この年分も帳場で記帳する場合だけ登録してください。',
    '{{n, counted(one: line is; other: lines are)}} from {{year}}. Start that year only if you keep its books in Choba too.',
  ),
  yearReady: text(
    '{{n, digits}}件の明細を登録できます。',
    '{{n, counted(one: line; other: lines)}} can be booked now.',
  ),
  startYearAndBook: text('{{year}}年分を開始して登録', 'Start {{year}} and book'),
  bookAll: text('まとめて登録する', 'Book all'),
  bookLine: text('登録する', 'Book it'),
  booked: text(
    '{{n, digits}}件を{{year}}年分に登録しました',
    'Added {{n, counted(one: line; other: lines)}} to {{year}}',
  ),

  removedLines: text('削除した明細', 'Removed lines'),
  removedHelp: text(
    '同期や取り込みで勝手に戻ることはありません。ほかの取引とまとめた明細を戻すと、二重になります。',
    'No sync or import brings these back. Restoring a line that you merged would count it twice.',
  ),
  removedNone: text('削除した明細はありません', 'Nothing has been removed'),
  removedNoneHelp: text(
    '取り込んだあとに削除した明細は、ここから戻せます。',
    'Imported lines that you delete can be restored here.',
  ),
  restore: text('戻す', 'Restore'),
  newer: text('新しい明細へ', 'Newer'),
  older: text('古い明細へ', 'Older'),
};

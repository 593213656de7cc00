import {text} from '@choba/core/text';

export const importingWords = {
  portal: text('マイナポータル', 'My Number portal'),
  portalTitle: text('{{year}}年分の書類をまとめて取得', 'Fetch your {{year}} papers at once'),
  withholdingOnPortal: text(
    '勤務先がオンラインで提出したもの',
    'If your employer filed them online',
  ),
  medicalOnPortal: text(
    '保険診療の分。1年分は2月中旬にそろいます',
    'Insured care. The full year is there from mid-February',
  ),
  donationOnPortal: text(
    '連携済みのふるさと納税サイトの分',
    'From the donation sites that you have linked',
  ),
  premiumsOnPortal: text(
    '生命保険、地震保険、国民年金、iDeCo',
    'Life and earthquake cover, national pension and iDeCo',
  ),
  portalNeeds: text(
    'マイナンバーカードと暗証番号を用意してください。取得した内容は、確認してから保存します。',
    'Have your My Number card and its PIN ready. You check everything before it is saved.',
  ),
  linkPortal: text('マイナポータルに進む', 'Continue to the portal'),
  filesTitle: text('ファイルをお持ちなら', 'Already have the files?'),
  filesHelp: text(
    '証明書のXML、医療費集計フォーム（Excel）、マイナポータルの医療費CSVを取り込めます。',
    'Import a certificate’s XML, the 医療費集計フォーム workbook or the portal’s medical CSV.',
  ),
  chooseFiles: text('ファイルを選ぶ', 'Choose files'),

  confirmHelp: text('チェックの付いたものを保存します。', 'What is ticked will be saved.'),
  nothingNew: text('新しく取り込むものはありません。', 'There is nothing new to import.'),
  alternatives: text('別の申告方法も選べます', 'Other ways to claim'),
  tickedTotal: text(
    '{{n, digits}}件を選択・合計 {{amount, yen}}',
    '{{n, digits}} ticked, {{amount, yen}} in all',
  ),
  addReimbursement: text('保険金など', 'Reimbursement'),
  keepBoth: text('置き換えずに両方残す', 'Keep both instead'),
  coveredTitle: text('登録済みで、今回と重なるもの', 'Records of yours that these include'),
  saveTicked: text('{{n, digits}}件を保存', 'Save {{n, counted(one: item; other: items)}}'),
  imported: text(
    '{{n, digits}}件を取り込みました',
    'Imported {{n, counted(one: item; other: items)}}',
  ),
};

import {text} from '@choba/core/text';

export const documentWords = {
  returnDocuments: text('{{year}}年分の申告書類', 'Your {{year}} return'),
  ledgers: text('保存しておく帳簿', 'Books to keep'),
  about_incomeTax: text('第一表・第二表と明細書', 'Pages 1 and 2, with their schedules'),
  about_blueStatement: text('損益計算書と貸借対照表', 'Profit and loss, and the balance sheet'),
  about_whiteStatement: text('1年間の収入と経費の内訳', 'The year’s income and expenses'),
  about_consumptionTax: text('申告書と付表', 'The return, with its schedules'),
  about_journal: text('すべての仕訳を日付順に', 'Every entry, by date'),
  about_generalLedger: text('勘定科目ごとの動きと残高', 'Each account’s movements and balance'),
  stillDraft: text(
    '入力が済んでいない書類には「下書き」と入り、金額は変わることがあります。',
    'An unfinished return is marked 下書き (draft), and its figures may change.',
  ),
  asOfNow: text(
    'ここの書類は、いまの記録から作ります。提出したときの控えは「提出」にあります。',
    'These are made from your records as they are now. What you filed is kept in Filing.',
  ),
  copiesOnly: text(
    'PDFは確認用の控えです。紙で提出するときは、税務署の用紙の同じ欄に書き写します。',
    'The PDFs are copies for checking. To file on paper, copy them onto the tax office’s own forms.',
  ),
  goToFiling: text('提出へ進む', 'Go on to filing'),
  seeFiling: text('提出した申告を見る', 'See your filing'),

  share: text('共有', 'Share'),
  shareFile: text('{{title}}を共有', 'Share: {{title}}'),
  saveFile: text('{{title}}を保存', 'Save: {{title}}'),
  copies: text('控えと通知', 'Copies and notices'),
  copiesLost: text(
    'サーバーの復旧で控えが失われました。提出した申告は有効です。e-Taxで送った内容は、e-Taxのメッセージボックスで確認できます。',
    'The copies were lost when the server was restored. Your filing stands, and what went by e-Tax is in your e-Tax message box.',
  ),
  part_xtx: text('e-Tax用のファイル（.xtx）', 'e-Tax file (.xtx)'),
  part_immediateNotice: text('即時通知', 'Immediate notice'),
  part_finalNotice: text('受信通知', 'Final notice'),
  about_xtx: text('マイナンバーを含みます', 'It holds your My Number'),
  about_immediateNotice: text('送信した直後の通知', 'Given on arrival'),
  about_finalNotice: text('受付結果の通知', 'The result of e-Tax’s checks'),
};

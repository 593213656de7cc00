import {text} from '@choba/core/text';

export const ownWayWords = {
  otherWay: text('ほかの方法で提出する', 'File another way'),
  otherWayHelp: text(
    'e-Tax用のファイル、国税庁のサイト、紙での提出',
    'By a saved e-Tax file, the agency’s site, or paper',
  ),
  onPaper: text('紙で提出する手順を見る', 'See how to file on paper'),
  whichWay: text('提出の方法', 'Way of filing'),
  way_file: text('ファイル', 'Saved file'),
  way_agencySite: text('国税庁サイト', 'Agency site'),
  way_paper: text('紙', 'Paper'),

  title_file: text('{{tax}}をe-Taxソフトで申告する', '{{tax}} by e-Tax’s software'),
  file1: text(
    '下のe-Tax用のファイルを保存し、パソコンに移します。',
    'Save the e-Tax file below, and move it to a computer.',
  ),
  file2: text(
    'e-Taxソフト（WEB版）にログインし、「申請・納付手続を行う」→「作成済みデータの利用」でファイルを選びます。読み込めないときは、Windows用のe-Taxソフトで「作成」→「申告・申請等」→「組み込み」を使います。',
    'Sign in to e-Taxソフト (WEB版), choose 申請・納付手続を行う, then 作成済みデータの利用, and pick the file. If it is not taken, use e-Taxソフト for Windows: 作成, 申告・申請等, then 組み込み.',
  ),
  file3: text(
    '「帳票表示」で内容を確かめ、マイナンバーカードで署名して送信します。',
    'Check it with 帳票表示, sign it with your My Number card, and send it.',
  ),
  file4: text(
    '受信通知にエラーがないことを確かめ、即時通知と一緒に保存します。',
    'Check that the final notice (受信通知) shows no error, and save both notices.',
  ),

  title_agencySite: text('{{tax}}を作成コーナーで申告する', '{{tax}} on the agency’s site'),
  agencySite1: text('下のPDFを開くか、印刷します。', 'Open or print the PDFs below.'),
  agencySite2: text(
    '国税庁の「確定申告書等作成コーナー」で、PDFの金額を入力します。帳場のファイルは読み込めません。',
    'Type their figures into the National Tax Agency’s 確定申告書等作成コーナー. It cannot read Choba’s files.',
  ),
  agencySite3: text(
    '税額がPDFと同じことを確かめ、マイナンバーカードで送信します。',
    'Check that the tax is the same as in the PDF, and send it with your My Number card.',
  ),
  agencySite4: text(
    '受信通知にエラーがないことを確かめて、保存します。',
    'Check that the final notice (受信通知) shows no error, and save it.',
  ),

  title_paper: text('{{tax}}を紙で申告する', '{{tax}} on paper'),
  paper1: text(
    '税務署か国税庁のサイトで、この年分の用紙を入手します。',
    'Get this year’s blank forms from a tax office or the National Tax Agency’s site.',
  ),
  paper2: text(
    '下のPDFの金額を、用紙の同じ番号の欄に書き写します。PDFは確認用の控えで、そのままでは提出できません。',
    'Copy each figure from the PDFs below into the box with the same number. The PDFs themselves cannot be handed in.',
  ),
  paper3_consumptionTax: text(
    'マイナンバーを書き入れ、本人確認書類の写しを添えます。',
    'Write in your My Number, and add a copy of your ID.',
  ),
  paper3_incomeTax: text(
    'マイナンバーを書き入れ、本人確認書類の写しと控除の証明書を添えます。',
    'Write in each My Number, and add a copy of your ID and the certificates for your deductions.',
  ),
  paper4: text(
    '税務署に持参するか、郵便で送ります（宅配便やゆうパックは不可）。消印の日が提出日です。税務署によっては、郵送先が「業務センター」になります。',
    'Take it to your tax office, or post it as a letter, not a parcel. The postmark is the day of filing. Some offices have their post sent to a processing centre (業務センター).',
  ),

  needs_paper: text(
    'この申告書はe-Taxで送る前提で計算しています。紙で提出すると、青色申告特別控除は最大55万円になります。',
    'This return is worked out for e-Tax. On paper, a blue return’s deduction is at most ¥550,000.',
  ),
  needs_eFiling: text(
    'この申告書は紙で提出する前提で計算しています。',
    'This return is worked out for filing on paper.',
  ),
  switchTo_paper: text('紙での提出に切り替える', 'Switch to paper'),
  switchTo_eFiling: text('e-Taxでの提出に切り替える', 'Switch to e-Tax'),
  filesToUse: text('使う書類', 'What you need'),

  onceFiled: text('提出が済んだら', 'Once you have filed'),
  markHelp: text(
    'いまの内容を、提出した控えとして保存します。帳場からは何も送信しません。',
    'Choba keeps the return as it stands now as your filed copy. It sends nothing.',
  ),
  mark: text('提出済みにする', 'Mark as filed'),
  unmark: text('この記録を取り消す', 'I have not filed this'),
  unmarkTitle: text('記録を取り消しますか？', 'Remove the mark?'),
  unmarkMessage: text(
    '帳場の記録と控えを削除します。税務署に提出済みの申告は取り消されません。',
    'This deletes Choba’s record and its copies. It does not withdraw a return that the tax office has.',
  ),
  unmarkYes: text('取り消す', 'Remove'),
};

import {text} from '@choba/core/text';

export const slipWords = {
  slipHelp: text(
    '令和{{reign}}年分の源泉徴収票のとおりに写してください。空欄は空欄のままで構いません。',
    'Copy each box from the slip headed 令和{{reign}}年分. Leave blank what is blank.',
  ),
  payer: text('支払者（勤務先の名称）', '支払者 (Employer)'),
  adjusted: text('年末調整を受けましたか？', 'Did this employer do a year-end adjustment?'),
  adjustedHelp: text(
    '「給与所得控除後の金額」が空欄なら「いいえ」です。',
    'If 給与所得控除後の金額 is blank on the slip, the answer is No.',
  ),
  addsUp: text('各欄の計算が合っています', 'The boxes add up'),
  doubtTitle: text('計算が合わない欄があります', 'The boxes don’t add up'),
  saveAsPrinted: text('このまま保存', 'Save anyway'),
  twinTitle: text('同じ源泉徴収票ではありませんか？', 'Is this the same slip?'),
  twinMessage: text(
    '「{{payer}}」（{{grossPayYen, yen}}）が登録済みです。同じものを保存すると、給与を二重に数えます。',
    'You already have “{{payer}}” for {{grossPayYen, yen}}. Saving it again would count that pay twice.',
  ),
  slipOfOtherYear: text('{{year}}年分と読み取りました。', 'This reads as a slip for {{year}}.'),
  yearIs: text('{{year}}年分に直す', 'It’s {{year}}'),
  lookAgain: text('見直す', 'Look again'),

  lowerBoxes: text('記載があれば入力する欄', 'If your slip has them'),
  filledIn: text('入力済み', 'Filled in'),
  slipPremiums: text('生命保険・地震保険・国民年金', 'Life, earthquake and pension premiums'),
  slipSpouse: text('配偶者', 'Spouse'),
  slipDependants: text('扶養親族', 'Dependants'),
  slipHousing: text('住宅ローン控除', 'Housing loan credit'),
  slipRemarks: text('前職分・摘要', 'Former jobs and remarks'),
  slipRest: text('そのほかの欄', 'Other boxes'),

  spouseListed: text('配偶者の記載がある', 'The slip lists a spouse (控除対象配偶者)'),
  spouseName: text('配偶者の氏名', '氏名 (Spouse’s name)'),
  spouseElderly: text('「老人」に印がある', '老人 (70 or over) is marked'),
  personName: text('氏名', '氏名 (Name)'),
  kana: text('フリガナ', 'フリガナ (Name in kana)'),
  dependant: text('扶養親族', 'Dependant'),
  addDependant: text('扶養親族の氏名を追加', 'Add a dependant’s name'),
  under16: text('16歳未満', '16歳未満 (Under 16)'),

  loan: text('住宅ローン', 'Loan'),
  addLoan: text('居住開始日と年末残高を追加', 'Add the move-in date and balance'),
  movedIn: text('居住開始年月日', '居住開始年月日 (Moved in)'),
  loanClass: text('住宅借入金等特別控除区分', '住宅借入金等特別控除区分 (Class)'),
  loanBalance: text('住宅借入金等年末残高', '住宅借入金等年末残高 (Year-end balance)'),

  formerJobHelp: text(
    '摘要に前の勤務先の金額があれば入力してください。同じ給与を二重に数えないために使います。',
    'If the remarks give figures for a former job (前職), enter them so that its pay is not counted twice.',
  ),
  formerJob: text('前職', 'Former job'),
  addFormerJob: text('前職分を追加', 'Add a former job'),
  formerPayer: text('前の勤務先', 'Former employer'),
  remarks: text('摘要', '摘要 (Remarks)'),

  marks: text('印のある欄', 'Marked boxes'),
  birthDate: text('受給者生年月日', '受給者生年月日 (Your date of birth)'),
  birthExample: text('例: 平成2年5月10日', 'e.g. 1990/5/10'),
  payKind: text('種別', '種別 (Kind of pay)'),
  payerAddress: text('支払者の住所', '住所 (Employer’s address)'),
};

import {text} from '@choba/core/text';

export const housingLoanWords = {
  housingLoan: text('住宅ローン', 'the housing loan'),
  lenderPaper: text('金融機関の年末残高等証明書', 'From your lender'),
  loanBalance: text('年末残高', 'Balance at the year’s end'),
  loanBalanceHelp: text(
    'この住宅のローンが複数あれば合計します。借り換えで残高が増えたときは、借り換え前の残高に見合う分だけです。',
    'Add up all loans for this home. If refinancing raised the loan, count only the share that replaced the old one.',
  ),
  officePaper: text('税務署の控除証明書', 'From the tax office’s certificate'),
  movedIn: text('居住開始年月日', 'Date you moved in'),
  homeCost: text('家屋と土地の取得対価の合計', 'Cost of the house and land'),
  homeCostHelp: text(
    '証明書の「取得対価の額」です。共有なら、あなたの持分の額です。',
    '取得対価の額 on the certificate. For a shared home, it is your own share.',
  ),
  condition: text('新築・中古', 'New or used'),
  conditionNew: text('新築・買取再販', 'New, or resold refitted'),
  conditionUsed: text('中古', 'Used'),
  grade: text('住宅の区分', 'Class of home'),
  grade_other: text('記載なし（その他の住宅）', 'None given'),
  grade_energySaving: text('省エネ基準適合住宅', 'Energy-saving (省エネ基準適合)'),
  grade_zeh: text('ZEH水準省エネ住宅', 'ZEH (ZEH水準省エネ)'),
  grade_certified: text('認定住宅（長期優良・低炭素）', 'Certified (認定住宅)'),
  purchase: text('居住開始年月日の横の記載', 'Mark beside the move-in date'),
  purchase_plain: text('記載なし', 'None'),
  purchase_taxed: text('特定', '特定'),
  purchase_extended: text('特別特定・特例特別特例', '特別特定 or 特例特別特例'),
  buildingPrice: text('建物の税抜価格', 'Building price before consumption tax'),
  buildingPriceHelp: text('11年目から必要です', 'Needed from the eleventh year'),
  youngHousehold: text('特例対象個人', 'Young household (特例対象個人)'),
  youngHouseholdHelp: text(
    '入居した年に、19歳未満の扶養親族がいたか、夫婦のどちらかが40歳未満だった方',
    'In the year you moved in, you had a dependant under 19, or you or your spouse were under 40',
  ),
  earlyPermit: text(
    '2023年末までに建築確認を受けたか、2024年6月末までに建った',
    'Permitted by the end of 2023, or built by June 2024',
  ),
  smallHome: text('床面積が40㎡以上50㎡未満', 'The floor area is 40 to under 50 m²'),
  livingPercent: text('居住用の割合（%）', 'Share that you live in (%)'),
  livingPercentHelp: text(
    '仕事に使う部分を除きます。90%以上なら100%として計算します',
    'Leave out any part used for work. From 90%, it counts as 100%',
  ),
  debtPercent: text('連帯債務の割合（%）', 'Your share of a joint loan (%)'),
  debtPercentHelp: text('ひとりで借りていれば100です', '100 if the loan is yours alone'),
};

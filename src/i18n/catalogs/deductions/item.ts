import {text} from '@choba/core/text';

export const itemWords = {
  kind: text('種類', 'Kind'),
  amountPaid: text('支払った金額', 'Amount paid'),
  datePaid: text('支払った日', 'Date paid'),
  dateOptional: text('1年分をまとめたときは空欄にします。', 'Leave it blank for a year’s total.'),
  saveAndGoOn: text('保存して次を入力', 'Save and add another'),
  twinItem: text(
    '同じ内容の明細がすでにあります。保存すると、両方を数えます。',
    'You already have one just like this. If you save it, both count.',
  ),
  countSeparately: text('別の支払いとして数える', 'Count it as a separate payment'),
  countSeparatelyHelp: text(
    'ほかの書類に含まれていないことが確かなときに選びます。',
    'Only if you are sure that the other paper leaves it out.',
  ),

  provider: text('病院・薬局の名称', 'Clinic or pharmacy'),
  billHelp: text(
    '同じ人・同じ病院なら、1年分をまとめて入力できます。',
    'You can enter a year’s total for one patient at one clinic.',
  ),
  noticeHelp: text(
    '医療費通知の記載は{{listed, yen}}です。その年に実際に支払った金額と違えば直してください。',
    'The insurer’s notice lists {{listed, yen}}. Change it if you paid another amount in the year.',
  ),
  reimbursed: text('保険金などで戻った金額', 'Reimbursed'),
  reimbursedHelp: text(
    '入院給付金、高額療養費、出産育児一時金など。この支払いからだけ差し引きます。',
    'Insurance payouts, high-cost refunds and birth grants. They reduce only this bill.',
  ),
  patient: text('医療を受けた人の氏名', 'Patient'),
  knownNames: text('家族から選ぶ', 'Known names'),
  medicalKind: text('医療費の区分', 'What it was for'),

  shop: text('お店の名称', 'Shop'),
  markedOnly: text(
    'レシートで★などの印が付いた対象商品だけの合計（税込）です。',
    'Only the items that the receipt marks as qualifying (often ★), with tax.',
  ),
  medicines: text('医薬品の名称', 'Medicines'),

  donationKind: text('寄附先の種類', 'Kind of donation'),
  hometownGiftHint: text(
    '都道府県や市区町村への寄附',
    'To a prefecture or municipality (ふるさと納税)',
  ),
  otherGiftHint: text(
    '受領証に寄附金控除の対象と書かれた、そのほかの寄附',
    'Any other gift whose receipt says that it is deductible',
  ),
  publicInterestGiftHint: text(
    '「税額控除に係る証明書」の写しが付いているもの',
    'With a copy of its 税額控除に係る証明書',
  ),
  npoGiftHint: text('受領証に認定の番号があるもの', 'Its receipt gives a certification number'),
  politicalGiftHint: text(
    '「寄附金（税額）控除のための書類」があるもの',
    'With a 寄附金（税額）控除のための書類',
  ),
  recipient: text('寄附先の名称', 'Recipient'),
  recipientAddress: text('寄附先の所在地（任意）', 'Recipient’s address (optional)'),
  designation: text('住民税の控除', 'Resident tax credit'),
  designationHelp: text(
    'お住まいの自治体が指定した寄附先なら、住民税も安くなります。受領証や自治体のサイトで確認できます。',
    'A gift also lowers resident tax if the place where you live has designated the recipient. The receipt often says.',
  ),
  notDesignated: text('対象外・わからない', 'None, or not sure'),
  communityChestDesignated: text(
    '住所地の共同募金会・日赤支部',
    'Your prefecture’s community chest or Red Cross',
  ),
  prefectureDesignated: text('都道府県が条例で指定', 'Designated by your prefecture'),
  municipalityDesignated: text('市区町村が条例で指定', 'Designated by your municipality'),
  bothDesignated: text('都道府県と市区町村の両方が指定', 'Designated by both'),

  insurer: text('保険会社の名称', 'Insurer'),
  premiumHelp: text(
    '控除証明書の「申告額」（12月まで払った場合の金額）です。',
    'The certificate’s 申告額: what you will have paid by December.',
  ),
  scheme: text('制度', 'Scheme'),
  otherScheme: text('そのほか', 'Another'),
  schemeName: text('保険の名称', 'Name of the insurance'),
  schemeHelp: text(
    'その年に自分で納めた合計です。給与から引かれた分は含めません。',
    'The total that you paid yourself in the year. Leave out what was taken from your pay.',
  ),
};

import {text} from '@choba/core/text';

export const familyWords = {
  spouse: text('配偶者', 'Your spouse'),
  relative: text('養っている家族', 'Someone you support'),
  relation: text('続柄', 'Relation'),
  relationHelp: text(
    '配偶者の親や祖父母も、父・母・祖父・祖母から選びます',
    'Your spouse’s parents and grandparents count as your own',
  ),
  home: text('住まい', 'Where they live'),
  home_together: text('同居', 'With you'),
  home_apart: text('別居', 'Elsewhere'),
  home_abroad: text('海外', 'Abroad'),
  theirAddress: text('住所', 'Their address'),
  abroadGround: text('30歳から69歳の場合', 'If they are aged 30 to 69'),
  abroadGroundHelp: text(
    '親族関係と送金を示す書類を、別に税務署へ提出します',
    'You send the tax office proof of the relationship and of your remittances separately',
  ),
  ground_study: text('留学している', 'They are studying there'),
  ground_support: text('年に38万円以上を送金した', 'You sent them ¥380,000 or more in the year'),
  ground_none: text('どちらでもない', 'Neither'),
  hadIncome: text(
    'この方に{{year}}年の収入はありましたか？',
    'Did they have any income in {{year}}?',
  ),
  hadIncomeHelp: text(
    '遺族年金、障害年金、失業手当、育児休業給付は含めません',
    'Survivor’s and disability pensions, and unemployment and childcare benefits, do not count',
  ),
  payYen: text('給与の年収', 'Gross pay'),
  payYenHelp: text(
    'この方の源泉徴収票の「支払金額」の合計',
    'The total of 支払金額 on their withholding slips',
  ),
  pensionYen: text('公的年金の年額', 'Gross public pension'),
  pensionYenHelp: text('年金の源泉徴収票の「支払金額」', '支払金額 on their pension slip'),
  otherYen: text('その他の所得', 'Other income'),
  otherYenHelp: text(
    '経費を引いた後の金額。合計所得だけが分かるときも、ここに入れます',
    'After expenses. If you know only their total income (合計所得), put that here',
  ),
  claimedByOther: text('ほかの人の扶養に入っている', 'Someone else claims them'),
  claimedByOtherHelp: text(
    '配偶者の年末調整で申告した場合など。控除を受けられるのは1人だけです',
    'For example your spouse, at their year-end adjustment. Only one of you can',
  ),
  spouseClaimedHelp: text(
    '配偶者があなたについて配偶者特別控除を受ける場合も選びます',
    'Tick this too if they claim the special spouse deduction for you',
  ),
  memberRare: text('障害がある方・亡くなった方など', 'Disability, death and other cases'),
  disability: text('障害', 'Disability'),
  disabilityHelp: text(
    '特別障害者は、身体障害者手帳の1級・2級、精神の1級、療育手帳のAなどです',
    'Severe is grade 1 or 2 for a physical disability, grade 1 for a mental one, or class A for an intellectual one',
  ),
  disability_none: text('なし', 'None'),
  disability_general: text('障害者', 'Certified'),
  disability_special: text('特別障害者', 'Severe'),
  withFamily: text(
    '生計を共にするほかの親族と同居している',
    'They live with another relative on your household budget',
  ),
  diedOn: text('{{year}}年に亡くなった場合は、その日', 'Date of death, if in {{year}}'),
};

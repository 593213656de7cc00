import type {SlipBox} from '@choba/core/deductions/slipBoxes';
import {groupDigits} from '@choba/core/money';
import {slipSchema, type WithholdingSlip} from '@choba/core/records/slip';
import {type Cell, drawForm, type Form} from './drawForm';

const aSlip = (boxes: object) =>
  slipSchema.parse({
    id: 'slip',
    source: 'upload',
    yearEndAdjusted: true,
    payer: '株式会社みなと商事',
    payerAddress: '東京都港区芝浦9-8-7',
    ...boxes,
  });

/** Each adjusted one was worked by hand from its year's tables. */
export const SLIPS = {
  single: aSlip({
    taxYear: 2025,
    grossPayYen: 5_000_000,
    employmentIncomeYen: 3_560_000,
    deductionsTotalYen: 1_400_000,
    withheldTaxYen: 120_900,
    socialInsuranceYen: 720_000,
    basicDeductionYen: 680_000,
  }),
  family: aSlip({
    taxYear: 2025,
    payer: '北斗精機株式会社',
    grossPayYen: 6_847_500,
    employmentIncomeYen: 5_062_750,
    deductionsTotalYen: 3_538_846,
    withheldTaxYen: 26_600,
    spouseDeductionYen: 380_000,
    spouse: {incomeYen: 250_000},
    dependantCounts: {specific: 1, elderly: 1, elderlyAtHome: 1, under16: 2},
    socialInsuranceYen: 1_189_846,
    mutualAidYen: 144_000,
    lifeDeductionYen: 115_000,
    newGeneralYen: 96_000,
    careYen: 30_000,
    oldAnnuityYen: 120_000,
    earthquakeDeductionYen: 14_000,
    housingCreditYen: 50_000,
    nationalPensionYen: 52_530,
    basicDeductionYen: 630_000,
  }),
  changedJobs: aSlip({
    taxYear: 2024,
    grossPayYen: 4_000_000,
    employmentIncomeYen: 2_760_000,
    deductionsTotalYen: 1_060_000,
    withheldTaxYen: 56_100,
    socialInsuranceYen: 580_000,
    remarks:
      '源泉徴収時所得税減税控除済額 30,000円 控除外額 0円 前職 青葉印刷株式会社 支払金額 900,000円 源泉徴収税額 19,800円 社会保険料 130,000円',
    flatCutGivenYen: 30_000,
    formerJobs: [
      {
        payer: '青葉印刷株式会社',
        grossPayYen: 900_000,
        withheldTaxYen: 19_800,
        socialInsuranceYen: 130_000,
      },
    ],
  }),
  unadjusted: aSlip({
    taxYear: 2026,
    payer: '有限会社こまち食堂',
    yearEndAdjusted: false,
    grossPayYen: 864_300,
    withheldTaxYen: 26_473,
  }),
};

/** `ruled` spaces the headings out and parts thousands by gaps, as on the tax office's own blanks. */
type SlipStyle = {ruled?: boolean; font?: string};

type Column = [heading: string, box: SlipBox, inner?: SlipBox];
const LEFT = 5;

function drawBand(
  form: Form,
  slip: WithholdingSlip,
  ruled: boolean,
  left: number,
  top: number,
  columns: Column[],
) {
  const width = (143 - left) / columns.length;
  columns.forEach(([heading, box, inner], n) => {
    const [from, to] = [left + n * width, left + (n + 1) * width];
    form.row(from, top, 5, [
      width,
      ruled && heading.length < 7 ? [...heading].join('　') : heading,
      5.5,
    ]);
    form.row(from, top + 5, 9, [width, '']);
    form.write(to - 0.5, top + 6.2, '円', 4);
    if (inner) {
      form.write(from + 2, top + 6.2, '内', 4);
    }
    for (const [yen, down, points] of [
      [slip[box], 11.6, 9],
      [inner && slip[inner], 8, 7],
    ] as const) {
      const groups = yen ? groupDigits(yen).split(ruled ? ',' : ' ') : [];
      groups
        .reverse()
        .forEach((group, place) => form.write(to - 2.5 - 8 * place, top + down, group, points));
    }
  });
}

// prettier-ignore
function drawFamily(form: Form, slip: WithholdingSlip, amount: (width: number, yen?: number | null) => Cell) {
  const counts = slip.dependantCounts;
  const count = (width: number, people = 0): Cell => [width, String(people || ''), 9];
  form.row(LEFT, 49, 8, [20, '(源泉)控除対象|配偶者の有無等', 5], [22, '配偶者(特別)|控除の額', 5.5]);
  form.row(47, 49, 4, [56, '控除対象扶養親族等の数(配偶者を除く。)', 5]);
  form.row(47, 53, 4, [13, '特定', 5], [18, '老人', 5], [13, 'その他', 5], [12, slip.taxYear > 2024 ? '特親' : '', 5]);
  form.row(103, 49, 8, [11, '16歳未満|扶養親族|の数', 5]);
  form.row(114, 49, 4, [19, '障害者の数', 5]);
  form.row(114, 53, 4, [11, '特別', 5], [8, 'その他', 5]);
  form.row(133, 49, 8, [10, '非居住者|である|親族の数', 5]);
  form.row(
    LEFT, 57, 8, [7, slip.spouse ? '○' : '', 9], [13, ''], amount(22, slip.spouseDeductionYen),
    count(7, counts.specific), count(6), count(6, counts.elderlyAtHome), count(6, counts.elderly), count(6),
    count(7, counts.other), count(6), count(6, counts.specificRelative), count(6), count(11, counts.under16),
    count(5), count(6), count(8, counts.disability), count(10),
  );
}

// prettier-ignore
function drawDetails(form: Form, slip: WithholdingSlip, amount: (width: number, yen?: number | null) => Cell) {
  const label = (width: number, words: string): Cell => [width, words, 4.5];
  form.row(LEFT, 79, 18, [138, `<(摘要)|${slip.remarks.replace(' 前職', '|前職')}|`, 7]);
  form.row(
    LEFT, 97, 9, label(10.5, '生命保険|料の金額|の内訳'),
    label(9.5, '新生命|保険料|の金額'), amount(16, slip.newGeneralYen),
    label(9.5, '旧生命|保険料|の金額'), amount(16, slip.oldGeneralYen),
    label(9.5, '介護医療|保険料|の金額'), amount(16, slip.careYen),
    label(9.5, '新個人年金|保険料|の金額'), amount(16, slip.newAnnuityYen),
    label(9.5, '旧個人年金|保険料|の金額'), amount(16, slip.oldAnnuityYen),
  );
  const loan = (nth: number): Cell[] => [label(16, `居住開始年月日|(${nth}回目)`), [36, ''], label(20, `住宅借入金等|年末残高(${nth}回目)`), [22.5, '']];
  form.row(LEFT, 106, 14, label(10.5, '住宅借入|金等特別|控除の額|の内訳'));
  form.row(15.5, 106, 7, label(15, '住宅借入金等|特別控除適用数'), [18, slip.housingCreditYen ? '1' : '', 8], ...loan(1));
  form.row(15.5, 113, 7, label(15, '住宅借入金等|特別控除可能額'), amount(18, slip.housingCreditAvailableYen), ...loan(2));
  form.row(LEFT, 120, 13, label(12, '(源泉・特別)|控除対象|配偶者'), label(7, '氏名'), [30, slip.spouse ? '帳場 春子' : '', 8], label(10, '配偶者の|合計所得'), amount(17, slip.spouse?.incomeYen));
  form.row(81, 120, 6.5, label(14, '国民年金保険|料等の金額'), amount(17, slip.nationalPensionYen), label(14, '旧長期損害|保険料の金額'), amount(17, slip.oldLongTermYen));
  form.row(81, 126.5, 6.5, label(14, '基礎控除の額'), amount(17, slip.basicDeductionYen), label(14, '所得金額|調整控除額'), amount(17, slip.incomeAdjustmentYen));
  for (const n of [1, 2, 3, 4]) {
    const relative: Cell[] = [label(5, String(n)), label(10, '(フリガナ)|氏名'), [44, ''], label(10, '区分')];
    form.row(LEFT, 125 + 8 * n, 8, ...relative, ...relative);
  }
  form.row(LEFT, 165, 6, ...['未成年者', '外国人', '死亡退職', '災害者', '乙欄', '寡婦', 'ひとり親', '勤労学生'].map(mark => label(9, mark)), label(30, '中途就・退職'), label(36, '受給者生年月日'));
  form.row(LEFT, 171, 7, [72, ''], [30, ''], [12, '昭和', 8], [8, '61', 8], [8, '4', 8], [8, '12', 8]);
  form.row(LEFT, 178, 18, [6, '支|払|者']);
  form.row(11, 178, 10, [20, '住所(居所)|又は所在地'], [112, `<${slip.payerAddress}`, 8]);
  form.row(11, 188, 8, [20, '氏名又は名称'], [112, `<${slip.payer}`, 8]);
  form.write(140, 193, '(電話) 03-5550-0199', 6);
}

/** 給与所得の源泉徴収票 on A5, with the boxes of its year. */
export function drawSlip(
  slip: WithholdingSlip,
  {ruled = false, font}: SlipStyle = {},
): Promise<Buffer> {
  const amount = (width: number, yen?: number | null): Cell => [
    width,
    yen ? `>${groupDigits(yen)}` : '',
    8,
  ];
  const insurance: Column[] = [
    ['特定親族特別控除の額', 'specificRelativeDeductionYen'],
    ['社会保険料等の金額', 'socialInsuranceYen', 'mutualAidYen'],
    ['生命保険料の控除額', 'lifeDeductionYen'],
    ['地震保険料の控除額', 'earthquakeDeductionYen'],
    ['住宅借入金等特別控除の額', 'housingCreditYen'],
  ];
  const draw = (form: Form) => {
    form.write(52, 10, `令和 ${slip.taxYear - 2018} 年分`, 9);
    form.write(108, 10, '給与所得の源泉徴収票', 12);
    form.row(
      LEFT,
      15,
      20,
      [10, '支払|を受け|る者'],
      [8, '住所|又は|居所'],
      [62, '<東京都杉並区高円寺北9-1-2', 8],
      [8, '氏名'],
      [50, '帳場 太郎', 9],
    );
    form.row(LEFT, 35, 5, [22, '種別']);
    form.row(LEFT, 40, 9, [22, '給与・賞与', 8]);
    drawBand(form, slip, ruled, 27, 35, [
      ['支払金額', 'grossPayYen', 'unpaidPayYen'],
      ['給与所得控除後の金額|(調整控除後)', 'employmentIncomeYen'],
      ['所得控除の額の合計額', 'deductionsTotalYen'],
      ['源泉徴収税額', 'withheldTaxYen', 'unpaidTaxYen'],
    ]);
    drawFamily(form, slip, amount);
    drawBand(form, slip, ruled, LEFT, 65, insurance.slice(slip.taxYear > 2024 ? 0 : 1));
    drawDetails(form, slip, amount);
  };
  return drawForm([148, 210], draw, font);
}

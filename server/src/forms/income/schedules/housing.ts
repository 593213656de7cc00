import {yearOf} from '@choba/core/dates';
import {FORM_NAMES} from '@choba/core/filing/formVersions';
import {needsHousingSheet} from '@choba/core/filing/attachments';
import type {HousingLoanDetails} from '@choba/core/return/inputs/amounts';
import type {HousingCredit} from '@choba/core/tax/income/credits/housingLoan';
import type {HomeGrade} from '@choba/core/tax/income/facts';
import {type Elements, eraDate, ref} from '../../etax/elements';
import type {Form} from '../../form';
import {printedYen} from '../../pdf/cells';
import {eraDateWords} from '../../pdf/wording';
import type {FormSource, ReturnSource} from '../../source';
import {drawSchedule, note, sectionTitle, working} from './frame';

/** 住宅借入金等特別控除額の計算明細書, as it is filled in from the second year on. */
type Worksheet = NonNullable<HousingCredit['worksheet']> & {
  source: FormSource;
  loan: HousingLoanDetails;
  creditYen: number;
};

/** Which formula of the form's second page applies, by when and how the home was got. */
type Formula =
  'onePercent2022' | 'onePercentTaxed' | 'onePercent' | 'used' | 'fullCeiling' | 'from2024';

type Tags = readonly [row: string, amount: string];

const FORMULA_TAGS: Record<HomeGrade, {group: string} & Partial<Record<Formula, Tags>>> = {
  other: {
    group: 'HAQ00000',
    onePercent2022: ['HAQ00330', 'HAQ00340'],
    from2024: ['HAQ00343', 'HAQ00346'],
    fullCeiling: ['HAQ00350', 'HAQ00360'],
    used: ['HAQ00370', 'HAQ00380'],
    onePercentTaxed: ['HAQ00290', 'HAQ00300'],
    onePercent: ['HAQ00310', 'HAQ00320'],
  },
  certified: {
    group: 'HAS00000',
    onePercent2022: ['HAS00120', 'HAS00130'],
    from2024: ['HAS00133', 'HAS00136'],
    fullCeiling: ['HAS00140', 'HAS00150'],
    used: ['HAS00160', 'HAS00170'],
    onePercentTaxed: ['HAS00080', 'HAS00090'],
    onePercent: ['HAS00100', 'HAS00110'],
  },
  zeh: {
    group: 'HAS10000',
    from2024: ['HAS10003', 'HAS10006'],
    fullCeiling: ['HAS10010', 'HAS10020'],
    used: ['HAS10030', 'HAS10040'],
  },
  energySaving: {
    group: 'HAS20000',
    from2024: ['HAS20003', 'HAS20006'],
    fullCeiling: ['HAS20010', 'HAS20020'],
    used: ['HAS20030', 'HAS20040'],
  },
};

function formulaOf({loan, ratePerMille}: Worksheet): Formula {
  const movedInYear = yearOf(loan.movedInDate);
  if (ratePerMille === 10) {
    const before2022 = loan.purchase === 'plain' ? 'onePercent' : 'onePercentTaxed';
    return movedInYear === 2022 ? 'onePercent2022' : before2022;
  }
  if (loan.condition === 'used') {
    return 'used';
  }
  return movedInYear < 2024 || (loan.youngHousehold && loan.grade !== 'other')
    ? 'fullCeiling'
    : 'from2024';
}

function formulaElements(sheet: Worksheet): Elements {
  const formula = formulaOf(sheet);
  // The two energy grades date from 2022, so a 1% credit counts them as any other home.
  const tags = [FORMULA_TAGS[sheet.loan.grade], FORMULA_TAGS.other].find(each => each[formula])!;
  const [row, amount] = tags[formula]!;
  return {[tags.group]: {[row]: {[amount]: sheet.creditYen}}};
}

function worksheetOf(sheet: Worksheet): Form {
  const {source, loan} = sheet;
  return {
    code: 'KOB130',
    content: {
      'KOB130-1': {
        '@page': 1,
        HAA00000: ref('NENBUN'),
        HAB00000: {
          HAB00010: {
            HAB00020: ref('NOZEISHA_ZIP'),
            HAB00030: ref('NOZEISHA_ADR'),
            HAB00040: ref('NOZEISHA_TEL'),
          },
          HAB00050: ref('NOZEISHA_NM_KN'),
          HAB00060: ref('NOZEISHA_NM'),
        },
        HAD00000: {HAD00010: {HAD00020: eraDate(loan.movedInDate)}},
        HAF00000: {HAF00110: {HAF00120: loan.costYen}},
        HAG00000: {
          HAG00150: {
            HAG00160: loan.balanceYen,
            HAG00170: loan.debtPercent,
            HAG00180: sheet.ownDebtYen,
            HAG00190: sheet.withinCostYen,
            HAG00200: loan.livingPercent,
            HAG00210: sheet.baseYen,
          },
          HAG00355: sheet.baseYen,
        },
        HAM00000: {HAM00020: sheet.creditYen},
      },
      'KOB130-2': {
        '@page': 2,
        HAN00000: ref('NENBUN'),
        HAO00000: ref('NOZEISHA_NM'),
        HAP00000: {HAP00010: sheet.baseYen},
        ...formulaElements(sheet),
      },
    },
    draw: pdf =>
      drawSchedule(pdf, source, `（特定増改築等）${FORM_NAMES.KOB130.ja}`, [
        sectionTitle('２　新築又は購入した家屋等に係る事項'),
        working([['居住開始年月日', 'ア', eraDateWords(loan.movedInDate)]]),
        sectionTitle('４　家屋や土地等の取得対価の額'),
        working([['あなたの持分に係る取得対価の額等（Ⓒ合計）', 4, loan.costYen]]),
        sectionTitle(
          '７　居住用部分の家屋又は土地等に係る住宅借入金等の年末残高（Ⓖ住宅及び土地等）',
        ),
        working([
          ['新築、購入及び増改築等に係る住宅借入金等の年末残高', 5, loan.balanceYen],
          ['連帯債務に係るあなたの負担割合', 6, `${loan.debtPercent}％`],
          ['住宅借入金等の年末残高（⑤×⑥）', 7, sheet.ownDebtYen],
          ['④と⑦のいずれか少ない方の金額', 8, sheet.withinCostYen],
          ['居住用割合', 9, `${loan.livingPercent}％`],
          ['居住用部分に係る住宅借入金等の年末残高（⑧×⑨）', 10, sheet.baseYen],
          ['住宅借入金等の年末残高の合計額', 11, sheet.baseYen],
        ]),
        sectionTitle('９　（特定増改築等）住宅借入金等特別控除額'),
        working([
          [
            `⑪×${sheet.ratePerMille / 10}％（100円未満の端数切捨て、最高${printedYen(sheet.ceilingYen)}円）`,
            20,
            sheet.creditYen,
          ],
        ]),
        note('2年目以後の申告で記入する欄だけを載せています。'),
      ]),
  };
}

export function housingForms(source: ReturnSource): Form[] {
  const {worksheet, amountYen: creditYen} = source.worked.computed.tax.housingCredit;
  const loan = source.worked.record.housingLoan;
  return needsHousingSheet(source.worked) && worksheet && loan
    ? [worksheetOf({...worksheet, source, loan, creditYen})]
    : [];
}

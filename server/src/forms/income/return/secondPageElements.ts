import {etaxText} from '@choba/core/filing/characters';
import type {PremiumKind} from '@choba/core/records/deductionItem';
import type {TaxYear} from '@choba/core/taxYears';
import {
  code,
  type Elements,
  eraDate,
  monthDay,
  personalNumber,
  ref,
  ticked,
} from '../../etax/elements';
import type {Sum} from '../../etax/sums';
import {FURTHER_SHEETS} from '../../form';
import type {RelativeRow, WorkerRow} from './fillFamily';
import type {SecondPage} from './fillSecondPage';
import {hasLine} from './lines';

export const SECOND_PAGE_SUMS: readonly Sum[] = [
  {total: 'ABD00070', of: ['ABD00060']},
  {total: 'ABD00070', of: ['ABB00710']},
  {total: 'ABH00140', of: ['ABB00450', 'ABB00460']},
];

const WIDOW_CAUSES = {died: 1, divorced: 2, missing: 3};
export const COLLECTION_CODES = {payroll: 1, self: 2};

function payers({payers: {rows, furtherYen, totalYen}}: SecondPage): Elements {
  return {
    ABD00010: rows.map(row => ({
      ABD00020: row.kind,
      ABD00025: etaxText(row.category, 10),
      ABD00030: etaxText(row.address, 100),
      ABD00040: row.payer,
      ABD00050: row.grossYen,
      ABD00060: row.withheldYen,
    })),
    ABD00062: furtherYen > 0 && {ABD00064: FURTHER_SHEETS, ABD00066: furtherYen},
    ABD00070: totalYen,
  };
}

function worker(row: WorkerRow): Elements {
  return {
    ABE00020: row.name,
    ABE00025: personalNumber(row.myNumber),
    ABE00030: eraDate(row.birthDate),
    ABE00040: etaxText(row.relation, 5),
    ABE00060: etaxText(row.work, 40),
    ABE00070: row.deductedYen,
  };
}

function premiums(page: SecondPage): Elements {
  const paid = (kind: PremiumKind, all: string, offSlip: string) => ({
    [all]: page.premiums?.[kind].paidYen,
    [offSlip]: page.premiums?.[kind].offSlipYen,
  });
  return {
    ABH00110: {
      ABH00120: page.schemes?.map(row => ({
        ABH00130: etaxText(row.name, 10),
        ABH00140: row.paidYen,
        ABH00580: row.offSlipYen,
      })),
    },
    ABH00210: {
      ...paid('newGeneral', 'ABH00215', 'ABH00217'),
      ...paid('oldGeneral', 'ABH00220', 'ABH00222'),
      ...paid('newAnnuity', 'ABH00225', 'ABH00227'),
      ...paid('oldAnnuity', 'ABH00230', 'ABH00232'),
      ...paid('care', 'ABH00235', 'ABH00237'),
    },
    ABH00240: {
      ...paid('earthquake', 'ABH00250', 'ABH00255'),
      ...paid('oldLongTerm', 'ABH00260', 'ABH00265'),
    },
  };
}

function deductions(page: SecondPage): Elements {
  const {casualty, gifts, widowCause, student, disability} = page;
  return {
    ABH00010: casualty && {
      ABH00020: etaxText(casualty.cause, 15),
      ABH00030: eraDate(casualty.date),
      ABH00040: etaxText(casualty.property, 30),
      ABH00050: casualty.lossYen,
      ABH00060: casualty.reimbursedYen,
      ABH00070: casualty.disasterSpendingYen,
    },
    ...premiums(page),
    ABH00270: {ABH00290: gifts?.to, ABH00300: gifts?.amountYen},
    ABH00320: {
      ABH00340: widowCause && {ABH00350: ticked(true), ABH00360: code(WIDOW_CAUSES[widowCause])},
      ABH00365: ticked(page.singleParent),
      ABH00370: student && {ABH00380: ticked(true), ABH00600: ticked(student.certificate)},
      ABH00610: ticked(disability === 'general'),
      ABH00620: ticked(disability === 'special'),
    },
  };
}

function spouse(row: RelativeRow, taxYear: TaxYear): Elements {
  return {
    ABY00020: row.name,
    ABY00030: personalNumber(row.myNumber),
    ABY00040: eraDate(row.birthDate),
    ABY00050: {
      ABY00060: ticked(row.disability === 'general'),
      ABY00070: ticked(row.disability === 'special'),
    },
    ABY00080: {ABY00090: ticked(row.abroad > 0), ABY00100: ticked(row.abroadAdjusted)},
    ABY00110: {ABY00120: ticked(row.residentTaxOnly), ABY00130: ticked(row.livesApart)},
    ...(hasLine(taxYear, 'flatCut') ? {ABY00135: row.other} : {ABY00133: code(row.other)}),
  };
}

function relative(row: RelativeRow, taxYear: TaxYear): Elements {
  return {
    ABY00160: row.name,
    ABY00170: personalNumber(row.myNumber),
    ABY00180: row.relation,
    ABY00190: eraDate(row.birthDate),
    ABY00200: {
      ABY00210: ticked(row.disability === 'general'),
      ABY00220: ticked(row.disability === 'special'),
    },
    ABY00230: {ABY00235: row.abroad, ABY00250: ticked(row.abroadAdjusted)},
    ABY00253: row.specificDeduction,
    ABY00260: {ABY00270: ticked(row.residentTaxOnly), ABY00280: ticked(row.livesApart)},
    ...(hasLine(taxYear, 'flatCut') ? {ABY00285: row.other} : {ABY00283: code(row.other)}),
  };
}

function localTaxes({residentTax, apart, openedOrClosed: change}: SecondPage): Elements {
  return {
    ABI00010: residentTax?.collection && code(COLLECTION_CODES[residentTax.collection]),
    ABI00020: {ABI00030: apart?.name, ABI00040: apart?.address},
    ABI00045: ticked(apart?.abroad),
    ABI00080: residentTax && {
      ABI00104: residentTax.dividendTaxYen,
      ABI00230: {ABI00240: residentTax.hometownYen, ABI00250: residentTax.communityChestYen},
      ABI00260: {ABI00270: residentTax.prefectureYen, ABI00280: residentTax.municipalityYen},
    },
    ABI00110: change && {ABI00190: {ABI00200: code(change.code), ABI00210: monthDay(change.date)}},
  };
}

export function secondPageElements(taxYear: TaxYear, page: SecondPage): Elements {
  const {occasional} = page;
  return {
    ABC00000: {
      ABC00010: ref('NENBUN'),
      ABC00015: ref('SHINKOKU_KBN'),
      ABC00020: {
        ABC00040: ref('NOZEISHA_ADR'),
        ABC00050: ref('NOZEISHA_YAGO'),
        ABC00060: ref('NOZEISHA_NM_KN'),
        ABC00070: ref('NOZEISHA_NM'),
      },
    },
    ABD00000: payers(page),
    ABX00000: occasional && {
      ABX00250: '一時',
      ABX00260: occasional.revenueYen,
      ABX00270: {ABX00290: occasional.expensesYen},
      ABX00300: {ABX00310: occasional.gainYen},
    },
    ABE00000: {ABE00010: page.workers.map(worker)},
    ABF00000: page.provisions,
    ABH00000: deductions(page),
    ABY00000: {
      ABY00010: page.spouse && spouse(page.spouse, taxYear),
      ABY00150: page.relatives.map(row => relative(row, taxYear)),
    },
    ABI00000: localTaxes(page),
  };
}

import {chunk, groupBy, sortBy} from '@choba/core/lists';
import {clamp, sumBy} from '@choba/core/money';
import type {DeductionItem, MedicalKind} from '@choba/core/records/deductionItem';
import {medicalItems} from '@choba/core/return/facts/paymentFacts';
import type {MedicalDeduction} from '@choba/core/tax/income/deductions/medical';
import {searchKey} from '@choba/core/text';
import {evenZero, ref, ticked} from '../../etax/elements';
import {type Form, FURTHER_SHEETS} from '../../form';
import {amount, entry, tickBox} from '../../pdf/cells';
import {across, boxed, type Column, down, table} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import type {FormSource, ReturnSource} from '../../source';
import {type Cost, COST_WIDTH, costOf, costRow, FURTHER_ROWS} from './costs';
import {drawSchedule, heading, note, sectionTitle, working} from './frame';

/** One person's bills at one provider. */
type BillRow = Cost & {patient: string; payee: string; kinds: Set<MedicalKind>};

type MedicalSchedule = {
  source: FormSource;
  notice: Cost & {listedYen: number};
  rows: BillRow[];
  further: Cost;
  itemised: Cost;
  totalIncomeYen: number;
  deduction: MedicalDeduction;
};

const ROWS = 16;
const TITLE = '医療費控除の明細書【内訳書】';
const REIMBURSED = 'のうち生命保険や\n社会保険（高額療養費など）\nなどで補填される金額';

function kindTicks({kinds}: BillRow): Part {
  const tick = (kind: MedicalKind, name: string) => tickBox(kinds.has(kind), name, 6);
  return boxed(
    across(
      [4, down(tick('treatment', '診療・治療'), tick('medicine', '医薬品購入'))],
      [6, down(tick('careService', '介護保険サービス'), tick('other', 'その他の医療費'))],
    ),
  );
}

const COLUMNS: Column<BillRow>[] = [
  [95, heading('(1) 医療を受けた方の\n氏名'), row => entry(row.patient)],
  [150, heading('(2) 病院・薬局などの\n支払先の名称'), row => entry(row.payee)],
  [110, heading('(3) 医療費の区分'), kindTicks],
  [COST_WIDTH, heading('(4) 支払った\n医療費の額'), row => amount(row.amountYen)],
  [COST_WIDTH, heading(`(5) (4)${REIMBURSED}`), row => amount(row.reimbursedYen)],
];

const NOTICE_COLUMNS: Column<MedicalSchedule['notice']>[] = [
  [
    1,
    heading('(1) 医療費通知に記載された\n医療費の額（自己負担額）'),
    notice => amount(notice.listedYen),
  ],
  [
    1,
    heading('(2) (1)のうちその年中に\n実際に支払った医療費の額 ㋐'),
    notice => amount(notice.amountYen),
  ],
  [1, heading(`(3) (2)${REIMBURSED} ㋑`), notice => amount(notice.reimbursedYen)],
];

function firstSheet(schedule: MedicalSchedule): Form {
  const {source, notice, rows, further, itemised, totalIncomeYen, deduction} = schedule;
  return {
    code: 'KOB560',
    sums: [
      {total: 'DHC00120', of: ['DHC00080', 'DHC00180']},
      {total: 'DHC00130', of: ['DHC00090', 'DHC00210']},
      {total: 'DHC00280', of: ['DHE00020', 'DHC00120']},
      {total: 'DHC00290', of: ['DHE00030', 'DHC00130']},
      {total: 'DHD00030', of: ['DHD00010'], less: ['DHD00020']},
      {
        total: 'DHD00070',
        of: ['DHD00030'],
        less: ['DHD00060'],
        rounded: yen => clamp(yen, 0, 2_000_000),
      },
    ],
    content: {
      DHA00000: ref('NENBUN'),
      DHB00000: {DHB00015: ref('NOZEISHA_ADR'), DHB00020: ref('NOZEISHA_NM')},
      DHE00000: {
        DHE00010: notice.listedYen,
        DHE00020: notice.amountYen,
        DHE00030: notice.reimbursedYen,
      },
      DHC00000: {
        DHC00010: rows.map(({kinds, ...row}) => ({
          DHC00020: row.patient,
          DHC00050: row.payee,
          DHC00220: {
            DHC00230: ticked(kinds.has('treatment')),
            DHC00240: ticked(kinds.has('medicine')),
            DHC00250: ticked(kinds.has('careService')),
            DHC00260: ticked(kinds.has('other')),
          },
          DHC00060: {DHC00080: row.amountYen},
          DHC00090: row.reimbursedYen,
        })),
        DHC00140: further.amountYen > 0 && {
          DHC00150: {DHC00160: {DHC00170: FURTHER_SHEETS, DHC00180: further.amountYen}},
          DHC00190: further.reimbursedYen > 0 && {
            DHC00200: FURTHER_SHEETS,
            DHC00210: further.reimbursedYen,
          },
        },
        DHC00100: {DHC00110: {DHC00120: itemised.amountYen}, DHC00130: itemised.reimbursedYen},
        DHC00270: {DHC00280: deduction.paidYen, DHC00290: deduction.reimbursedYen},
      },
      DHD00000: {
        DHD00010: deduction.paidYen,
        DHD00020: deduction.reimbursedYen,
        DHD00030: deduction.netYen,
        DHD00040: evenZero(totalIncomeYen),
        DHD00050: evenZero(deduction.incomeShareYen ?? 0),
        DHD00060: evenZero(deduction.thresholdYen),
        DHD00070: deduction.amountYen,
      },
    },
    draw: pdf =>
      drawSchedule(pdf, source, TITLE, [
        sectionTitle('１　医療費通知に記載された事項'),
        [46, table(NOTICE_COLUMNS, [notice], 1, 1.4)],
        sectionTitle('２　医療費（上記１以外）の明細'),
        [362, table(COLUMNS, rows, ROWS, 1.4)],
        costRow('２の次葉合計', further),
        costRow('２の合計（㋒、㋓）', itemised),
        costRow('医療費の合計　Ａ（㋐＋㋒）、Ｂ（㋑＋㋓）', costOf([notice, itemised])),
        sectionTitle('３　控除額の計算'),
        working(
          [
            ['支払った医療費（合計）', 'A', deduction.paidYen],
            ['保険金などで補填される金額', 'B', deduction.reimbursedYen],
            ['差引金額（Ａ－Ｂ）', 'C', deduction.netYen],
            ['所得金額の合計額', 'D', totalIncomeYen],
            ['Ｄ×0.05', 'E', deduction.incomeShareYen ?? 0],
            ['Ｅと10万円のいずれか少ない方の金額', 'F', deduction.thresholdYen],
            ['医療費控除額（Ｃ－Ｆ）（最高200万円）', 'G', deduction.amountYen],
          ],
          19,
        ),
        note('医療費の領収書と医療費通知は、自宅で5年間保存してください。'),
      ]),
  };
}

function furtherSheet(source: FormSource, rows: BillRow[]): Form {
  const subtotal = costOf(rows);
  return {
    code: 'KOB565',
    content: {
      KLA00000: ref('NENBUN'),
      KLD00000: ref('NOZEISHA_ADR'),
      KLB00000: ref('NOZEISHA_NM'),
      KLC00000: {
        KLC00010: rows.map(({kinds, ...row}) => ({
          KLC00020: row.patient,
          KLC00030: row.payee,
          KLC00040: {
            KLC00050: ticked(kinds.has('treatment')),
            KLC00060: ticked(kinds.has('medicine')),
            KLC00070: ticked(kinds.has('careService')),
            KLC00080: ticked(kinds.has('other')),
          },
          KLC00090: row.amountYen,
          KLC00100: row.reimbursedYen,
        })),
        KLC00110: {KLC00120: subtotal.amountYen, KLC00130: subtotal.reimbursedYen},
      },
    },
    draw: pdf =>
      drawSchedule(pdf, source, `${TITLE}（次葉）`, [
        sectionTitle('２　医療費（上記１以外）の明細（つづき）'),
        [640, table(COLUMNS, rows, FURTHER_ROWS, 1.2)],
        costRow('小計', subtotal),
      ]),
  };
}

function billRows(bills: readonly DeductionItem[], filerName: string): BillRow[] {
  const patientOf = (bill: DeductionItem) => bill.patient || filerName;
  const groups = groupBy(bills, bill => `${searchKey(patientOf(bill))} ${searchKey(bill.payee)}`);
  return sortBy(groups, ([key]) => key).map(([, same]) => ({
    ...costOf(same),
    patient: patientOf(same[0]!),
    payee: same[0]!.payee,
    kinds: new Set(same.map(bill => bill.medicalKind ?? 'treatment')),
  }));
}

/** 医療費控除の明細書 and its further sheets. */
export function medicalForms(source: ReturnSource): Form[] {
  const {items, answers, computed} = source.worked;
  const deduction = computed.deductions.medical;
  if (deduction.claim !== 'medical' || deduction.amountYen === 0) {
    return [];
  }
  // An original is the insurer's paper or its signed file. Lines from any other file are itemised.
  const isOnOriginal = ({notice, importKey, documentId}: DeductionItem) =>
    notice !== null && (importKey === null || source.attachedIds.has(documentId));
  const bills = groupBy(medicalItems(items, answers), isOnOriginal);
  const lines = bills.get(true) ?? [];
  const rows = billRows(bills.get(false) ?? [], source.taxpayer.name);
  return [
    firstSheet({
      source,
      notice: {...costOf(lines), listedYen: sumBy(lines, line => line.notice?.listedYen ?? 0)},
      rows: rows.slice(0, ROWS),
      further: costOf(rows.slice(ROWS)),
      itemised: costOf(rows),
      totalIncomeYen: computed.incomes.total.amountYen,
      deduction,
    }),
    ...chunk(rows.slice(ROWS), FURTHER_ROWS).map(more => furtherSheet(source, more)),
  ];
}

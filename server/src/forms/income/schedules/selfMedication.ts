import {etaxText} from '@choba/core/filing/characters';
import {FORM_NAMES} from '@choba/core/filing/formVersions';
import {chunk, groupBy, sortBy} from '@choba/core/lists';
import type {DeductionItem} from '@choba/core/records/deductionItem';
import type {HealthCheck} from '@choba/core/return/inputs/amounts';
import type {BillsDeduction} from '@choba/core/tax/income/deductions/medical';
import {searchKey} from '@choba/core/text';
import {ref, ticked} from '../../etax/elements';
import {type Form, FURTHER_SHEETS} from '../../form';
import {amount, entry, tickBox} from '../../pdf/cells';
import {across, boxed, type Column, table} from '../../pdf/layout';
import type {FormSource, ReturnSource} from '../../source';
import {type Cost, COST_WIDTH, costOf, costRow, FURTHER_ROWS} from './costs';
import {drawSchedule, heading, note, sectionTitle, working} from './frame';

type PurchaseRow = Cost & {payee: string; medicines: string};

type SelfMedicationSchedule = {
  source: FormSource;
  healthCheck: HealthCheck | null;
  rows: PurchaseRow[];
  further: Cost;
  deduction: BillsDeduction;
};

const ROWS = 18;

const HEALTH_CHECKS = [
  ['checkup', 'KMC00020', '健康診査'],
  ['vaccination', 'KMC00030', '予防接種'],
  ['workplace', 'KMC00040', '定期健康診断'],
  ['metabolic', 'KMC00050', '特定健康診査'],
  ['cancer', 'KMC00060', 'がん検診'],
] as const;

const COLUMNS: Column<PurchaseRow>[] = [
  [140, heading('(1) 薬局などの支払先の名称'), row => entry(row.payee)],
  [215, heading('(2) 医薬品の名称'), row => entry(row.medicines)],
  [COST_WIDTH, heading('(3) 支払った金額'), row => amount(row.amountYen)],
  [
    COST_WIDTH,
    heading('(4) (3)のうち生命保険や\n社会保険などで\n補填される金額'),
    row => amount(row.reimbursedYen),
  ],
];

function firstSheet({source, healthCheck, rows, further, deduction}: SelfMedicationSchedule): Form {
  return {
    code: 'KOB570',
    sums: [
      {total: 'KMD00110', of: ['KMD00040', 'KMD00100']},
      {total: 'KMD00160', of: ['KMD00050', 'KMD00150']},
      {total: 'KME00030', of: ['KME00010'], less: ['KME00020']},
    ],
    content: {
      KMA00000: ref('NENBUN'),
      KMF00000: ref('NOZEISHA_ADR'),
      KMB00000: ref('NOZEISHA_NM'),
      KMC00000: {
        KMC00010: Object.fromEntries(
          HEALTH_CHECKS.map(([kind, tag]) => [tag, ticked(kind === healthCheck?.kind)]),
        ),
        KMC00100: healthCheck?.issuer,
      },
      KMD00000: {
        KMD00010: rows.map(row => ({
          KMD00020: row.payee,
          KMD00030: etaxText(row.medicines, 100),
          KMD00040: row.amountYen,
          KMD00050: row.reimbursedYen,
        })),
        KMD00060: {
          KMD00070: {
            KMD00080: further.amountYen > 0 && {
              KMD00090: FURTHER_SHEETS,
              KMD00100: further.amountYen,
            },
            KMD00110: deduction.paidYen,
          },
          KMD00120: {
            KMD00130: further.reimbursedYen > 0 && {
              KMD00140: FURTHER_SHEETS,
              KMD00150: further.reimbursedYen,
            },
            KMD00160: deduction.reimbursedYen,
          },
        },
      },
      KME00000: {
        KME00010: deduction.paidYen,
        KME00020: deduction.reimbursedYen,
        KME00030: deduction.netYen,
        KME00040: deduction.amountYen,
      },
    },
    draw(pdf) {
      const ticks = HEALTH_CHECKS.map(([kind, , name]) =>
        tickBox(kind === healthCheck?.kind, name, 8),
      );
      drawSchedule(pdf, source, FORM_NAMES.KOB570.ja, [
        sectionTitle('１　申告する方の健康の保持増進及び疾病の予防への取組'),
        [22, across([90, heading('(1) 取組内容')], [425, boxed(across(...ticks))])],
        [22, across([90, heading('(2) 発行者名')], [425, entry(healthCheck?.issuer)])],
        sectionTitle('２　特定一般用医薬品等購入費の明細'),
        [420, table(COLUMNS, rows, ROWS, 1.3)],
        costRow(FURTHER_SHEETS, further),
        costRow('合計（Ａ、Ｂ）', costOf([...rows, further])),
        sectionTitle('３　控除額の計算'),
        working([
          ['支払った金額（合計）', 'A', deduction.paidYen],
          ['保険金などで補填される金額', 'B', deduction.reimbursedYen],
          ['差引金額（Ａ－Ｂ）', 'C', deduction.netYen],
          ['医療費控除額（Ｃ－12,000円）（最高8万8千円）', 'D', deduction.amountYen],
        ]),
        note('医薬品の領収書と、取組を行ったことが分かる書類は、自宅で5年間保存してください。'),
      ]);
    },
  };
}

function furtherSheet(source: FormSource, rows: PurchaseRow[]): Form {
  const subtotal = costOf(rows);
  return {
    code: 'KOB575',
    content: {
      KNA00000: ref('NENBUN'),
      KND00000: ref('NOZEISHA_ADR'),
      KNB00000: ref('NOZEISHA_NM'),
      KNC00000: {
        KNC00010: rows.map(row => ({
          KNC00020: row.payee,
          KNC00030: etaxText(row.medicines, 100),
          KNC00040: row.amountYen,
          KNC00050: row.reimbursedYen,
        })),
        KNC00060: {KNC00070: subtotal.amountYen, KNC00080: subtotal.reimbursedYen},
      },
    },
    draw: pdf =>
      drawSchedule(pdf, source, FORM_NAMES.KOB575.ja, [
        sectionTitle('２　特定一般用医薬品等購入費の明細（つづき）'),
        [640, table(COLUMNS, rows, FURTHER_ROWS, 1.2)],
        costRow('小計', subtotal),
      ]),
  };
}

/** Only the same medicines from the same shop share a row, so that no name is cut off. */
function purchaseRows(purchases: readonly DeductionItem[]): PurchaseRow[] {
  const groups = groupBy(
    purchases,
    item => `${searchKey(item.payee)} ${searchKey(item.medicines)}`,
  );
  return sortBy(groups, ([key]) => key).map(([, same]) => ({
    ...costOf(same),
    payee: same[0]!.payee,
    medicines: same[0]!.medicines,
  }));
}

/** セルフメディケーション税制の明細書 and its further sheets. */
export function selfMedicationForms(source: ReturnSource): Form[] {
  const {items, computed} = source.worked;
  const deduction = computed.deductions.medical;
  if (deduction.claim !== 'selfMedication' || deduction.amountYen === 0) {
    return [];
  }
  const rows = purchaseRows(items.filter(item => item.kind === 'selfMedication'));
  const further = rows.slice(ROWS);
  return [
    firstSheet({
      source,
      healthCheck: source.worked.particulars.healthCheck,
      rows: rows.slice(0, ROWS),
      further: costOf(further),
      deduction,
    }),
    ...chunk(further, FURTHER_ROWS).map(more => furtherSheet(source, more)),
  ];
}

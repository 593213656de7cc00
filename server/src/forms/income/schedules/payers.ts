import {etaxText} from '@choba/core/filing/characters';
import {FORM_NAMES} from '@choba/core/filing/formVersions';
import {chunk, groupBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {WorkedReturn} from '@choba/core/return/worked';
import type {IncomeKind} from '@choba/core/tax/income/withholding';
import {ref} from '../../etax/elements';
import type {Form} from '../../form';
import {amount, entry} from '../../pdf/cells';
import {type Column, gap, table} from '../../pdf/layout';
import type {FormSource, ReturnSource} from '../../source';
import {drawSchedule, heading} from './frame';

export type PayerRow = {
  kind: string;
  category: string;
  payer: string;
  address: string;
  grossYen: number;
  withheldYen: number;
};

export const PAYERS_ON_RETURN = 4;
const ROWS = 20;

const KIND_NAMES: Record<IncomeKind, string> = {
  business: '営業等',
  rental: '不動産',
  dividends: '配当',
  pay: '給与',
  pensions: '雑（年金）',
  sideWork: '雑（業務）',
  otherMisc: '雑（その他）',
  occasional: '一時',
};

const COLUMNS: Column<PayerRow>[] = [
  [55, heading('所得の種類'), row => entry(row.kind)],
  [55, heading('種目'), row => entry(row.category)],
  [125, heading('給与などの支払者の\n氏名・名称'), row => entry(row.payer)],
  [140, heading('所得の生ずる場所又は支払者の\n住所・所在地・法人番号'), row => entry(row.address)],
  [72, heading('収入金額（円）'), row => amount(row.grossYen)],
  [68, heading('源泉徴収税額（円）'), row => amount(row.withheldYen)],
];

/** 所得の内訳書 */
function payersSheet(source: FormSource, rows: PayerRow[]): Form {
  return {
    code: 'KOB060',
    content: {
      BFA00000: {BFA00010: ref('NOZEISHA_ADR'), BFA00020: ref('NOZEISHA_NM')},
      BFB00000: ref('NENBUN'),
      BFC00000: rows.map(row => ({
        BFC00010: row.kind,
        BFC00020: etaxText(row.category, 10),
        BFC00030: {BFC00050: row.payer, BFC00055: etaxText(row.address, 100)},
        BFC00080: row.grossYen,
        BFC00090: {BFC00100: row.withheldYen},
      })),
    },
    draw: pdf =>
      drawSchedule(pdf, source, FORM_NAMES.KOB060.ja, [
        [14, gap],
        [672, table(COLUMNS, rows, ROWS)],
      ]),
  };
}

function everyPayer({computed}: WorkedReturn): PayerRow[] {
  return computed.tax.withheld.byPayer.map(row => ({
    kind: KIND_NAMES[row.kind],
    category: row.category ?? '',
    payer: row.payer,
    address: row.payerAddress ?? '',
    grossYen: row.gross.amountYen,
    withheldYen: row.withheld.amountYen,
  }));
}

/** With more payers than 第二表 has rows, it gives each kind's total and the schedule names them. */
export function payersOnReturn(worked: WorkedReturn): PayerRow[] {
  const payers = everyPayer(worked);
  if (payers.length <= PAYERS_ON_RETURN) {
    return payers;
  }
  return Array.from(
    groupBy(payers, row => row.kind),
    ([kind, rows]) => ({
      kind,
      category: '',
      payer: '所得の内訳書のとおり',
      address: '',
      grossYen: sumBy(rows, row => row.grossYen),
      withheldYen: sumBy(rows, row => row.withheldYen),
    }),
  );
}

export function payerForms(source: ReturnSource): Form[] {
  const payers = everyPayer(source.worked);
  return payers.length > PAYERS_ON_RETURN
    ? chunk(payers, ROWS).map(rows => payersSheet(source, rows))
    : [];
}

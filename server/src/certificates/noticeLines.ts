import type {Proposals} from '@choba/core/api/certificates';
import {groupBy, sortBy} from '@choba/core/lists';
import {formatYen} from '@choba/core/money';
import type {DeductionItem} from '@choba/core/records/deductionItem';
import {type Text, text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import {proposeItem} from './proposals';
import {limitRows} from './refusals';

export type NoticeLine = {
  taxYear: number;
  month: number | null;
  patient: string;
  payee: string;
  /** 診療区分, where the format has one. */
  category?: string;
  amountYen: number;
};

export function undatedNote(count: number, taxYear: number): Text[] {
  const note = text(
    `日付のない${count}件は${taxYear}年分としました`,
    `Rows with no date (${count}) were put in ${taxYear}`,
  );
  return count > 0 ? [note] : [];
}

/** An insurer corrects a claim by a negative line, which comes off the nearest month's lines. */
function applyCorrections(lines: readonly NoticeLine[]): NoticeLine[] {
  const corrected = lines.map(line => ({...line}));
  const visits = groupBy(corrected, line => `${line.taxYear}|${line.patient}|${line.payee}`);
  for (const group of visits.values()) {
    for (const correction of group.filter(line => line.amountYen < 0)) {
      const charges = group.filter(line => line.amountYen > 0);
      const distance = (line: NoticeLine) => Math.abs((line.month ?? 0) - (correction.month ?? 0));
      for (const charge of sortBy(charges, distance)) {
        const takenYen = Math.min(charge.amountYen, -correction.amountYen);
        charge.amountYen -= takenYen;
        correction.amountYen += takenYen;
      }
    }
  }
  return corrected;
}

function itemOf({month, category, ...line}: NoticeLine): DeductionItem {
  const isMedicine = /調剤|薬局|ファーマシー|ドラッグ/.test(category || line.payee);
  return proposeItem(['notice', line.patient, month], {
    ...line,
    kind: 'medical',
    medicalKind: isMedicine ? 'medicine' : 'treatment',
    notice: {month, listedYen: line.amountYen},
  });
}

function strayCorrection({payee, amountYen}: NoticeLine): Text {
  const what = `${fitWords(payee, 100)} ${formatYen(amountYen)}`;
  return text(
    `訂正の行（${what}）は、もとの明細がないため取り込んでいません`,
    `A correction (${what}) was left out, because the bill that it corrects is not in this file`,
  );
}

const NO_REIMBURSEMENTS = text(
  '医療費通知には、保険金や高額療養費で戻った金額は載っていません。受け取った分は各明細に入力してください',
  'The notice does not show insurance payouts or high-cost refunds. Enter any that you received on the bill that they were for',
);

/** The health insurer's notice, whether it came as XML or as the portal's CSV. */
export function proposeNotice(lines: readonly NoticeLine[]): Pick<Proposals, 'items' | 'notes'> {
  limitRows(lines.length);
  const corrected = applyCorrections(lines);
  const items = corrected.filter(line => line.amountYen > 0).map(itemOf);
  const strays = corrected.filter(line => line.amountYen < 0).map(strayCorrection);
  return {items, notes: items.length > 0 ? [NO_REIMBURSEMENTS, ...strays] : strays};
}

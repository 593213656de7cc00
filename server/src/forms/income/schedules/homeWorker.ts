import {FORM_NAMES} from '@choba/core/filing/formVersions';
import {needsHomeWorkerSheet} from '@choba/core/filing/attachments';
import {sumBy} from '@choba/core/money';
import {yenOf} from '@choba/core/tax/income/explain';
import {evenZero, ref} from '../../etax/elements';
import {notBelowZero} from '../../etax/sums';
import type {Form} from '../../form';
import type {FormSource, ReturnSource} from '../../source';
import {drawSchedule, sectionTitle, working} from './frame';

/** 家内労働者等の必要経費の額の計算書, boxes ① to ⑨ in order. */
type Worksheet = {
  source: FormSource;
  minimumYen: number;
  businessRevenueYen: number;
  businessSpentYen: number;
  miscRevenueYen: number;
  payYen: number;
  roomForMiscYen: number;
  roomForBusinessYen: number;
  raisedBusinessYen: number;
  unchangedBusinessYen: number;
  miscExpensesYen: number;
};

function worksheetOf(sheet: Worksheet): Form {
  return {
    code: 'KOB140',
    content: {
      BNA00000: ref('NENBUN'),
      BNB00000: ref('NOZEISHA_NM'),
      BNC00000: {BNC00010: sheet.businessRevenueYen, BNC00020: sheet.businessSpentYen},
      BND00000: {BND00010: sheet.miscRevenueYen},
      BNE00000: sheet.payYen,
      BNF00000: evenZero(sheet.roomForMiscYen),
      BNG00000: evenZero(sheet.roomForBusinessYen),
      BNH00000: {
        BNH00010: {
          BNH00020: {BNH00030: sheet.raisedBusinessYen},
          BNH00040: {BNH00050: sheet.unchangedBusinessYen},
        },
        BNH00060: {BNH00070: sheet.miscExpensesYen},
      },
    },
    draw(pdf) {
      const minimum = `${sheet.minimumYen / 10_000}万円`;
      drawSchedule(pdf, sheet.source, FORM_NAMES.KOB140.ja, [
        sectionTitle('収入金額と必要経費'),
        working([
          ['事業所得の総収入金額', 1, sheet.businessRevenueYen],
          ['事業所得の特例適用前の必要経費の額', 2, sheet.businessSpentYen],
          ['雑所得の総収入金額（公的年金等を除く）', 3, sheet.miscRevenueYen],
          ['給与所得の収入金額', 4, sheet.payYen],
          [`${minimum}－②－④（赤字のときは0）`, 5, sheet.roomForMiscYen],
          [`${minimum}－③－④（赤字のときは0）`, 6, sheet.roomForBusinessYen],
        ]),
        sectionTitle('特例適用後の必要経費の額'),
        working([
          [
            '事業所得（③が⑤以下の場合）　①と⑥とのいずれか少ない方の金額',
            7,
            sheet.raisedBusinessYen,
          ],
          ['事業所得（③が⑤より多い場合）　②の金額', 8, sheet.unchangedBusinessYen],
          ['雑所得　③と⑤とのいずれか少ない方の金額', 9, sheet.miscExpensesYen],
        ]),
      ]);
    },
  };
}

export function homeWorkerForms(source: ReturnSource): Form[] {
  if (!needsHomeWorkerSheet(source.worked)) {
    return [];
  }
  const {business, sideWork, otherMisc} = source.worked.facts;
  const {
    homeWorkerExpenses: extra,
    familyWorkerDeduction,
    grossPay,
  } = source.worked.computed.incomes;
  const minimumYen = source.worked.rules.homeWorkerExpensesYen;
  const businessSpentYen = sumBy([business?.expenses, familyWorkerDeduction], yenOf);
  const miscRevenueYen = sumBy([sideWork?.revenue, otherMisc?.revenue], yenOf);
  const roomForMiscYen = notBelowZero(minimumYen - businessSpentYen - yenOf(grossPay));
  const businessYen = businessSpentYen + yenOf(extra.business);
  const raised = yenOf(extra.business) > 0 || miscRevenueYen <= roomForMiscYen;
  return [
    worksheetOf({
      source,
      minimumYen,
      businessRevenueYen: yenOf(business?.revenue),
      businessSpentYen,
      miscRevenueYen,
      payYen: yenOf(grossPay),
      roomForMiscYen,
      roomForBusinessYen: notBelowZero(minimumYen - miscRevenueYen - yenOf(grossPay)),
      raisedBusinessYen: raised ? businessYen : 0,
      unchangedBusinessYen: raised ? 0 : businessYen,
      miscExpensesYen: sumBy([sideWork?.expenses, otherMisc?.expenses, extra.sideWork], yenOf),
    }),
  ];
}

import {type Figure, nonZero} from '../../../figure';
import {floorTo, shareFloor} from '../../../money';
import {type Text, text} from '../../../text';
import {type Dealing, totalOf} from '../dealings';
import {LOCAL_SHARE} from '../rates';
import {balance, type Columns, columns, excessOf, explainFloor, netOf, yenOf} from './columns';
import type {SalesLines} from './salesLines';

/** The boxes that 第一表 has twice: national tax first, local tax second. None is negative. */
type TaxBoxes = {
  /** ⑧ and ⑰, or ⑲. 付表1-3 ⑧ and ⑩, or ⑫. */
  refund: Figure;
  /** ⑨ and ⑱, or ⑳. 付表1-3 ⑨ and ⑪, or ⑬. */
  tax: Figure;
  /** ⑩ or ㉑. */
  interim: Figure;
  /** ⑪ or ㉒. */
  due: Figure;
  /** ⑫ or ㉓. */
  interimRefund: Figure;
  /** The year's tax before interim payments, negative for a refund. National: 第二表 ⑳㉓. */
  forYear: Figure;
};

/** 第一表 from ③ on. */
export type Settlement = {
  /** ③, and 付表1-3 ③. */
  additions: Columns;
  /** ⑦, and 付表1-3 ⑦. */
  deductions: Columns;
  national: TaxBoxes;
  local: TaxBoxes;
  /** Both taxes before interim payments: what the method costs. Negative for a refund. */
  forYear: Figure;
  /** ㉖. Negative for a refund. */
  payable: Figure;
};

export function settle(
  dealings: readonly Dealing[],
  sales: SalesLines,
  {credit, clawback}: {credit: Columns; clawback?: Columns},
): Settlement {
  const additions = columns(text('加算する税額', 'Tax added back'), ({key}) =>
    netOf(text('差し引きすぎになった消費税です', 'Tax that turned out not to be deductible'), [
      sales.recoveredDebtTax[key],
      ...(clawback ? [clawback[key]] : []),
    ]),
  );
  const deductions = columns(text('控除税額小計', 'Total deducted'), ({key}) =>
    netOf(text('売上の消費税から差し引く額です', 'What comes off the tax on sales'), [
      credit[key],
      sales.returnsTax[key],
      sales.badDebtTax[key],
    ]),
  );
  const national = afterInterim(
    text('消費税（国税）', 'National tax'),
    nationalTax(
      [sales.salesTax.total, additions.total],
      [credit.total, sales.returnsTax.total, sales.badDebtTax.total],
    ),
    totalOf(dealings, 'interimNational'),
  );
  const local = afterInterim(
    text('地方消費税', 'Local tax'),
    localTax(national),
    totalOf(dealings, 'interimLocal'),
  );
  const both = [national.forYear, local.forYear];
  const interim = nonZero(national.interim, local.interim);
  const together = text('国税と地方消費税の合計です', 'National and local tax together');
  const lessInterim = text(
    '国税と地方消費税の合計から、中間納付を引きます',
    'National and local tax, less interim payments',
  );
  const payable = netOf(interim.length > 0 ? lessInterim : together, both, interim);
  return {
    additions,
    deductions,
    national,
    local,
    forYear: {label: text('1年分の消費税', "The year's consumption tax"), ...netOf(together, both)},
    payable: {
      label:
        payable.amountYen < 0
          ? text('還付される消費税', 'Consumption tax refund')
          : text('納める消費税', 'Consumption tax to pay'),
      ...payable,
    },
  };
}

type Assessed = Pick<TaxBoxes, 'refund' | 'tax'>;

function nationalTax(charged: Figure[], deducted: Figure[]): Assessed {
  const meaning = text('売上の消費税から控除を引きます', 'Tax on sales, less what comes off it');
  const {amountYen, formula, parts} = balance(charged, deducted);
  return {
    tax: {
      label: text('差引税額', 'National tax'),
      ...(amountYen < 0
        ? excessOf(meaning, charged, deducted)
        : {amountYen: floorTo(amountYen, 100), how: explainFloor(meaning, formula, 100), parts}),
      law: '消費税法 第45条、国税通則法 第119条',
    },
    refund: {
      label: text('控除不足還付税額', 'National tax refunded'),
      ...excessOf(
        text(
          '控除が売上の消費税を上回った分は還付されます',
          'What comes off beyond the tax on sales is refunded',
        ),
        deducted,
        charged,
      ),
      law: '消費税法 第52条',
    },
  };
}

function localTax({tax, refund}: Assessed): Assessed {
  const {numerator, denominator} = LOCAL_SHARE;
  const shareOf = (label: Text, national: Figure, unitYen: 1 | 100): Figure => ({
    label,
    amountYen: floorTo(shareFloor(national.amountYen, numerator, denominator), unitYen),
    how: explainFloor(
      text('地方の分は国税の額から求めます', 'The local part follows from the national part'),
      `${yenOf(national)} × ${numerator}/${denominator}`,
      unitYen,
    ),
    parts: nonZero(national),
    law: '地方税法 第72条の83',
  });
  return {
    tax: shareOf(text('譲渡割額（納税額）', 'Local tax'), tax, 100),
    refund: shareOf(text('譲渡割額（還付額）', 'Local tax refunded'), refund, 1),
  };
}

function afterInterim(name: Text, {tax, refund}: Assessed, interim: Figure): TaxBoxes {
  return {
    refund,
    tax,
    interim,
    due: {
      label: text(`${name.ja}の納付額`, `${name.en} to pay`),
      ...excessOf(text('中間納付を引いた残りです', 'After interim payments'), [tax], [interim]),
    },
    interimRefund: {
      label: text(`${name.ja}の中間納付の還付額`, `${name.en}: interim payments refunded`),
      ...excessOf(
        text('納めすぎた中間納付です', 'Interim payments beyond the tax'),
        [interim],
        [tax],
      ),
    },
    forYear:
      refund.amountYen > 0
        ? {...refund, label: name, amountYen: -refund.amountYen}
        : {...tax, label: name},
  };
}

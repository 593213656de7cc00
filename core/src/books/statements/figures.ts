import type {Figure} from '../../figure';
import {formatYen, sumBy} from '../../money';
import type {Place} from '../../place';
import {TREATMENT_LAWS, TREATMENT_NAMES} from '../../tax/depreciation';
import {asWritten, type Text, text} from '../../text';
import type {BuiltInId} from '../builtInAccounts';
import type {AdjustedYear} from '../closing/adjustYear';
import {shareToApply} from '../closing/adjustments';
import type {AssetYear} from '../closing/register';
import {growthIn} from './months';
import type {ClientRow} from './parties';
import type {ProfitAndLoss, Section} from './profitAndLoss';

/** What the return takes from the books. */
export type BookFigures = {
  revenue: Figure;
  /** 必要経費: with the cost of sales and blue family wages, without the white 専従者控除. */
  expenses: Figure;
  familyDeduction: Figure;
  /** Revenue less both of those: the profit before the blue deduction. */
  profit: Figure;
  withheld: Figure;
  unpaidWithheld: Figure;
};

const ANSWERED_AT: Partial<Record<BuiltInId, Place>> = {
  openingStock: {at: 'yearEnd', step: 'opening'},
  closingStock: {at: 'yearEnd', step: 'stock'},
  depreciation: {at: 'yearEnd', step: 'assets'},
  assetRetirement: {at: 'yearEnd', step: 'assets'},
  familyDeduction: {at: 'yearEnd', step: 'family'},
};

function timesShare(yen: number, percent: number): Text {
  return text(
    `${formatYen(yen)} × 事業割合${percent}%`,
    `${formatYen(yen)} × ${percent}% business use`,
  );
}

function assetFigure({asset, amountYen, businessPercent, expenseYen}: AssetYear): Figure {
  const {treatment} = asset;
  const method =
    treatment === 'startup' ? text('開業費の償却', 'Start-up costs') : TREATMENT_NAMES[treatment];
  const share = timesShare(amountYen, businessPercent);
  return {
    label: asWritten(asset.name),
    amountYen: expenseYen,
    how: text(`${method.ja}：${share.ja}`, `${method.en}: ${share.en}`),
    law: treatment === 'startup' ? '所得税法施行令 第137条' : TREATMENT_LAWS[treatment],
    origin: {at: 'asset', id: asset.id},
  };
}

function accountFigure(
  year: AdjustedYear,
  {accountId, amountYen}: Section['rows'][number],
): Figure {
  const {chart, totals, register} = year;
  const {name, role} = chart.get(accountId);
  const booked = totals.lines.filter(line => line.accountId === accountId);
  const figure: Figure = {
    label: name,
    amountYen,
    origin: (booked.length === 0 && ANSWERED_AT[role]) || {
      at: 'journal',
      filter: {accountIds: [accountId], status: 'confirmed'},
    },
  };
  if (role === 'depreciation' && booked.length === 0) {
    return {...figure, parts: register.filter(row => row.expenseYen > 0).map(assetFigure)};
  }
  const share = shareToApply(year, accountId);
  return share
    ? {
        ...figure,
        how: timesShare(
          growthIn(booked, chart, () => true),
          share.percent,
        ),
      }
    : figure;
}

function sumOf(label: Text, law: string, parts: Figure[]): Figure {
  return {label, amountYen: sumBy(parts, part => part.amountYen), law, parts};
}

function byClient(
  clients: readonly ClientRow[],
  field: 'withheldYen' | 'unpaidWithheldYen',
): Figure[] {
  return clients
    .filter(client => client[field] > 0)
    .map(({name, [field]: amountYen}) => ({
      label: name ? asWritten(name) : text('取引先の記載なし', 'No client named'),
      amountYen,
      origin: {at: 'journal', filter: name ? {counterparty: name} : {accountIds: ['withheldTax']}},
    }));
}

function profitFigure(year: AdjustedYear, amountYen: number, parts: Figure[]): Figure {
  const working = (language: keyof Text) =>
    parts.map(part => `${part.label[language]} ${formatYen(part.amountYen)}`).join(' − ');
  return {
    label:
      year.profile.returnType === 'blue'
        ? text('青色申告特別控除前の所得金額', 'Profit before the blue deduction')
        : text('所得金額', 'Profit'),
    amountYen,
    how: text(working('ja'), working('en')),
    law: year.profile.mode === 'business' ? '所得税法 第27条第2項' : '所得税法 第35条第2項',
    parts,
  };
}

export function figuresOf(
  year: AdjustedYear,
  statement: ProfitAndLoss,
  clients: readonly ClientRow[],
): BookFigures {
  const partsOf = (...sections: Section[]) =>
    sections.flatMap(({rows}) => rows.map(row => accountFigure(year, row)));
  const revenue = sumOf(text('収入金額', 'Revenue'), '所得税法 第36条', partsOf(statement.revenue));
  const expenses = sumOf(
    text('必要経費', 'Expenses'),
    '所得税法 第37条',
    partsOf(statement.costOfSales, statement.expenses),
  );
  const familyDeduction = sumOf(
    text('専従者控除', 'Family worker deduction'),
    '所得税法 第57条第3項',
    partsOf(statement.familyDeduction),
  );
  const parts = familyDeduction.amountYen
    ? [revenue, expenses, familyDeduction]
    : [revenue, expenses];
  return {
    revenue,
    expenses,
    familyDeduction,
    profit: profitFigure(year, statement.profitYen, parts),
    withheld: sumOf(
      text('報酬の源泉徴収税額', 'Tax withheld on fees'),
      '所得税法 第204条',
      byClient(clients, 'withheldYen'),
    ),
    unpaidWithheld: sumOf(
      text('未納付の源泉徴収税額', 'Tax withheld on unpaid fees'),
      '所得税法 第138条第2項',
      byClient(clients, 'unpaidWithheldYen'),
    ),
  };
}

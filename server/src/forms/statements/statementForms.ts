import type {IncomeTax} from '@choba/core/tax/income/compute';
import {type Form, pagedForm} from '../form';
import type {BooksSource} from '../source';
import {balancePage} from './blue/balancePage';
import {blueDetailPages} from './blue/detailPages';
import {monthPages} from './blue/monthPages';
import {blueProfitPage} from './blue/profitPage';
import {whiteDetailPages} from './white/detailPages';
import {whiteProfitPages} from './white/profitPages';

/** 青色申告決算書 or 収支内訳書, as the year's return type has it. */
export function statementForms(source: BooksSource, {incomes}: IncomeTax): Form[] {
  return [
    source.profile.returnType === 'blue'
      ? pagedForm('KOA210', 'landscape', [
          blueProfitPage(source, incomes),
          ...monthPages(source, incomes),
          ...blueDetailPages(source),
          balancePage(source, incomes.homeWorkerExpenses.business.amountYen),
        ])
      : pagedForm('KOA110', 'landscape', [
          ...whiteProfitPages(source, incomes),
          ...whiteDetailPages(source),
        ]),
  ];
}

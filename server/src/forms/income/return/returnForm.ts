import {filled, type FilledForm, type Form} from '../../form';
import type {FormSource, ReturnSource} from '../../source';
import {drawFirstPage} from './draw/firstPage';
import {drawLossPages} from './draw/lossPages';
import {drawSecondPage} from './draw/secondPage';
import {fillFirstPage, type FirstPage} from './fillFirstPage';
import {fillSecondPages, type SecondPage} from './fillSecondPage';
import {FIRST_PAGE_SUMS, firstPageElements} from './firstPageElements';
import {carryElements, fillLossPages, LOSS_SUMS, type LossPages, offsetElements} from './lossPages';
import {SECOND_PAGE_SUMS, secondPageElements} from './secondPageElements';

type IncomeTaxReturn = {
  source: FormSource;
  first: FirstPage;
  second: SecondPage[];
  loss: LossPages | null;
};

/** 確定申告書 */
const RETURN: Form<IncomeTaxReturn> = {
  code: 'KOA020',
  sums: [...FIRST_PAGE_SUMS, ...SECOND_PAGE_SUMS, ...LOSS_SUMS],
  elements: ({source, first, second, loss}) => ({
    'KOA020-1': firstPageElements(source, first),
    'KOA020-2': second.map((page, n) => ({
      '@page': 2 + n,
      ...secondPageElements(source.taxYear, page),
    })),
    'KOA020-4': loss && {'@page': 2 + second.length, ...offsetElements(loss)},
    'KOA020-5': loss && {'@page': 3 + second.length, ...carryElements(loss)},
  }),
  draw(pdf, {source, first, second, loss}) {
    drawFirstPage(pdf.page(), source, first);
    second.forEach((page, n) => drawSecondPage(pdf.page(), source, page, n > 0));
    if (loss) {
      drawLossPages(pdf, source, loss);
    }
  },
};

export function returnForm(source: ReturnSource): FilledForm {
  const first = fillFirstPage(source.worked);
  const loss = first.carriesLoss ? fillLossPages(source.worked) : null;
  return filled(RETURN, {source, first, second: fillSecondPages(source), loss});
}

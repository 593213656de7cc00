import type {Form} from '../../form';
import type {ReturnSource} from '../../source';
import {drawFirstPage} from './draw/firstPage';
import {drawLossPages} from './draw/lossPages';
import {drawSecondPage} from './draw/secondPage';
import {fillFirstPage} from './fillFirstPage';
import {fillSecondPages} from './fillSecondPage';
import {FIRST_PAGE_SUMS, firstPageElements} from './firstPageElements';
import {carryElements, fillLossPages, LOSS_SUMS, offsetElements} from './lossPages';
import {SECOND_PAGE_SUMS, secondPageElements} from './secondPageElements';

/** 確定申告書 */
export function returnForm(source: ReturnSource): Form {
  const first = fillFirstPage(source.worked);
  const second = fillSecondPages(source);
  const loss = first.carriesLoss ? fillLossPages(source.worked) : null;
  return {
    code: 'KOA020',
    sums: [...FIRST_PAGE_SUMS, ...SECOND_PAGE_SUMS, ...LOSS_SUMS],
    content: {
      'KOA020-1': firstPageElements(source, first),
      'KOA020-2': second.map((page, n) => ({
        '@page': 2 + n,
        ...secondPageElements(source.taxYear, page),
      })),
      'KOA020-4': loss && {'@page': 2 + second.length, ...offsetElements(loss)},
      'KOA020-5': loss && {'@page': 3 + second.length, ...carryElements(loss)},
    },
    draw(pdf) {
      drawFirstPage(pdf.page(), source, first);
      second.forEach((page, n) => drawSecondPage(pdf.page(), source, page, n > 0));
      if (loss) {
        drawLossPages(pdf, source, loss);
      }
    },
  };
}

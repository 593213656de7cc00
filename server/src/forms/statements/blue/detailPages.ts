import {ref} from '../../etax/elements';
import type {Page} from '../../form';
import type {BooksSource} from '../../source';
import {depreciationBlock, depreciationSums} from '../depreciation';
import {drawPageNumber, yearAndName} from '../heading';
import {layoutOf} from '../layouts';
import {leavesOf, nextLeaf} from '../leaves';
import {partyBlocks} from '../parties';
import {advisersBlock, lendersBlock, remarksBlock} from '../payees';

const ASSETS_SIZE = [752, 204] as const;

/** Page 3: clients, suppliers and depreciation. */
export function blueDetailPages(source: BooksSource): Page[] {
  const {taxYear, closed} = source;
  const layout = layoutOf(taxYear).blue;
  const named = layout.namedPage === 3;
  const [firstLeaf, ...laterLeaves] = leavesOf(closed.depreciation, layout.assets);
  const {clients, suppliers, sums} = partyBlocks('blue', closed, layout.parties);
  const assets = depreciationBlock('blue', firstLeaf);
  const lenders = lendersBlock('AMF01870', closed.lenders);
  const advisers = advisersBlock('AMF02040', closed.feePayees);
  const remarks = remarksBlock('AMF02110', closed.remarks);
  const page: Page = {
    side: 3,
    content: {
      ...(named && {
        AMK00000: ref('NENBUN'),
        AML00000: {AML00010: ref('NOZEISHA_NM_KN'), AML00020: ref('NOZEISHA_NM')},
      }),
      ...clients.content,
      ...suppliers.content,
      ...assets.content,
      ...lenders.content,
      ...advisers.content,
      ...remarks.content,
    },
    sums: [...sums, ...depreciationSums('blue')],
    draw(sheet) {
      sheet.place(56, 24, 532, 136, clients.part);
      sheet.place(56, 152, 532, 136, suppliers.part);
      if (named) {
        sheet.place(594, 36, 214, 26, yearAndName(source));
      }
      sheet.place(594, 72, 214, 216, remarks.part);
      sheet.place(56, 280, ...ASSETS_SIZE, assets.part);
      sheet.place(56, 488, 369, 70, lenders.part);
      sheet.place(439, 488, 369, 70, advisers.part);
      drawPageNumber(sheet, 3);
    },
  };
  return [
    page,
    ...laterLeaves.map(leaf => nextLeaf(source, 3, depreciationBlock('blue', leaf), ASSETS_SIZE)),
  ];
}

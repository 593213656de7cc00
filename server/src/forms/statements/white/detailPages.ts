import type {Page} from '../../form';
import type {BooksSource} from '../../source';
import {depreciationBlock, depreciationSums} from '../depreciation';
import {drawPageNumber} from '../heading';
import {layoutOf} from '../layouts';
import {leavesOf, nextLeaf} from '../leaves';
import {partyBlocks} from '../parties';
import {lendersBlock, remarksBlock, rentBlock} from '../payees';

const ASSETS_SIZE = [752, 180] as const;

/** Page 2: clients, suppliers, depreciation and rent. */
export function whiteDetailPages(source: BooksSource): Page[] {
  const {taxYear, closed} = source;
  const layout = layoutOf(taxYear).white;
  const [firstLeaf, ...laterLeaves] = leavesOf(closed.depreciation, layout.assets);
  const {clients, suppliers, sums} = partyBlocks('white', closed, layout.parties);
  const assets = depreciationBlock('white', firstLeaf);
  const rent = rentBlock('AIN00000', closed.landlords);
  const lenders = lendersBlock('AIO00000', closed.lenders);
  const remarks = remarksBlock('AIP00000', closed.remarks);
  const page: Page = {
    side: 2,
    content: {
      ...clients.content,
      ...suppliers.content,
      ...assets.content,
      ...rent.content,
      ...lenders.content,
      ...remarks.content,
    },
    sums: [...sums, ...depreciationSums('white')],
    draw(sheet) {
      sheet.place(56, 24, 532, 136, clients.part);
      sheet.place(56, 152, 532, 136, suppliers.part);
      sheet.place(594, 72, 214, 216, remarks.part);
      sheet.place(56, 280, ...ASSETS_SIZE, assets.part);
      sheet.place(56, 466, 369, 92, lenders.part);
      sheet.place(439, 466, 369, 92, rent.part);
      drawPageNumber(sheet, 2);
    },
  };
  return [
    page,
    ...laterLeaves.map(leaf => nextLeaf(source, 2, depreciationBlock('white', leaf), ASSETS_SIZE)),
  ];
}

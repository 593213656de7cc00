import {etaxText} from '@choba/core/filing/characters';
import type {PurchaseRow, RefundStatement} from '@choba/core/tax/consumption/filing';
import {code, type Elements, eraDate} from '../../etax/elements';
import {type Line, lineElements, type Lines, linesPart, lineSums} from '../../numberedLines';
import {gathered, tagAfter} from '../../etax/tags';
import type {Page} from '../../form';
import {blank, caption, label} from '../../pdf/cells';
import {flanked, titled, topped} from '../../pdf/headings';
import {across, heavy} from '../../pdf/layout';
import {eraYearWords} from '../../pdf/wording';
import type {FormSource} from '../../source';
import {signedAmount} from '../signedAmount';
import {dealTable, REGULAR, WITH_TAX} from './dealColumns';
import type {MainDeals} from './mainDeals';
import {totalLine, unusedLine} from './rateTable';

const SIZES = {number: 19, cells: 300};
const HEADINGS = [
  '㋑ 決算額（税込）',
  '㋺ 左のうち課税仕入れ\nにならないもの',
  '（㋑－㋺）\n課税仕入高',
];

function purchaseLine(
  number: number,
  name: string,
  tag: string,
  row: PurchaseRow | undefined,
): Line {
  const amounts = [row?.bookedYen, row?.untaxedYen, row?.taxedYen];
  return {
    number,
    name,
    tag,
    amountTag: tagAfter(tag, 3),
    content: gathered(amounts.map((yen, n) => [tagAfter(tag, n + 1), yen])),
    cells: across(...amounts.map(yen => signedAmount(yen ?? 0))),
  };
}

function incomeLines(first: number, tag: string, rows: RefundStatement['purchases'] | null): Lines {
  return [
    purchaseLine(first, '仕入金額（製品製造原価）', tag, rows?.goods),
    purchaseLine(first + 1, '必要経費', tagAfter(tag, 4), rows?.expenses),
    purchaseLine(first + 2, '固定資産等の取得価額', tagAfter(tag, 8), rows?.assets),
    purchaseLine(first + 3, '小計', tagAfter(tag, 12), rows?.total),
  ];
}

function boughtElements({goods, assets}: MainDeals): Elements {
  return {
    CJD00530: {
      CJD00540: code(goods.length > 0 && WITH_TAX),
      CJD00550: goods.map(deal => ({
        CJD00560: etaxText(deal.what, 10),
        CJD00570: eraDate(deal.date),
        CJD00580: !deal.date && REGULAR,
        CJD00590: deal.yen,
        CJD00595: deal.registrationNo.slice(1),
        CJD00600: etaxText(deal.name, 30),
        CJD00610: etaxText(deal.address, 100),
      })),
    },
    CJD00620: {
      CJD00630: code(assets.length > 0 && WITH_TAX),
      CJD00640: assets.map(deal => ({
        CJD00650: etaxText(deal.what, 10),
        CJD00660: eraDate(deal.date),
        CJD00670: deal.yen,
        CJD00675: deal.registrationNo.slice(1),
        CJD00680: etaxText(deal.name, 30),
        CJD00690: etaxText(deal.address, 100),
      })),
    },
  };
}

/** The back of the refund schedule. Side work goes in the rows whose income the filer names. */
export function purchasesSide(
  {taxYear, profile}: FormSource,
  {purchases, purchaseTaxYen}: RefundStatement,
  deals: MainDeals,
): Page {
  const sideWork = profile.mode === 'sideJob';
  const business = incomeLines(1, 'CJD00040', sideWork ? null : purchases);
  const rental = ['必要経費', '固定資産等の取得価額', '小計'].map((name, n) =>
    unusedLine(5 + n, name),
  );
  const other = incomeLines(8, 'CJD00350', sideWork ? purchases : null);
  const totals = [
    totalLine(12, '課税仕入高の合計額（④＋⑦＋⑪）', 'CJD00510', {
      amountYen: purchases.total.taxedYen,
    }),
    totalLine(13, '課税仕入れ等の税額の合計額', 'CJD00520', {amountYen: purchaseTaxYen}),
  ];
  const lines = [
    {name: '事業所得', lines: business},
    {name: '不動産所得', lines: rental},
    {name: `${sideWork ? '雑' : '　'}所得`, lines: other},
    ...totals,
  ];
  return {
    side: 2,
    content: {
      CJD00000: {
        CJD00010: {
          CJD00020: code(WITH_TAX),
          CJD00030: lineElements(business),
          CJD00330: {CJD00340: sideWork && '雑', ...lineElements(other)},
          ...lineElements(totals),
        },
        ...boughtElements(deals),
      },
    },
    sums: lineSums(lines, [
      [4, [1, 2, 3]],
      [11, [8, 9, 10]],
      [12, [4, 11]],
    ]),
    draw(sheet) {
      const headings = flanked(
        205,
        label('区　　　　分'),
        across(...HEADINGS.map(each => label(each))),
      );
      const amounts = titled(
        '(1)　仕入金額等の明細',
        heavy(topped(26, headings, linesPart(lines, SIZES))),
      );
      const bought = (title: string, list: 'goods' | 'assets') =>
        dealTable(`${title}の取得（取引金額が100万円以上のものを上位5番目まで）`, deals[list], [
          'what',
          'date',
          'yen',
          'registrationNo',
          'name',
          'address',
        ]);
      sheet.place(45, 36, 505, 300, titled('3　課税仕入れに係る事項', amounts));
      sheet.place(45, 346, 505, 176, bought('(2)　主な棚卸資産・原材料等', 'goods'));
      sheet.place(45, 532, 505, 176, bought('(3)　主な固定資産等', 'assets'));
      sheet.place(
        45,
        720,
        505,
        76,
        titled(`4　${eraYearWords(taxYear)}中の特殊事情`, heavy(blank)),
      );
      sheet.place(450, 802, 100, 10, caption('（2／2）', {align: 'right'}));
    },
  };
}

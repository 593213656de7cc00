import {etaxText} from '@choba/core/filing/characters';
import type {RefundStatement} from '@choba/core/tax/consumption/filing';
import {code, type Elements, eraDate, ref, ticked} from '../../etax/elements';
import {type Form, type Page, pagedForm} from '../../form';
import {blank, caption, centred, entry, label, mark, spread} from '../../pdf/cells';
import {flanked, titled} from '../../pdf/headings';
import {across, down, heavy} from '../../pdf/layout';
import type {FormSource} from '../../source';
import {dealTable, REGULAR, WITH_TAX} from './dealColumns';
import type {MainDeals} from './mainDeals';
import {periodWords} from './rateTable';
import {purchasesSide} from './refundPurchases';

const OTHER_REASON = '控除税額が課税標準額に対する消費税額を上回ったため';

function salesElements({sales, exports}: MainDeals): Elements {
  return {
    CJC00010: {
      CJC00020: code(sales.length > 0 && WITH_TAX),
      CJC00030: sales.map(deal => ({
        CJC00040: etaxText(deal.what, 10),
        CJC00050: eraDate(deal.date),
        CJC00060: !deal.date && REGULAR,
        CJC00070: deal.yen,
        CJC00080: etaxText(deal.name, 30),
        CJC00090: etaxText(deal.address, 100),
      })),
    },
    CJC00100: {
      CJC00110: exports.map(deal => ({
        CJC00120: etaxText(deal.name, 30),
        CJC00130: etaxText(deal.address, 100),
        CJC00140: deal.yen,
        CJC00150: etaxText(deal.what, 40),
      })),
    },
  };
}

function salesSide(
  {taxYear, taxpayer}: FormSource,
  {reasons}: RefundStatement,
  deals: MainDeals,
): Page {
  const other = !reasons.exports && !reasons.investment;
  return {
    side: 1,
    content: {
      CJA00000: {
        CJA00010: {CJA00020: ref('KAZEI_KIKAN_FROM'), CJA00030: ref('KAZEI_KIKAN_TO')},
        CJA00040: ref('NOZEISHA_ADR'),
        CJA00050: ref('NOZEISHA_NM'),
      },
      CJB00000: {
        CJB00010: ticked(reasons.exports),
        CJB00020: ticked(reasons.investment),
        CJB00030: other && {CJB00040: ticked(other), CJB00050: OTHER_REASON},
      },
      CJC00000: salesElements(deals),
    },
    draw(sheet) {
      const field = (name: string, value = blank) => flanked(70, spread(name, {pad: 8}), value);
      const reason = (words: string) => label(words, {size: 8.5, align: 'left', pad: 6});
      const filer = down(
        across(
          field('課税期間', centred(periodWords(taxYear))),
          field('氏名', entry(taxpayer.name)),
        ),
        field('住所', entry(taxpayer.address)),
      );
      const why = down(
        flanked(26, mark(reasons.exports), reason('輸出等の免税取引の割合が高い')),
        flanked(26, mark(reasons.investment), reason('設備投資（高額な固定資産の購入等）')),
        flanked(26, mark(other), flanked(44, reason('その他'), entry(other && OTHER_REASON))),
      );
      const agents = field(
        '輸出取引等\nに利用する',
        down(field('主な金融機関'), field('主な通関業者')),
      );
      const sales = dealTable(
        '(1)　主な課税資産の譲渡等（取引金額が100万円以上のものを上位5番目まで）',
        deals.sales,
        ['what', 'date', 'yen', 'name', 'address'],
      );
      const exports = dealTable(
        '(2)　主な輸出取引等の明細（取引金額総額の上位5番目まで）',
        deals.exports,
        ['name', 'address', 'yen', 'goods', 'customs'],
      );
      const title = '消費税の還付申告に関する明細書（個人事業者用）';
      sheet.place(45, 38, 505, 24, caption(title, {size: 14, align: 'center'}));
      sheet.place(45, 72, 505, 52, heavy(filer));
      sheet.place(45, 140, 505, 86, titled('1　還付申告となった主な理由', heavy(why)));
      sheet.place(45, 242, 505, 226, titled('2　課税売上げ等に係る事項', sales));
      sheet.place(45, 480, 505, 212, exports);
      sheet.place(45, 700, 505, 66, heavy(agents));
      sheet.place(450, 802, 100, 10, caption('（1／2）', {align: 'right'}));
    },
  };
}

/** 消費税の還付申告に関する明細書（個人事業者用） */
export function refundSchedule(
  source: FormSource,
  statement: RefundStatement,
  deals: MainDeals,
): Form {
  return pagedForm('SHC025', 'portrait', [
    salesSide(source, statement, deals),
    purchasesSide(source, statement, deals),
  ]);
}

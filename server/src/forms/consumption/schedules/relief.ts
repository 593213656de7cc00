import type {ReliefSchedule} from '@choba/core/tax/consumption/forms/reliefSchedule';
import type {SalesLines} from '@choba/core/tax/consumption/forms/salesLines';
import {type Form, type Page, pagedForm} from '../../form';
import {lineElements} from '../../numberedLines';
import {down} from '../../pdf/layout';
import type {FormSource} from '../../source';
import {drawScheduleHead, rateLine, scheduleHead, section} from './rateTable';

const TITLE = {
  style: '第4-(13)号様式',
  title:
    '付表6　税率別消費税額計算表\n〔小規模事業者に係る税額控除に関する経過措置を適用する課税期間用〕',
  kind: '特別',
} as const;
const CORNER = '区　　　　分';

/** 付表6, for 2割特例. */
export function reliefSchedule(
  source: FormSource,
  sales: SalesLines,
  schedule: ReliefSchedule,
): Form {
  // prettier-ignore
  const basis = [
    rateLine(1, '課税資産の譲渡等\nの対価の額', 'AYB00010', sales.netSales, '第二表の⑦'),
    rateLine(2, '課税標準額\n（千円未満切捨て）', 'AYB00050', sales.taxBase, '第二表の①'),
    rateLine(3, '課税標準額に\n対する消費税額', 'AYB00090', sales.salesTax, '第二表の⑪'),
    rateLine(4, '貸倒回収に\n係る消費税額', 'AYB00130', sales.recoveredDebtTax, '第一表の③'),
    rateLine(5, '売上対価の返還等\nに係る消費税額', 'AYB00170', sales.returnsTax, '第二表の⑰、⑱'),
    rateLine(6, '控除対象仕入税額の計算\nの基礎となる消費税額\n（③＋④－⑤）', 'AYB00210', schedule.basis),
  ];
  const credit = [rateLine(7, '特別控除税額\n（⑥×80%）', 'AYC00010', schedule.credit, '第一表の④')];
  const badDebts = [rateLine(8, '貸倒れに係る税額', 'AYD00010', sales.badDebtTax, '第一表の⑥')];
  const page: Page = {
    content: {
      ...scheduleHead('AYA00000'),
      AYB00000: lineElements(basis),
      AYC00000: lineElements(credit),
      AYD00000: lineElements(badDebts),
    },
    draw(sheet) {
      const first = 'Ⅰ　課税標準額に対する消費税額及び控除対象仕入税額の計算の基礎となる消費税額';
      const tables = down(
        ...section(first, CORNER, basis, 360),
        ...section('Ⅱ　控除対象仕入税額とみなされる特別控除税額', CORNER, credit, 360),
        ...section('Ⅲ　貸倒れに係る税額', CORNER, badDebts, 360),
      );
      drawScheduleHead(sheet, source, TITLE);
      sheet.place(45, 110, 505, 560, tables);
    },
  };
  return pagedForm('SHB070', 'portrait', [page]);
}

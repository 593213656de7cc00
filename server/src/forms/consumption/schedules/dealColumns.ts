import {amount, centred, entry, label} from '../../pdf/cells';
import {titled} from '../../pdf/headings';
import {type Column, heavy, table} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import {eraDateWords} from '../../pdf/wording';
import {type Deal, DEAL_ROWS} from './mainDeals';

export const REGULAR = '継続';
/** The 区分 for 税込. */
export const WITH_TAX = 1;

const small = (words: string) => entry(words, {size: 7.5});

const COLUMNS = {
  what: [80, label('資産の種類等'), deal => small(deal.what)],
  goods: [90, label('主な取引商品等'), deal => small(deal.what)],
  date: [70, label('年月日等'), deal => centred(eraDateWords(deal.date) || REGULAR, {size: 7.5})],
  yen: [76, label('取引金額等\n（税込）'), deal => amount(deal.yen)],
  registrationNo: [
    74,
    label('取引先の\n登録番号'),
    deal => centred(deal.registrationNo, {size: 7.5}),
  ],
  name: [110, label('取引先の\n氏名（名称）'), deal => small(deal.name)],
  address: [150, label('取引先の住所（所在地）'), deal => small(deal.address)],
  customs: [60, label('所轄税関\n（支署）名'), () => entry('')],
} satisfies Record<string, Column<Deal>>;

export function dealTable(title: string, deals: Deal[], columns: (keyof typeof COLUMNS)[]): Part {
  const rows = table<Deal>(
    columns.map(key => COLUMNS[key]),
    deals,
    DEAL_ROWS,
  );
  return titled(title, heavy(rows));
}

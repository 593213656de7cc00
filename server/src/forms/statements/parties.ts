import type {ClosedYear} from '@choba/core/books/closeYear';
import {etaxText} from '@choba/core/filing/characters';
import {sumBy} from '@choba/core/money';
import {evenZero} from '../etax/elements';
import type {Sum} from '../etax/sums';
import {tagAfter, tagged} from '../etax/tags';
import {amount, centred, entry, label, spread} from '../pdf/cells';
import {noted, titled} from '../pdf/headings';
import {across, down, gap, table} from '../pdf/layout';
import type {Block} from './leaves';

type Party = {name: string; address: string; registrationNo: string; yen: number};

type List = {
  party: string;
  amount: string;
  others: string;
  tags: Record<'table' | 'row' | 'others' | 'total', string>;
  inRow: Record<keyof Party, string>;
  /** The white statement shows the reduced-rate part of the box that the list adds up to. */
  reduced?: {box: string; tag: string};
};

const SALES = {party: '売上先名', amount: '売上（収入）金額', others: '上記以外の売上先の計'};
const PURCHASES = {party: '仕入先名', amount: '仕入金額', others: '上記以外の仕入先の計'};

// prettier-ignore
const LISTS: Record<'blue' | 'white', Record<'clients' | 'suppliers', List>> = {
  blue: {
    clients: {
      ...SALES,
      others: '上記以外の売上先の計（雑収入を含む）',
      tags: {table: 'AMF02220', row: 'AMF02230', others: 'AMF02300', total: 'AMF02310'},
      inRow: {name: 'AMF02240', address: 'AMF02250', registrationNo: 'AMF02260', yen: 'AMF02290'},
    },
    suppliers: {
      ...PURCHASES,
      tags: {table: 'AMF02320', row: 'AMF02330', others: 'AMF02400', total: 'AMF02410'},
      inRow: {name: 'AMF02340', address: 'AMF02350', registrationNo: 'AMF02360', yen: 'AMF02390'},
    },
  },
  white: {
    clients: {
      ...SALES,
      tags: {table: 'AIK00000', row: 'AIK00010', others: 'AIK00050', total: 'AIK00060'},
      inRow: {name: 'AIK00020', address: 'AIK00030', registrationNo: 'AIK00070', yen: 'AIK00040'},
      reduced: {box: '①', tag: 'AIK00055'},
    },
    suppliers: {
      ...PURCHASES,
      tags: {table: 'AIL00000', row: 'AIL00010', others: 'AIL00050', total: 'AIL00060'},
      inRow: {name: 'AIL00020', address: 'AIL00030', registrationNo: 'AIL00070', yen: 'AIL00040'},
      reduced: {box: '⑥', tag: 'AIL00055'},
    },
  },
};

type Amounts = {parties: readonly Party[]; totalYen: number; reducedYen: number};

/** The largest are named. The rest, and whatever names nobody, make up 上記以外の計. */
function listBlock(list: List, room: number, {parties, totalYen, reducedYen}: Amounts): Block {
  const {tags, inRow, reduced} = list;
  const named = parties.filter(({name, yen}) => name && yen > 0).slice(0, room);
  const othersYen = totalYen - sumBy(named, party => party.yen);
  const written = ({name, address, registrationNo, yen}: Party) =>
    tagged(inRow, {
      name: etaxText(name, 30),
      address: etaxText(address, 100),
      registrationNo: {[tagAfter(inRow.registrationNo, 1)]: registrationNo.slice(1)},
      yen,
    });
  const rows = table<Party>(
    [
      [163, spread(list.party, {pad: 16}), party => entry(party.name)],
      [280, spread('所在地', {pad: 44}), party => entry(party.address)],
      [208, label('登録番号（法人番号）'), party => centred(party.registrationNo)],
      [174, label(list.amount), party => amount(party.yen)],
    ],
    named,
    room,
    0.6,
  );
  const reducedPart = reduced
    ? across(
        [163, gap],
        [206, label(`右記${reduced.box}のうち軽減税率対象`)],
        [156, noted('うち', amount(reducedYen))],
      )
    : gap;
  const total = noted(reduced?.box ?? '', amount(totalYen, {evenZero: true}));
  return {
    content: {
      [tags.table]: {
        [tags.row]: named.map(written),
        [tags.others]: othersYen,
        ...(reduced && {[reduced.tag]: reducedYen}),
        [tags.total]: evenZero(totalYen),
      },
    },
    part: titled(
      `○${list.amount}の明細`,
      down(
        [room + 0.6, rows],
        across([651, spread(list.others, {pad: 70})], [174, amount(othersYen)]),
        across([525, reducedPart], [126, label('計')], [174, total]),
      ),
    ),
  };
}

/** 売上（収入）金額の明細 and 仕入金額の明細 */
export function partyBlocks(
  form: keyof typeof LISTS,
  closed: ClosedYear,
  room: number,
): {clients: Block; suppliers: Block; sums: Sum[]} {
  const {clients, suppliers} = LISTS[form];
  return {
    clients: listBlock(clients, room, {
      parties: closed.clients.map(client => ({...client, yen: client.salesYen})),
      totalYen: closed[form].salesYen,
      reducedYen: closed.reducedRate.salesYen,
    }),
    suppliers: listBlock(suppliers, room, {
      parties: closed.suppliers.map(supplier => ({...supplier, yen: supplier.purchasesYen})),
      totalYen: closed.costOfSales.purchasesYen,
      reducedYen: closed.reducedRate.purchasesYen,
    }),
    sums: [clients, suppliers].map(({tags, inRow}) => ({
      total: tags.total,
      of: [inRow.yen, tags.others],
    })),
  };
}

import type {AssetYear} from '@choba/core/books/closing/register';
import {eraYearOf, type IsoDate, monthOf, yearOf} from '@choba/core/dates';
import {etaxText} from '@choba/core/filing/characters';
import {sumBy} from '@choba/core/money';
import type {FixedAsset} from '@choba/core/records/asset';
import {eraMonth} from '../etax/elements';
import type {Sum} from '../etax/sums';
import {tagAfter, tagged} from '../etax/tags';
import {FURTHER_SHEETS} from '../form';
import {amount, blank, centred, entry, label, printedYen, struck} from '../pdf/cells';
import {titled} from '../pdf/headings';
import {across, type Column, down, heavy, type Share, table} from '../pdf/layout';
import type {Part} from '../pdf/sheet';
import {type Block, type Leaf} from './leaves';

// prettier-ignore
const TAGS = {
  blue: {
    table: 'AMF01590', row: 'AMF01600', later: 'AMF01791', total: 'AMF01800',
    inRow: {name: 'AMF01610', quantity: 'AMF01620', acquired: 'AMF01630', cost: 'AMF01640', guarantee: 'AMF01645', base: 'AMF01650', method: 'AMF01660', life: 'AMF01670', rate: 'AMF01680', months: 'AMF01720', ordinary: 'AMF01730', charge: 'AMF01750', percent: 'AMF01760', expense: 'AMF01770', closing: 'AMF01780', note: 'AMF01790'},
    inLater: {name: 'AMF01792', ordinary: 'AMF01793', charge: 'AMF01795', expense: 'AMF01796', closing: 'AMF01797'},
    inTotal: {ordinary: 'AMF01810', charge: 'AMF01830', expense: 'AMF01840', closing: 'AMF01850'},
  },
  white: {
    table: 'AIM00000', row: 'AIM00010', later: 'AIM00211', total: 'AIM00220',
    inRow: {name: 'AIM00020', quantity: 'AIM00030', acquired: 'AIM00050', cost: 'AIM00060', guarantee: 'AIM00065', base: 'AIM00070', method: 'AIM00080', life: 'AIM00090', rate: 'AIM00100', months: 'AIM00140', ordinary: 'AIM00150', charge: 'AIM00170', percent: 'AIM00180', expense: 'AIM00190', closing: 'AIM00200', note: 'AIM00210'},
    inLater: {name: 'AIM00212', ordinary: 'AIM00213', charge: 'AIM00215', expense: 'AIM00216', closing: 'AIM00217'},
    inTotal: {ordinary: 'AIM00230', charge: 'AIM00250', expense: 'AIM00260', closing: 'AIM00270'},
  },
};

const METHODS: Record<FixedAsset['treatment'], string> = {
  straight: '定額',
  declining: '定率',
  pooled: '一括',
  smallAsset: '少額',
  startup: '均等',
};
const RETIREMENTS = {scrapped: '除却', sold: '売却', private: '家事転用'};

function noteOn({asset: {treatment, retirement, inServiceOn}, year, revised}: AssetYear): string {
  if (yearOf(inServiceOn) > year) {
    return '事業供用前';
  }
  const retired = retirement && yearOf(retirement.date) === year;
  return [
    // Citing the article here is what claims the write-off (措置法通達 28の2-3).
    treatment === 'smallAsset' && '措法28の2',
    treatment === 'pooled' && '一括償却資産',
    revised && '改定償却率',
    retired && `${monthOf(retirement.date)}月${RETIREMENTS[retirement.how]}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function rowOf(row: AssetYear) {
  const {asset, ratePerMille} = row;
  const startup = asset.treatment === 'startup';
  return {
    name: asset.name,
    quantity: asset.quantity,
    acquired: asset.acquiredOn,
    cost: asset.costYen,
    guarantee: row.guaranteeYen,
    base: row.baseYen,
    method: startup && !ratePerMille ? '任意' : METHODS[asset.treatment],
    life: ratePerMille && (startup ? 1000 / ratePerMille : asset.lifeYears),
    rate: ratePerMille ? (ratePerMille / 1000).toFixed(3) : '',
    pooled: asset.treatment === 'pooled',
    months: row.months,
    percent: row.businessPercent,
    note: noteOn(row),
    ...totalOf([row]),
  };
}
type Row = ReturnType<typeof rowOf>;

/** Choba has no 特別償却, so the ordinary charge is the whole charge. */
function totalOf(rows: readonly AssetYear[]) {
  const charge = sumBy(rows, row => row.amountYen);
  return {
    ordinary: charge,
    charge,
    expense: sumBy(rows, row => row.expenseYen),
    closing: sumBy(rows, row => row.closingYen),
  };
}
type Total = ReturnType<typeof totalOf>;

function eraMonthWords(date: IsoDate): string {
  const {era, year} = eraYearOf(date);
  return `${era.name}\n${year}・${monthOf(date)}`;
}

const yen = (value: number) => amount(value, {size: 8, pad: 2});
const short = (words: string | number | null) => centred(words, {size: 7});

function costCell({cost, guarantee}: Row): Part {
  return guarantee
    ? entry(`${printedYen(cost)}\n(${printedYen(guarantee)})`, {align: 'right'})
    : yen(cost);
}

// prettier-ignore
const COLUMNS: [share: number, heading: string, cell: keyof Total | ((row: Row) => Part), inTotal?: Part][] = [
  [92, '減価償却資産\nの名称等\n(繰延資産を含む)', row => entry(row.name, {size: 7.5})],
  [46, '面積\n又は\n数量', row => short(row.quantity)],
  [45, '取得\n年月', row => short(eraMonthWords(row.acquired))],
  [103, '㋑\n取得価額\n（償却保証額）', costCell],
  [103, '㋺\n償却の基礎\nになる金額', row => yen(row.base)],
  [45, '償却\n方法', row => short(row.method)],
  [46, '耐用\n年数', row => short(row.life && `${row.life}年`)],
  [45, '㋩\n償却率\n又は\n改定償却率', row => short(row.pooled ? '1/3' : row.rate)],
  [46, '㋥\n本年中\nの償却\n期間', row => short(row.months && `${row.months}/12`)],
  [92, '㋭\n本年分の\n普通償却費\n(㋺×㋩×㋥)', 'ordinary'],
  [91, '㋬\n割増（特別）\n償却費', () => blank, blank],
  [91, '㋣\n本年分の\n償却費合計\n(㋭＋㋬)', 'charge'],
  [46, '㋠\n事業専\n用割合', row => short(`${row.percent}%`)],
  [92, '㋷\n本年分の必要\n経費算入額\n(㋣×㋠)', 'expense'],
  [91, '㋦\n未償却残高\n（期末残高）', 'closing'],
  [92, '摘　　要', row => entry(row.note, {size: 7}), blank],
];
const HEADING_ROWS = 2.3;

function totalRow(name: string, total: Total): Part {
  return across(
    ...COLUMNS.map(([share, , cell, inTotal = struck], n): Share => {
      const part = typeof cell === 'string' ? yen(total[cell]) : inTotal;
      return [share, n === 0 ? label(name) : part];
    }),
  );
}

export function depreciationSums(form: keyof typeof TAGS): Sum[] {
  const {inRow, inLater, inTotal} = TAGS[form];
  return (Object.keys(inTotal) as (keyof Total)[]).map(key => ({
    total: inTotal[key],
    of: [inRow[key], inLater[key]],
  }));
}

/** 減価償却費の計算 */
export function depreciationBlock(form: keyof typeof TAGS, leaf: Leaf<AssetYear>): Block {
  const tags = TAGS[form];
  const rows = leaf.rows.map(rowOf);
  const later = leaf.later.length > 0 && totalOf(leaf.later);
  const total = totalOf([...leaf.rows, ...leaf.later]);
  const room = later ? rows.length : leaf.room;
  const columns = COLUMNS.map(([share, heading, cell]): Column<Row> => [
    share,
    label(form === 'white' ? heading.replace('割増（特別）', '特別') : heading, {size: 7, pad: 1}),
    typeof cell === 'string' ? row => yen(row[cell]) : cell,
  ]);
  const written = (row: Row) =>
    tagged(tags.inRow, {
      ...row,
      name: etaxText(row.name, 16),
      quantity: etaxText(row.quantity, 13),
      acquired: eraMonth(row.acquired),
      rate: {[tagAfter(tags.inRow.rate, 1)]: row.rate},
    });
  const drawn = down(
    [HEADING_ROWS + room, table(columns, rows, room, HEADING_ROWS)],
    later && totalRow(FURTHER_SHEETS, later),
    totalRow('計', total),
  );
  return {
    content: {
      [tags.table]: {
        [tags.row]: rows.map(written),
        [tags.later]: later && tagged(tags.inLater, {name: FURTHER_SHEETS, ...later}),
        [tags.total]: tagged(tags.inTotal, total),
      },
    },
    part: titled('○減価償却費の計算', heavy(drawn)),
  };
}

import {expect, test} from 'vitest';
import {layerOf} from '../../../../test/support/layerOf';
import {readWayPaid} from './wayPaid';

const paid = rows => layerOf(`合計|¥660\n${rows.replaceAll(' / ', '\n')}`);

test.each([
  ['お預り|¥1,000 / お釣り|¥340 / WAON会員募集中', 'cash'],
  ['現金|¥660', 'cash'],
  ['クレジット|¥660 / お預り|¥660 / お釣り|¥0', 'card'],
  ['支払区分|一括 / 金額|¥660', 'card'],
  ['交通系支払|¥660 / 残高|¥1,200', 'emoney'],
  ['商品券|¥500 / クレジット|¥160', null],
  ['VISAカードで5%割引', null],
])('%s is %s', async (rows, way) => expect(await readWayPaid(paid(rows), 660)).toBe(way));

test('a label that the first reading lost is read with its kana', async () => {
  const readKana = async lines => lines.map(line => ({...line, text: 'クレジット'}));
  expect(await readWayPaid({...paid('卜|¥660'), readKana}, 660)).toBe('card');
});

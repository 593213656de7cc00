import {expect, test} from 'vitest';
import {matchChain} from './matchChain';

test.each([
  ['変セブソーイルブン', 'セブン-イレブン'],
  ['FamiIyMart', 'FamilyMart'],
  ['LAWS0N', 'LAWSON'],
  ['ローソン 若葉一丁目店', 'ローソン'],
  ['マツモトキヨツ', 'マツモトキヨシ'],
  ['西日本旅客鉄道', '西日本旅客鉄道'],
  ['ドドールコーヒ-', 'ドトールコーヒー'],
])('%s is %s', (read, name) => expect(matchChain(read, false)?.name).toBe(name));

test.each([
  'ライフサポート',
  'ガストロノミー青山',
  '熊本市交通局',
  '北海道バス',
  '東京バス',
  'ロイヤルホテル',
  'サンドリア',
  'BLUE MOON',
  'GUCCI',
  '松屋町商店',
])('%s is no chain', read => expect(matchChain(read, false)).toBeNull());

test('text from a PDF is taken at its word', () => {
  expect(matchChain('マツモトキヨコ', true)).toBeNull();
});

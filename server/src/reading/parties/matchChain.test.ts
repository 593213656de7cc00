import {expect, test} from 'vitest';
import {matchChain} from './matchChain';

test.each([
  ['変セブソーイルブン', 'セブン-イレブン'],
  ['FamiIyMart', 'FamilyMart'],
  ['ダイソー マルエツ若葉店', 'ダイソー'],
  ['LAWS0N', 'LAWSON'],
  ['ローソン 若葉一丁目店', 'ローソン'],
  ['マツモトキヨツ', 'マツモトキヨシ'],
  ['西日本旅客鉄道', '西日本旅客鉄道'],
  ['ドドールコーヒ-', 'ドトールコーヒー'],
])('%s is %s', (read, name) => expect(matchChain({text: read, confidence: 0.8})?.name).toBe(name));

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
  '日本パーキング',
  '函館山ロープウェイ',
  '松屋町商店',
])('%s is no chain', read => expect(matchChain({text: read, confidence: 0.8})).toBeNull());

test('text from a PDF is taken at its word', () => {
  expect(matchChain({text: 'マツモトキヨコ', confidence: 1})).toBeNull();
});

test('a short name that was read clearly must match exactly', () => {
  expect(matchChain({text: 'ロープウェイ', confidence: 0.95})).toBeNull();
});

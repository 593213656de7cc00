import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {searchKey} from '@choba/core/text';
import search, {type Match} from 'approx-string-match';
import {cellsOf} from '../text/rows';
import type {Words} from '../text/textLayer';
import {CHAINS, LANDLORDS} from './chains';

type ChainMatch = {name: string; errors: number; isLandlord: boolean};

/** In each pair, the recognisers cannot tell the first from the second. */
const LOOK_ALIKES = new Map(
  '夕タ 力カ 工エ 口ロ 卜ト 二ニ 八ハ 才オ 千チ ソン ァア ィイ ゥウ ェエ ォオ ッツ ャヤ ュユ ョヨ 0o 1l il'
    .split(' ')
    .map(([read, meant]) => [read, meant]),
);

/** A name without what gets misread most: voicing marks, long vowels, sizes and punctuation. */
export function shapeOf(name: string): string {
  const letters = searchKey(name)
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]|ー|(?<=[ァ-ヿ]\p{M}?)一/gu, '');
  return Array.from(letters, letter => LOOK_ALIKES.get(letter) ?? letter).join('');
}

/** Kana and kanji that were read this surely are seldom wrong. A logo's letters still may be. */
const CLEAR = 0.9;

function allowedErrors(shape: string, confidence: number): number {
  if (shape.length < 5 || confidence === 1) {
    return 0;
  }
  const isKana = !/[a-z\p{sc=Han}]/u.test(shape);
  return Math.floor(isKana ? shape.length / (confidence < CLEAR ? 4 : 6) : (shape.length - 2) / 4);
}

const KNOWN = [...CHAINS, ...LANDLORDS].flatMap(names =>
  names.map(name => ({name, shape: shapeOf(name), isLandlord: LANDLORDS.includes(names)})),
);

/** A logo's emblem is read as up to this many stray characters. */
const STRAY = 3;

function standsAsAName(text: string, shape: string, {start, end, errors}: Match): boolean {
  const rest = text.slice(end);
  if (cellsOf(shape) - 2 * errors > (/[a-z]/.test(shape) ? 5 : 6)) {
    // With both strays and errors it is more likely another name: 日本パーキング, バーガーキング.
    const isLoose = start + errors > STRAY || (start > 1 && errors > 0 && shape.length < 7);
    return !isLoose && (!errors || rest.length <= STRAY || /[店社]$/.test(rest));
  }
  // A short name is also the start of other words: ライフ, ライフサポート.
  const isAlone = start + rest.length <= (shape.length > 4 ? 1 : 0);
  return isAlone || (shape.length > 2 && !start && !errors && rest.endsWith('店'));
}

/** The chain whose name a line begins with. */
export function matchChain({text: line, confidence}: Words): ChainMatch | null {
  const text = shapeOf(line);
  const matches = KNOWN.flatMap(({name, shape, isLandlord}) => {
    const maxErrors = allowedErrors(shape, confidence);
    const absent = sumBy(shape, letter => (text.includes(letter) ? 0 : 1));
    return (absent > maxErrors ? [] : search(text, shape, maxErrors))
      .filter(match => standsAsAName(text, shape, match))
      .map(({start, errors}) => {
        return {name, errors, isLandlord, merit: cellsOf(shape) - 5 * errors - start};
      });
  });
  return sortBy(matches, ({merit}) => -merit)[0] ?? null;
}

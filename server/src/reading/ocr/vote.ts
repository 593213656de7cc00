import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {Words} from '../text/textLayer';

/** The votes for one place in a line. The empty string is "nothing stands here". */
type Slot = Map<string, number>;
type Pair = {slot?: Slot; character?: string};

const KANA = /[ぁ-ヿ]/;
const KANJI = /\p{sc=Han}/u;
/** JIS level 1, rows 16 to 47 of the code table. A Chinese form is never among them. */
const COMMON_KANJI = new TextDecoder('euc-jp').decode(
  Uint8Array.from(
    Array.from({length: 2965}, (_, n) => [0xb0 + Math.floor(n / 94), 0xa1 + (n % 94)]).flat(),
  ),
);
/** Common in names, and unknown to the first reading, which puts something else there. */
const UNKNOWN_TO_FIRST = /[駅県営売塩渋沢円込団乗薬険広歳焼麺関鉄園児楽豊処専釧]/;

function leaderOf(slot: Slot): [character: string, weight: number] {
  return sortBy(slot, ([, weight]) => -weight)[0]!;
}

function mismatch(slot: Slot, character: string): number {
  const isAlike = (other: string) =>
    other && [KANA, KANJI].every(script => script.test(other) === script.test(character));
  return slot.has(character) ? 0 : [...slot.keys()].some(isAlike) ? 1 : 1.4;
}

/** Pairs a reading's characters with the slots, at the least edit distance. */
function align(slots: Slot[], text: string): Pair[] {
  const characters = [...text];
  type Path = {cost: number; pairs: Pair[]};
  const step = ({cost, pairs}: Path, extra: number, pair: Pair) => ({
    cost: cost + extra,
    pairs: [...pairs, pair],
  });
  let above: Path[] = [{cost: 0, pairs: []}];
  characters.forEach((character, n) => above.push(step(above[n]!, 1, {character})));
  for (const slot of slots) {
    const skip = slot.has('') ? 0.3 : 1;
    const row = [step(above[0]!, skip, {slot})];
    for (const [n, character] of characters.entries()) {
      const ways = [
        step(above[n]!, mismatch(slot, character), {slot, character}),
        step(above[n + 1]!, skip, {slot}),
        step(row[n]!, 1, {character}),
      ];
      row.push(sortBy(ways, ({cost}) => cost)[0]!);
    }
    above = row;
  }
  return above.at(-1)!.pairs;
}

function add(slot: Slot, character: string, weight: number): Slot {
  return slot.set(character, (slot.get(character) ?? 0) + weight);
}

const weightOf = ({confidence}: Words) => confidence ** 3;

/** Where the first reading has no say: it drops kana, or puts a kanji that looks like one. */
function isBeyondFirst(slot: Slot, character: string): boolean {
  const [leader] = leaderOf(slot);
  const isReliable = /[a-z\d]/i.test(character) || COMMON_KANJI.includes(character);
  const hasKana = KANA.test(leader || [...slot.keys()].join(''));
  return !isReliable || hasKana || UNKNOWN_TO_FIRST.test(leader);
}

/** Unsure of a voicing mark, Tesseract writes the kana once with each: ポボ. */
function withoutDoubles(text: string): string {
  return text
    .normalize('NFD')
    .replace(/(.)([\u3099\u309a])\1(?!\2)[\u3099\u309a]/g, '$1$2')
    .normalize('NFC');
}

/**
 * Tesseract errs differently at each width, so its tries vote on every character. The first reading
 * votes too, on the kanji and Latin letters that it knows better.
 */
export function vote(tries: Words[], first: Words): Words {
  let slots: Slot[] = [];
  let cast = 0;
  const unseen = (): Slot => new Map(cast ? [['', cast]] : []);
  for (const read of sortBy(tries, ({confidence}) => -confidence)) {
    slots = align(slots, read.text).map(({slot = unseen(), character = ''}) =>
      add(slot, character, weightOf(read)),
    );
    cast += weightOf(read);
  }
  const firstWeight = 0.6 * tries.length * weightOf(first);
  const winners = align(slots, first.text).map(({slot = unseen(), character}) =>
    leaderOf(
      add(
        slot,
        character ?? '',
        character && !isBeyondFirst(add(slot, '', 0), character) ? firstWeight : 0,
      ),
    ),
  );
  const agreement =
    sumBy(winners, ([, weight]) => Math.min(0.9, weight / tries.length)) /
    Math.max(1, winners.length);
  return {
    text: withoutDoubles(winners.map(([character]) => character).join('')),
    confidence: Math.cbrt(agreement),
  };
}

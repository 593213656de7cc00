import {headed, type Text, text} from '../text';
import {joined, NONE, type Part, type Told} from './telling';

type Fact = {label: Text; words: Text};

/** Each side has several lines where a whole group, such as a relative, is on that side alone. */
export type Difference = {label: Text; mine: Text[]; theirs: Text[]};

const within = (outer: Text | undefined, label: Text) => joined([outer, label], ' › ');

function isFilled({value}: Part): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(value) && value !== 'none';
}

/** All that a record says, leaving out what is blank, zero or unticked. */
export function factsOf(parts: readonly Part[], outer?: Text): Fact[] {
  return parts
    .filter(isFilled)
    .flatMap(({label, told}) =>
      Array.isArray(told)
        ? factsOf(told, within(outer, label))
        : {label: within(outer, label), words: told},
    );
}

function linesOf(told: Told): Text[] {
  if (!Array.isArray(told)) {
    return [told];
  }
  const lines = told
    .filter(isFilled)
    .flatMap(({label, told: inner}) =>
      Array.isArray(inner) ? [label, ...linesOf(inner)] : headed(label, inner),
    );
  return lines.length > 0
    ? lines
    : [told.length > 0 ? text('すべて0・空欄', 'All zero or blank') : NONE];
}

const wordsOf = (lines: readonly Text[]) => joined(lines).en;

/** Two ids can read alike, as two photos named image.jpg do. */
const identity = (part?: Part) => (typeof part?.value === 'string' ? part.value : null);

/** Where two versions of a record differ. */
export function differencesOf(
  mine: readonly Part[],
  theirs: readonly Part[],
  outer?: Text,
): Difference[] {
  const byKey = (parts: readonly Part[]) => new Map(parts.map(part => [part.key, part]));
  const [myParts, theirParts] = [byKey(mine), byKey(theirs)];
  return [...byKey([...mine, ...theirs]).values()].flatMap(({key, label}) => {
    const [a, b] = [myParts.get(key), theirParts.get(key)];
    const [myWords, theirWords] = [a?.told ?? NONE, b?.told ?? NONE];
    if (Array.isArray(myWords) && Array.isArray(theirWords)) {
      return differencesOf(myWords, theirWords, within(outer, label));
    }
    const sides = {mine: linesOf(myWords), theirs: linesOf(theirWords)};
    const same = wordsOf(sides.mine) === wordsOf(sides.theirs) && identity(a) === identity(b);
    return same ? [] : {label: within(outer, label), ...sides};
  });
}

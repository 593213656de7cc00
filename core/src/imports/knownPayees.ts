import {groupBy} from '../lists';
import {type Trade, TRADES} from './payeeTable';
import {plainWording} from './wording';

/** `brand` is null where only the payee's trade is known. */
export type KnownPayee = {trade: Trade; brand: string | null};

type Spelling = KnownPayee & {letters: string; startsWord: boolean; endsWord: boolean};

function scriptOf(letter: string): 'latin' | 'kana' | 'other' {
  if (letter >= 'a' && letter <= 'z') {
    return 'latin';
  }
  return letter >= 'ァ' && letter <= 'ー' ? 'kana' : 'other';
}

/** A short name has to stand alone, or "aws" would be found in "lawson" and ガス in ガスト. */
function spelling(written: string, payee: KnownPayee): Spelling {
  const letters = plainWording(written).replaceAll(' ', '');
  const latin = scriptOf(letters.charAt(0)) === 'latin';
  const isBrand = payee.brand !== null;
  const short = letters.length <= (latin ? 4 : isBrand ? 3 : 2);
  return {...payee, letters, startsWord: short || latin || isBrand, endsWord: short};
}

function spellingsOf(trade: Trade): Spelling[] {
  const listed = (list = '') => list.split(/\s+/).filter(Boolean);
  return [
    ...listed(trade.brands).flatMap(names => {
      const all = names.split('|');
      return all.map(name => spelling(name, {trade, brand: all[0] ?? name}));
    }),
    ...listed(trade.words).map(word => spelling(word, {trade, brand: null})),
  ];
}

const SPACE = 0x20;
const BY_FIRST_LETTER = groupBy(TRADES.flatMap(spellingsOf), ({letters}) => letters.charCodeAt(0));

/** Plain wording has the ご of ドコモご利用料金 in katakana too. */
const POLITE_WORD = /^(?:ゴ利用|ゴ請求|オ支払)/;

function isWordEdge(wording: string, at: number): boolean {
  const before = scriptOf(wording.charAt(at - 1));
  return (
    before === 'other' ||
    before !== scriptOf(wording.charAt(at)) ||
    POLITE_WORD.test(wording.slice(at))
  );
}

/** Spaces inside the name don't count: UBER EATS is "ubereats". */
function standsAt(wording: string, start: number, name: Spelling): boolean {
  let end = start;
  for (let n = 0; n < name.letters.length; n++) {
    end += wording.charCodeAt(end) === SPACE ? 1 : 0;
    if (wording.charCodeAt(end++) !== name.letters.charCodeAt(n)) {
      return false;
    }
  }
  return (
    (!name.startsWord || isWordEdge(wording, start)) && (!name.endsWord || isWordEdge(wording, end))
  );
}

/** A brand beats a word, and a longer name a shorter: Amazon Web Services is not the shop. */
function beats(name: Spelling, other: Spelling): boolean {
  return (name.brand === null) === (other.brand === null)
    ? name.letters.length > other.letters.length
    : name.brand !== null;
}

/** Looks for a listed name in plain wording. */
export function knownPayee(wording: string): KnownPayee | null {
  let best: Spelling | null = null;
  for (let at = 0; at < wording.length; at++) {
    for (const name of BY_FIRST_LETTER.get(wording.charCodeAt(at)) ?? []) {
      if ((!best || beats(name, best)) && standsAt(wording, at, name)) {
        best = name;
      }
    }
  }
  return best;
}

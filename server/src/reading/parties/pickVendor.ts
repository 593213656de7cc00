import {MAX_NAME_LENGTH, MAX_VENDOR_CANDIDATES} from '@choba/core/documents/receiptReading';
import {sortBy} from '@choba/core/lists';
import {searchKey} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import search from 'approx-string-match';
import type {Transcript} from '../fields/picked';
import {HOUSE_STYLES} from './chains';
import {matchChain, shapeOf} from './matchChain';
import type {NameLine} from './nameLines';
import {ADDRESS, COMPANY_FORM, couldBeName, HONORIFIC, tidyName, TRADE} from './names';

export type PickedVendor = {candidates: string[]; sure: boolean; chain?: string};

type Candidate = {name: string; score: number; sure: boolean; chain?: string; garbled?: boolean};

const BRANCH = /(?<![商書酒茶貨門琲理])店$|営業所$|駅$|発行$/;
const LEGIBLE = 0.85;
const FLAWLESS = 0.92;
/** The place of large print at the very top. */
const LOGO_PLACE = 3.5;

function asChain({line, placeScore}: NameLine): Candidate[] {
  const printed = tidyName(line.text);
  const match = matchChain({...line, text: printed.replace(COMPANY_FORM, '')});
  if (
    !match ||
    HONORIFIC.test(printed) ||
    (match.isLandlord && (ADDRESS.test(printed) || /モール|タウン/.test(printed)))
  ) {
    return [];
  }
  const isWhole =
    line.confidence >= LEGIBLE &&
    couldBeName(printed) &&
    searchKey(printed.replace(COMPANY_FORM, '')).startsWith(searchKey(match.name));
  const weight = match.isLandlord && BRANCH.test(printed) ? 0 : couldBeName(printed) ? 7 : 2;
  const hasMore = printed.length > match.name.length + 1;
  return [
    {
      name: isWhole && hasMore ? printed : match.name,
      score: placeScore + weight - match.errors,
      sure: weight === 7 && match.errors < 2,
      chain: match.name,
    },
  ];
}

/** A logo is often repeated in plain type, which reads better. */
function echoes(name: string, other: string): boolean {
  const [shape, otherShape] = [shapeOf(name), shapeOf(other.replace(COMPANY_FORM, ''))];
  return (
    otherShape.length >= 2 &&
    search(shape, otherShape, Math.floor(otherShape.length * 0.4)).length > 0
  );
}

function asPrinted({line, placeScore}: NameLine, all: readonly NameLine[]): Candidate[] {
  const name = tidyName(line.text);
  if (!couldBeName(name) || line.confidence < 0.4) {
    return [];
  }
  const isCompany = COMPANY_FORM.test(name);
  const isEchoed = all.some(
    ({line: other}) =>
      other !== line && couldBeName(tidyName(other.text)) && echoes(name, tidyName(other.text)),
  );
  const isClearLogo = placeScore >= LOGO_PLACE && line.confidence >= FLAWLESS;
  const wording = isCompany ? 3.2 : TRADE.test(name) || isClearLogo ? 1.5 : 0;
  const isBareBranch = BRANCH.test(name) && !isEchoed && !isCompany;
  const score =
    placeScore +
    wording +
    (isEchoed ? 2 : 0) -
    (isBareBranch ? (name.length > 9 ? 0.7 : 2.8) : 0) -
    8 * Math.max(0, FLAWLESS - line.confidence);
  const garbled = line.confidence < LEGIBLE;
  return [{name, score, sure: score > 5 && !garbled, garbled}];
}

function byHouseStyle(rows: Transcript): Candidate[] {
  const text = rows.join('\n').replaceAll(' ', '');
  return HOUSE_STYLES.filter(([, ...signs]) => signs.every(sign => sign.test(text))).map(
    ([name]) => ({name, score: 9, sure: true, chain: name}),
  );
}

/** The names on the paper that may be its issuer's, the likeliest first. */
export function pickVendor(lines: readonly NameLine[], rows: Transcript): PickedVendor {
  const ranked = sortBy(
    [
      ...lines.flatMap(asChain),
      ...byHouseStyle(rows),
      ...lines.flatMap(line => asPrinted(line, lines)),
    ],
    ({score}) => -score,
  );
  // A garbled best guess can be corrected, but nobody would choose a garbled alternative.
  const offered = ranked.filter(({garbled}, n) => n === 0 || !garbled);
  const names = new Set(offered.map(({name}) => fitWords(name, MAX_NAME_LENGTH)));
  return {
    candidates: [...names].slice(0, MAX_VENDOR_CANDIDATES),
    sure: ranked[0]?.sure ?? false,
    chain: ranked[0]?.chain,
  };
}

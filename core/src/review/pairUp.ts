import {daysBetween} from '../dates';
import {groupBy, sortBy} from '../lists';
import type {Leg} from './legs';
import type {Taking} from './search';

/** No search looks further than this into equal candidates, which keeps each one linear. */
const MOST_TRIED = 40;

/** Gives a look-up of the first free items under a key, in their order. */
export function shelve<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
  isFree: (item: Item) => boolean,
): (key: Key) => Item[] {
  const shelves = groupBy([...items].reverse(), keyOf);
  return key => {
    const lastFirst = shelves.get(key) ?? [];
    const front: Item[] = [];
    for (let n = lastFirst.length - 1; n >= 0 && front.length < MOST_TRIED; n--) {
      if (isFree(lastFirst[n]!)) {
        front.push(lastFirst[n]!);
      } else {
        lastFirst.splice(n, 1);
      }
    }
    return front;
  };
}

type Rule<Seeker, Offer> = {
  /** Two legs can pair only if they share a key. */
  keysOf(leg: Leg): (string | number)[];
  /** How far the offer may be dated before and after the seeker. */
  days: {before: number; after: number};
  fits(seeker: Seeker, offer: Offer): boolean;
};

/** Gives each seeker one offer at most, pairing those closest in date first. */
export function pairUp<Seeker extends Leg, Offer extends Leg>(
  seekers: readonly Seeker[],
  offers: readonly Offer[],
  {keysOf, days: {before, after}, fits}: Rule<Seeker, Offer>,
  {isFree, take}: Taking,
): [Seeker, Offer][] {
  const keyed = <L extends Leg>(legs: readonly L[]) =>
    groupBy(
      legs.filter(isFree).flatMap(leg => keysOf(leg).map(key => ({key, leg}))),
      ({key}) => key,
    );
  const dated = <L extends Leg>({leg}: {leg: L}) => ({
    leg,
    day: daysBetween('2000-01-01', leg.date),
  });
  const offered = keyed(seekers.length > 0 ? offers : []);
  const looking = [...keyed(offered.size > 0 ? seekers : [])]
    .filter(([key]) => offered.has(key))
    .flatMap(([key, alike]) => {
      const offersOn = shelve(
        offered.get(key)!.map(dated),
        ({day}) => day,
        ({leg}) => isFree(leg),
      );
      return alike.map(seeker => ({...dated(seeker), offersOn}));
    });

  const pairs: [Seeker, Offer][] = [];
  const gaps = Array.from({length: before + after + 1}, (_, n) => after - n);
  for (const gap of sortBy(gaps, Math.abs)) {
    for (const {leg, day, offersOn} of looking) {
      const offer =
        isFree(leg) &&
        offersOn(day + gap).find(other => other.leg.entry !== leg.entry && fits(leg, other.leg));
      if (offer) {
        take(leg, offer.leg);
        pairs.push([leg, offer.leg]);
      }
    }
  }
  return pairs;
}

import {hash} from 'node:crypto';

export type Dice = {chance(share: number): boolean; pick<T>(items: readonly T[]): T | undefined};

export function diceFor(seed: number): Dice {
  let throws = 0;
  const next = () => hash('sha1', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  return {chance: share => next() < share, pick: items => items[Math.floor(next() * items.length)]};
}

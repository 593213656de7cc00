export type Step = {yen: number; balanceYen: number | null};

/** How far the balance moved at each step, or null where the file does not show it. */
export function balanceChanges(steps: readonly Pick<Step, 'balanceYen'>[]): (number | null)[] {
  return steps.map(({balanceYen}, index) => {
    const before = steps[index - 1]?.balanceYen ?? null;
    return balanceYen === null || before === null ? null : balanceYen - before;
  });
}

/** How many steps, taken in this order, move the balance by their amount in either direction. */
export function sizesExplained(steps: readonly Step[]): number {
  const changes = balanceChanges(steps);
  return steps.filter(({yen}, index) => changes[index] === yen || changes[index] === -yen).length;
}

/** How many steps move the balance by their signed amount, with the newest either first or last. */
export function signsExplained(steps: readonly Step[]): number {
  const counts = [steps, steps.toReversed()].map(ordered => {
    const changes = balanceChanges(ordered);
    return ordered.filter(({yen}, index) => changes[index] === yen).length;
  });
  return Math.max(...counts);
}

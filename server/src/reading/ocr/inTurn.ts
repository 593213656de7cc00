/** An asynchronous `map` that finishes each item before it starts the next. */
export async function inTurn<T, R>(
  items: Iterable<T>,
  work: (item: T) => Promise<R>,
): Promise<R[]> {
  const results = [];
  for (const item of items) {
    results.push(await work(item));
  }
  return results;
}

/** The same with two items under way, one for each thread. A failure leaves nothing running. */
export async function twoAtATime<T, R>(
  items: readonly T[],
  work: (item: T) => Promise<R>,
): Promise<R[]> {
  const results: R[] = [];
  const waiting = items.entries();
  const lane = () => inTurn(waiting, async ([n, item]) => (results[n] = await work(item)));
  const lanes = [lane(), lane()];
  await Promise.all(lanes).finally(() => Promise.allSettled(lanes));
  return results;
}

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

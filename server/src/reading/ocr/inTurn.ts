import pLimit from 'p-limit';

export const THREADS = 2;
const whenAThreadIsFree = pLimit(THREADS);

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

/** The same with every item under way. A failure leaves nothing running. */
export async function together<T, R>(
  items: readonly T[],
  work: (item: T) => Promise<R>,
): Promise<R[]> {
  const results = items.map(item => work(item));
  await Promise.allSettled(results);
  return Promise.all(results);
}

/** Gives each job one of `THREADS` engines to itself. Engines of every kind share those threads. */
export function sharing<Engine>(
  engines: readonly Engine[],
): <R>(job: (engine: Engine) => Promise<R>) => Promise<R> {
  const idle = [...engines];
  return job =>
    whenAThreadIsFree(() => {
      const engine = idle.pop()!;
      return job(engine).finally(() => idle.push(engine));
    });
}

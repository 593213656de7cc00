import {expect, test, vi} from 'vitest';
import {onDemand} from './onDemand';

test('lines that ask at once share one engine, until it is released', async () => {
  const lazy = onDemand(async () => ({release: vi.fn()}));
  const [first, second] = await Promise.all([lazy.get(), lazy.get()]);
  expect(second).toBe(first);
  await lazy.release();
  expect(first.release).toHaveBeenCalledOnce();
  expect(await lazy.get()).not.toBe(first);
});

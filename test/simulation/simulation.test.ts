import {expect, test, vi} from 'vitest';
import {serverForFile} from '../support/serverForFile';
import {simulate} from './simulate';

const server = await serverForFile();
// On a slow machine the half-minute sync could otherwise fall inside a seed.
vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});

test.each([1, 2, 3, 4, 5, 6])(
  'devices converge and keep every promise with seed %i',
  async seed => {
    await expect(simulate(server, seed)).resolves.toHaveProperty('entries');
  },
);

test('a seed plays the same way twice', async () => {
  expect(await simulate(server, 7)).toEqual(await simulate(server, 7));
});

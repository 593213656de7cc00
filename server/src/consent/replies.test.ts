import {expect, test} from 'vitest';
import {z} from 'zod';
import {readReply} from './replies';

test('only a whole, well-shaped success is an answer', async () => {
  const read = (body, status = 200) => readReply(new Response(body, {status}), z.string());
  const endless = new ReadableStream({pull: stream => stream.enqueue(new Uint8Array(1_000_000))});
  expect(await read('"受付"')).toBe('受付');
  await expect(read('"受付"', 503)).rejects.toMatchObject({code: 503});
  await expect(read('{}')).rejects.toThrow(z.ZodError);
  await expect(read(endless)).rejects.toThrow('too much');
});

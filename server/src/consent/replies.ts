import type {z} from 'zod';

const MAX_REPLY_BYTES = 10 * 1024 * 1024;

/** An outside service's answer. It rejects on anything but a whole, well-shaped success. */
export async function readReply<T>(reply: Response, schema: z.ZodType<T>): Promise<T> {
  if (!reply.ok || !reply.body) {
    await reply.body?.cancel();
    throw Object.assign(new Error('The service gave no answer'), {code: reply.status});
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of reply.body) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) {
      throw new Error('The service sent too much');
    }
    chunks.push(chunk);
  }
  return schema.parse(JSON.parse(Buffer.concat(chunks).toString()));
}

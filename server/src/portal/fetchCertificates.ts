import {MAX_UPLOAD_BYTES} from '@choba/core/records/document';
import {fitWords} from '@choba/core/validation';
import {z} from 'zod';
import type {OutsideService} from '../consent/outsideService';

export type PortalFile = {fileName: string; bytes: Buffer};

const MAX_CERTIFICATES = 200;

const replySchema = z.object({
  certificates: z.array(z.object({name: z.string(), content: z.string()})).max(MAX_CERTIFICATES),
});

async function boundedText(body: AsyncIterable<Uint8Array>): Promise<string> {
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > MAX_UPLOAD_BYTES) {
      throw new Error('The portal sent too much');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** The one call of docs/services/portal.md. Rejects on anything but a whole, well-shaped answer. */
export async function fetchCertificates(
  portal: OutsideService,
  accessToken: string,
  taxYear: number,
): Promise<PortalFile[]> {
  const reply = await portal.request(accessToken, `/certificates?year=${taxYear}`);
  if (!reply.ok || !reply.body) {
    await reply.body?.cancel();
    throw new Error(`The portal answered ${reply.status}`);
  }
  const {certificates} = replySchema.parse(JSON.parse(await boundedText(reply.body)));
  return certificates.map(({name, content}) => ({
    fileName: fitWords(name, 200),
    bytes: Buffer.from(content, 'base64'),
  }));
}

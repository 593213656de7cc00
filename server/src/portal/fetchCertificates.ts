import {fitWords} from '@choba/core/validation';
import {z} from 'zod';
import type {OutsideService} from '../consent/outsideService';
import {readReply} from '../consent/replies';

export type PortalFile = {fileName: string; bytes: Buffer};

const MAX_CERTIFICATES = 200;

const replySchema = z.object({
  certificates: z.array(z.object({name: z.string(), content: z.string()})).max(MAX_CERTIFICATES),
});

/** The one call of docs/services/portal.md. Rejects on anything but a whole, well-shaped answer. */
export async function fetchCertificates(
  portal: OutsideService,
  accessToken: string,
  taxYear: number,
): Promise<PortalFile[]> {
  const reply = await portal.request(accessToken, `/certificates?year=${taxYear}`);
  const {certificates} = await readReply(reply, replySchema);
  return certificates.map(({name, content}) => ({
    fileName: fitWords(name, 200),
    bytes: Buffer.from(content, 'base64'),
  }));
}

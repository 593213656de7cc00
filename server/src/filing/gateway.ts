import {XTX_MIME} from '@choba/core/api/filing';
import {MAX_GATEWAY_MESSAGE} from '@choba/core/records/submission';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import {z} from 'zod';
import type {OutsideService} from '../consent/outsideService';
import {readReply} from '../consent/replies';
import type {Services} from '../services';

// The calls of docs/services/gateway.md. Each rejects unless it got a well-shaped answer, so that
// silence or a proxy's error page is never taken for "it did not arrive".

const NOT_CONFIGURED = text(
  'このサーバーからはe-Taxに送信できません。e-Tax用のファイルを保存して、e-Taxソフトから送信してください',
  'This server cannot send to e-Tax. Save the e-Tax file, and send it with e-Tax’s own software',
);

const instant = z.iso.datetime({offset: true}).transform(sent => new Date(sent).toISOString());

const receipt = z.object({
  receiptNo: z.string().regex(/^[\w-]{1,40}$/),
  receivedAt: instant,
  immediateNotice: z.string(),
  finalNotice: z.string().optional(),
});

const answerSchema = z.discriminatedUnion('status', [
  z.object({status: z.literal('unknown')}),
  z.object({status: z.literal('closed')}),
  receipt.extend({status: z.literal('received')}),
  receipt.required().extend({status: z.literal('accepted')}),
  receipt.partial().extend({
    status: z.literal('rejected'),
    message: z.string().transform(words => fitWords(words, MAX_GATEWAY_MESSAGE)),
  }),
]);
export type GatewayAnswer = z.infer<typeof answerSchema>;

export function gatewayOf({gateway}: Services): OutsideService {
  if (!gateway) {
    throw new Refusal('notConfigured', NOT_CONFIGURED);
  }
  return gateway;
}

const answerIn = (reply: Response) => readReply(reply, answerSchema);

export async function sendReturn(
  gateway: OutsideService,
  reference: string,
  cardToken: string,
  xtx: Buffer,
): Promise<GatewayAnswer> {
  const upload = {method: 'PUT', headers: {'Content-Type': XTX_MIME}, body: new Uint8Array(xtx)};
  return answerIn(await gateway.request(cardToken, `/submissions/${reference}`, upload));
}

export async function askAbout(gateway: OutsideService, reference: string): Promise<GatewayAnswer> {
  return answerIn(await gateway.request(await gateway.ownToken(), `/submissions/${reference}`));
}

/** Has the gateway turn away a copy that is still on its way. If one got in first, it says so. */
export async function closeReference(
  gateway: OutsideService,
  reference: string,
): Promise<GatewayAnswer> {
  const token = await gateway.ownToken();
  return answerIn(
    await gateway.request(token, `/submissions/${reference}/close`, {method: 'POST'}),
  );
}

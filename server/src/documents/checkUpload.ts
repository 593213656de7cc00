import {refuseField} from '@choba/core/refusal';
import type {Text} from '@choba/core/text';
import pLimit from 'p-limit';
import {acceptedMime} from '../reading/acceptedMime';
import {checkFile, PDF} from '../reading/checkFile';
import {threadRunning} from '../support/thread';

/** sharp shares libuv's four threads with file access, which must not have to wait for it. */
const twoAtATime = pLimit(2);
/** A damaged PDF can keep PDFium busy for seconds, so it is opened off the main thread. */
const checker = threadRunning<Buffer, Text | null>(new URL('./checkThread.ts', import.meta.url));

async function checkPdf(bytes: Buffer): Promise<string> {
  const reason = await checker.ask(bytes);
  if (reason) {
    throw refuseField('file', reason);
  }
  return PDF;
}

/** `checkFile`, without holding up other requests. */
export async function checkUpload(bytes: Buffer): Promise<string> {
  return (await acceptedMime(bytes)) === PDF ? checkPdf(bytes) : twoAtATime(checkFile, bytes);
}

import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {refuseField} from '@choba/core/refusal';
import type {Text} from '@choba/core/text';
import pLimit from 'p-limit';
import {acceptedMime} from '../reading/acceptedMime';
import {checkFile, PDF} from '../reading/checkFile';

/** sharp shares libuv's four threads with file access, which must not have to wait for it. */
const twoAtATime = pLimit(2);
const oneAtATime = pLimit(1);

let thread: Worker | undefined;

/** On Node 20 a thread does not inherit the loader that runs TypeScript. */
const THREAD_START = `
  const {loader, entry} = require('node:worker_threads').workerData;
  import(loader).then(tsx => tsx.register()).then(() => import(entry));`;

function startThread(): Worker {
  const workerData = {
    loader: import.meta.resolve('tsx/esm/api'),
    entry: new URL('./checkThread.ts', import.meta.url).href,
  };
  const started = new Worker(THREAD_START, {eval: true, execArgv: [], workerData});
  return started.on('error', () => (thread = undefined));
}

/** A damaged PDF can keep PDFium busy for seconds, so it is opened off the main thread. */
async function checkPdf(bytes: Buffer): Promise<string> {
  const checker = (thread ??= startThread());
  checker.ref();
  checker.postMessage(bytes);
  const [reason] = (await once(checker, 'message')) as [Text | null];
  checker.unref();
  if (reason) {
    throw refuseField('file', reason);
  }
  return PDF;
}

/** `checkFile`, without holding up other requests. */
export async function checkUpload(bytes: Buffer): Promise<string> {
  return (await acceptedMime(bytes)) === PDF
    ? oneAtATime(checkPdf, bytes)
    : twoAtATime(checkFile, bytes);
}

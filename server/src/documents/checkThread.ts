import {parentPort} from 'node:worker_threads';
import {Refusal} from '@choba/core/refusal';
import {checkFile} from '../reading/checkFile';

// Answers each file with the reason to refuse it, or null. Any other error ends the thread.
parentPort!.on('message', async (bytes: Uint8Array) => {
  const reason = await checkFile(Buffer.from(bytes)).then(
    () => null,
    (error: unknown) => (error instanceof Refusal ? error.reason : Promise.reject(error)),
  );
  parentPort!.postMessage(reason);
});

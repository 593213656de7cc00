import {Refusal} from '@choba/core/refusal';
import {checkFile} from '../reading/checkFile';
import {answerWith} from '../support/thread';

// The reason to refuse the file, or null.
answerWith((bytes: Uint8Array) =>
  checkFile(Buffer.from(bytes)).then(
    () => null,
    (error: unknown) => (error instanceof Refusal ? error.reason : Promise.reject(error)),
  ),
);

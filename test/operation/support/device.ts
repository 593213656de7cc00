import type {Mail} from '@choba/server/support/mailer';
import {onTestFinished} from 'vitest';
import type {Data} from '../../../src/store/replica/data';
import {createRuntime} from '../../../src/store/runtime';
import {selectAll} from '../../../src/store/selectors';
import type {Workspace} from '../../../src/store/workspace';
import {accepted, codeMailedTo, httpClient} from '../../support/apiUser';
import {emptyDisk, memoryPlatform} from '../../support/memoryPlatform';

type Device = {
  signIn(email: string): Promise<void>;
  /** Null once the server has ended the session. */
  workspace(): Workspace | null;
  sync(): Promise<void>;
  /** While offline it saves as ever, and sends nothing until `sync`. */
  goOffline(): void;
  data(): Data;
  entries(): ReturnType<typeof selectAll.entries>;
};

/** The app's real store and sync code on a phone in memory, for the length of one test. */
export async function aDevice({url, mailbox}: {url: string; mailbox: Mail[]}): Promise<Device> {
  let tellConnected = (_connected: boolean) => {};
  const runtime = createRuntime({
    ...memoryPlatform(emptyDisk()),
    watchConnection(_probe, listener) {
      tellConnected = listener;
      return () => {};
    },
  });
  onTestFinished(() => runtime.workspace()?.close());
  await runtime.start();
  const sync = async () => runtime.workspace()?.sync();
  return {
    sync,
    workspace: runtime.workspace,
    goOffline: () => tellConnected(false),
    data: () => runtime.store.getState().data,
    entries: () => selectAll.entries(runtime.store.getState()),
    async signIn(email) {
      await accepted(httpClient(url).post('/auth/code', {email}));
      await runtime.signIn(url, email, codeMailedTo(mailbox, email));
      await sync();
    },
  };
}

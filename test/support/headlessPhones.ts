import type {JournalEntry} from '@choba/core/records/entry';
import {onTestFinished} from 'vitest';
import {createRuntime} from '../../src/store/runtime';
import {selectAll} from '../../src/store/selectors';
import {codeMailedTo, httpClient} from './apiUser';
import {emptyDisk, memoryPlatform} from './memoryPlatform';
import {anEntry, aProfile} from './records';
import type {TestServer} from './testServer';

/** Users of that server, and phones that run the real store and sync code with no screens. */
export function headlessPhones(server: TestServer) {
  async function aFiler() {
    const user = await server.signIn();
    const profile = await user.save('profiles', aProfile());
    return {...user, profile, email: user.session.user.email};
  }

  async function aPhone(disk = emptyDisk(), faultFor?: Parameters<typeof memoryPlatform>[1]) {
    const platform = memoryPlatform(disk, faultFor);
    // It believes that it is offline, and so syncs only when the test says.
    platform.watchConnection = (_url, listener) => {
      listener(false);
      return () => {};
    };
    const runtime = createRuntime(platform);
    onTestFinished(() => runtime.workspace()?.close());
    await runtime.start();
    const state = runtime.store.getState;
    const sync = () =>
      runtime
        .workspace()
        ?.sync()
        .catch(() => {});
    return {
      ...runtime,
      ...{disk, platform, state, sync},
      descriptions: () => selectAll.entries(state()).map(entry => entry.description),
      problems: () => state().data.outbox.map(pending => pending.problem),
      add: (changes?: Partial<JournalEntry>) =>
        runtime.workspace()!.save('entries', {...anEntry(changes), version: 0}),
      async signInAs({email}: {email: string}) {
        await httpClient(server.url).post('/auth/code', {email});
        await runtime.signIn(server.url, email, codeMailedTo(server.mailbox, email));
        await sync();
      },
    };
  }

  return {aFiler, aPhone};
}

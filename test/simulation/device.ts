import {setTimeout as pause} from 'node:timers/promises';
import type {Local} from '../../src/store/replica/view';
import {createRuntime, type Runtime} from '../../src/store/runtime';
import type {RootState} from '../../src/store/store';
import {codeMailedTo, httpClient} from '../support/apiUser';
import {TEST_START} from '../support/clock';
import {emptyDisk, type Fault, memoryPlatform} from '../support/memoryPlatform';
import type {TestServer} from '../support/testServer';
import type {Dice} from './dice';
import type {Link} from './link';

const YEAR_MS = 365 * 86_400_000;
const DISK_FAILURE_RATE = 0.06;

/** The real store and sync code on an unreliable disk, with a wrong clock. */
export class SimulatedDevice {
  runtime!: Runtime;
  diskIsFaulty = false;
  /** An entry as it was when the user opened it for editing. */
  openForm: Local<'entries'> | undefined;
  private readonly disk = emptyDisk();
  private life = {killed: false};

  constructor(
    readonly link: Link,
    private readonly dice: Dice,
  ) {}

  get state(): RootState {
    return this.runtime.store.getState();
  }

  async launch(): Promise<void> {
    const life = (this.life = {killed: false});
    const skew = this.dice.pick([-YEAR_MS, -60_000, 0, 3 * YEAR_MS])!;
    const faultFor = (): Fault => {
      if (life.killed) {
        return 'fail';
      }
      const fails = this.diskIsFaulty && this.dice.chance(DISK_FAILURE_RATE);
      return fails ? this.dice.pick(['fail', 'failLate'] as const)! : null;
    };
    this.runtime = createRuntime({
      ...memoryPlatform(this.disk, faultFor),
      now: () => new Date(TEST_START + skew),
    });
    await this.runtime.start();
  }

  /** From this instant nothing more reaches the disk or the network. */
  async kill(): Promise<void> {
    this.life.killed = true;
    this.openForm = undefined;
    await this.runtime.workspace()?.close();
    while (this.link.inFlight) {
      this.link.inFlight.finish();
      await this.comeToRest();
    }
  }

  async signIn(server: TestServer, email: string): Promise<void> {
    await server.services.db.rows('DELETE FROM rate_limits');
    await httpClient(server.url).post('/auth/code', {email});
    this.openForm = undefined;
    await this.runtime.signIn(this.link.url, email, codeMailedTo(server.mailbox, email));
  }

  /** Waits until it is idle or waiting on the network, which is what makes a seed repeatable. */
  async comeToRest(): Promise<void> {
    do {
      await pause();
    } while (this.state.status.syncing && !this.link.inFlight);
  }
}

import assert from 'node:assert/strict';
import {sortBy} from '@choba/core/lists';
import {Refusal} from '@choba/core/refusal';
import {aProfile} from '../support/records';
import type {TestServer} from '../support/testServer';
import {SimulatedDevice} from './device';
import {diceFor} from './dice';
import {startLink} from './link';
import {entriesOn, getBackIn, MOVES, settleProblem, type World} from './moves';
import {Promises} from './promises';

const TURNS = 120;

// As in a release. Otherwise redux-persist logs each of the writes that are made to fail.
process.env.NODE_ENV = 'production';

type Tally = {entries: number; conflicts: number; refusals: number};

/** The app may say no. It may not fail in any other way. */
function allowRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) {
    throw error;
  }
}

/** With every fault switched off, syncs until no device has anything more to send or fetch. */
async function converge(devices: readonly SimulatedDevice[], world: World): Promise<void> {
  for (const device of devices) {
    Object.assign(device, {diskIsFaulty: false, openForm: undefined});
    device.link.holding = false;
    device.link.inFlight?.finish();
    await device.runtime.workspace()?.sync().catch(allowRefusal);
    await getBackIn(device, world);
    // A device that could not read its data learns only now that its sign-in has ended.
    await device.comeToRest();
    await getBackIn(device, world);
    await device.comeToRest();
  }
  for (const device of devices) {
    await device.runtime.workspace()!.sync();
  }
}

async function play(devices: readonly SimulatedDevice[], world: World): Promise<Tally> {
  const {server, email, dice, promises} = world;
  for (const device of devices) {
    await device.launch();
    await device.signIn(server, email);
    await device.comeToRest();
    device.diskIsFaulty = device.link.holding = true;
  }
  for (let turn = 0; turn < TURNS; turn++) {
    const device = dice.pick(devices)!;
    await dice.pick(MOVES)!(device, world).catch(allowRefusal);
    await device.comeToRest();
  }

  await converge(devices, world);
  const observer = await server.signIn(email);
  const waiting = () => devices.flatMap(device => device.state.data.outbox);
  const problems = waiting().map(pending => pending.problem?.kind);
  assert(!problems.includes(undefined), 'a change is stuck with no reason');
  promises.verify(await observer.list('entries'), waiting());

  while (waiting().length > 0) {
    await settleProblem(
      devices.find(device => device.state.data.outbox.length > 0)!,
      world,
    );
    await Promise.all(devices.map(device => device.comeToRest()));
  }
  await converge(devices, world);
  const onServer = sortBy(await observer.list('entries'), entry => entry.description);
  promises.verify(onServer, []);
  devices.forEach(device => assert.deepEqual(entriesOn(device), onServer));
  const conflicts = problems.filter(kind => kind === 'conflict').length;
  return {entries: onServer.length, conflicts, refusals: problems.length - conflicts};
}

/** Plays one user's two or three devices through faults. Throws if a promise is broken. */
export async function simulate(server: TestServer, seed: number): Promise<Tally> {
  const dice = diceFor(seed);
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  const links = await Promise.all(
    Array.from({length: dice.pick([2, 3])!}, () => startLink(server.url)),
  );
  const devices = links.map(link => new SimulatedDevice(link, dice));
  try {
    return await play(devices, {
      server,
      email: user.session.user.email,
      dice,
      promises: new Promises(),
      strays: [],
    });
  } finally {
    await Promise.all(devices.map(device => device.kill().then(device.link.close)));
  }
}

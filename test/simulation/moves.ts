import assert from 'node:assert/strict';
import {sortBy} from '@choba/core/lists';
import {type Local, localRecord} from '../../src/store/replica/view';
import {selectAll} from '../../src/store/selectors';
import {newRecord, type Workspace} from '../../src/store/workspace';
import {PICKED_PHOTO} from '../support/photo';
import {anEntry} from '../support/records';
import type {TestServer} from '../support/testServer';
import type {SimulatedDevice} from './device';
import type {Dice} from './dice';
import type {InFlight} from './link';
import type {Promises} from './promises';

export type World = {
  server: TestServer;
  email: string;
  dice: Dice;
  promises: Promises;
  /** Requests that the network may yet deliver, for the first time or again. */
  strays: InFlight[];
};

type Move = (device: SimulatedDevice, world: World) => Promise<unknown>;

export function entriesOn(device: SimulatedDevice): Local<'entries'>[] {
  return sortBy(selectAll.entries(device.state), entry => entry.description);
}

/** A move that needs the app to be past sign-in and its first sync. */
const inApp =
  (move: (workspace: Workspace, ...rest: Parameters<Move>) => Promise<unknown>): Move =>
  async (device, world) => {
    const workspace = device.runtime.workspace();
    return workspace && device.state.data.marks.complete && move(workspace, device, world);
  };

async function saveMarked(
  workspace: Workspace,
  device: SimulatedDevice,
  {dice, promises}: World,
  entry: Local<'entries'>,
) {
  const mark = promises.newMark();
  const record = {...entry, description: `${entry.description} ${mark}`.trim()};
  const photo =
    dice.chance(0.15) &&
    (await workspace.stageDocument(PICKED_PHOTO, {
      taxYear: 2026,
      kind: 'receipt',
      awaitingReview: false,
    }));
  const saved = await workspace
    .apply(
      photo
        ? [photo, {save: 'entries', record: {...record, documentId: photo.record.id}}]
        : [{save: 'entries', record}],
    )
    .then(
      () => true,
      () => false,
    );
  const shown =
    localRecord(device.state.data, 'entries', entry.id)?.description === record.description;
  assert.equal(shown, saved, 'the screen and the answer to saving disagree');
  if (saved) {
    promises.shownAsSaved(mark);
  }
}

const add = inApp((workspace, device, world) =>
  saveMarked(workspace, device, world, {...anEntry({description: ''}), ...newRecord()}),
);

/** Often takes two turns, so that the entry can change while its form is open. */
const edit = inApp(async (workspace, device, world) => {
  const entry = device.openForm ?? world.dice.pick(entriesOn(device).slice(0, 2));
  device.openForm = world.dice.chance(0.5) ? entry : undefined;
  return entry && !device.openForm && saveMarked(workspace, device, world, entry);
});

const remove = inApp(async (workspace, device, {dice, promises}) => {
  const entry = dice.pick(entriesOn(device).slice(0, 2));
  if (entry && !device.openForm) {
    promises.giveUp(entry.id, entry);
    await workspace.remove('entries', entry);
    promises.shownAsDeleted(entry.id);
  }
});

/** Locking the year on one device makes the server refuse what the others send. */
const toggleLock = inApp(async (workspace, _device, {dice}) =>
  workspace.update('profiles', '2026', held => ({
    ...held!,
    locked: !held!.locked && dice.chance(0.3),
  })),
);

export const settleProblem = inApp(async (workspace, device, {dice, promises}) => {
  const pending = dice.pick(device.state.data.outbox.filter(each => each.problem));
  if (!pending || device.openForm) {
    return;
  }
  if (dice.chance(0.4)) {
    promises.giveUp(pending.id, pending.record);
    return workspace.discard(pending);
  }
  if (pending.problem?.kind === 'conflict') {
    promises.giveUp(pending.id, pending.problem.theirs.record);
  }
  return workspace.resend(pending);
});

const startSync: Move = async device => {
  device.runtime
    .workspace()
    ?.sync()
    .catch(() => {});
};

const carryTraffic: Move = async (device, {dice, strays}) => {
  for (
    let request;
    (request = device.link.inFlight) && dice.chance(0.9);
    await device.comeToRest()
  ) {
    if (dice.chance(0.06)) {
      strays.push(request);
      request.finish();
    } else if (request.reply) {
      request.finish(request.reply);
    } else {
      request.reply = await request.forward();
    }
  }
};

const deliverStray: Move = async (_device, {dice, strays}) => dice.pick(strays)?.forward();

const restart: Move = async device => {
  await device.kill();
  await device.launch();
};

const expireTokens: Move = async (_device, {server}) => server.advanceClock(20 * 60_000);

const endSignIns: Move = async (_device, {dice, server}) =>
  dice.chance(0.3) && server.services.db.rows('DELETE FROM sessions');

/** What a user does on finding the app signed out, or unable to read its data. */
export const getBackIn: Move = async (device, {server, email}) => {
  const {phase} = device.state.session;
  return phase === 'signedOut'
    ? device.signIn(server, email)
    : phase === 'unreadable' && device.runtime.start();
};

const WEIGHTS: [Move, number][] = [
  [carryTraffic, 14],
  [edit, 14],
  [add, 3],
  [startSync, 8],
  [getBackIn, 3],
  [remove, 2],
  [settleProblem, 2],
  [deliverStray, 2],
  [restart, 1],
  [toggleLock, 1],
  [expireTokens, 1],
  [endSignIns, 1],
];
export const MOVES = WEIGHTS.flatMap(([move, weight]) => Array<Move>(weight).fill(move));

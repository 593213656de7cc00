import assert from 'node:assert/strict';
import type {JournalEntry} from '@choba/core/records/entry';
import type {Pending} from '../../src/store/replica/data';

type Described = {description?: string} | null | undefined;

const marksIn = (entry: Described) => entry?.description?.split(' ') ?? [];

/**
 * What the user has been told. Each edit adds a new mark to the description that the user saw, so
 * a mark can vanish only if the user gave up a copy that showed it. Anything else is a lost change.
 */
export class Promises {
  private made = 0;
  private readonly saved = new Set<string>();
  private readonly givenUp = new Set<string>();
  private readonly deleted = new Set<string>();
  private readonly spared = new Set<string>();

  newMark(): string {
    return (this.made++).toString(36);
  }

  shownAsSaved(mark: string): void {
    this.saved.add(mark);
  }

  shownAsDeleted(id: string): void {
    this.deleted.add(id);
  }

  /** The user saw this copy, or this deletion, and chose against it. */
  giveUp(id: string, copy: object | null): void {
    marksIn(copy).forEach(mark => this.givenUp.add(mark));
    if (!copy) {
      this.spared.add(id);
    }
  }

  verify(onServer: readonly JournalEntry[], waiting: readonly Pending[]): void {
    const present = onServer.flatMap(marksIn);
    assert.equal(new Set(present).size, present.length, 'a change was doubled');
    const kept = new Set([
      ...present,
      ...waiting.flatMap(({record}) => marksIn(record as Described)),
      ...this.givenUp,
    ]);
    assert.deepEqual(
      [...this.saved].filter(mark => !kept.has(mark)),
      [],
      'a change was lost',
    );
    const isBack = ({id}: JournalEntry) =>
      this.deleted.has(id) && !this.spared.has(id) && !waiting.some(pending => pending.id === id);
    assert.deepEqual(onServer.filter(isBack), [], 'a deleted entry came back');
  }
}

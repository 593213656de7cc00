import type {LinesPage} from '@choba/core/api/imports';
import type {Posting} from '@choba/core/imports/transaction';
import {confirming, deleting, type HeldEntry} from '@choba/core/review/decision';
import type {Basis} from '@choba/core/review/fees';
import {confirmAs, confirmPrivate, confirmSuggested, type Line} from '@choba/core/review/lines';
import {type Group, groupLines} from '@choba/core/review/queue';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SwipeAction} from '../../../components/SwipeRow';
import {useServerData} from '../../../hooks/useLoad';
import {useChart} from '../../../store/hooks';
import type {Decisions} from '../useDecisions';

export type Queue = {
  groups: Group[];
  /** The group whose lines are listed. */
  openId: string | null;
  toggle(group: Group): void;
  /** The lines that a group's buttons act on: all of them, unless some are unticked. */
  ticked(group: Group): Line[];
  isTicked(line: Line): boolean;
  tick(lines: readonly Line[], on: boolean): void;
  confirm(lines: readonly Line[], posting?: Posting, withheldOn?: Basis | null): void;
  markPrivate(lines: readonly Line[]): void;
  swipesFor(lines: readonly Line[]): SwipeAction[];
  confirmSwipe(entry: HeldEntry): SwipeAction;
  deleteSwipe(entry: HeldEntry): SwipeAction;
};

export function useQueue(waiting: readonly Line[], {decide}: Decisions): Queue {
  const {t} = useTranslation('review');
  const chart = useChart();
  // Only the server knows what a line said before. Offline, a changed line waits like any other.
  const {value} = useServerData<LinesPage>('/imported-lines?list=changed');
  const changed = value?.total ? value.lines : undefined;
  const groups = useMemo(
    () => groupLines(waiting, new Map(changed?.map(({id, was}) => [id, was]))),
    [waiting, changed],
  );
  const [openId, setOpenId] = useState<string | null>(null);
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const isTicked = ({entry}: Line) => !unticked.has(entry.id);

  const settle: Decisions['decide'] = (decision, message) => {
    decide(decision, message);
    setUnticked(new Set());
  };
  const confirm: Queue['confirm'] = (lines, posting, withheldOn) =>
    settle(
      posting ? confirmAs(lines, posting, chart, withheldOn) : confirmSuggested(lines),
      t('confirmed', {n: lines.length}),
    );
  const markPrivate: Queue['markPrivate'] = lines =>
    settle(confirmPrivate(lines), t('markedPrivate', {n: lines.length}));
  const confirmLook = {label: t('confirm'), icon: 'check', fill: 'greenFill'} as const;

  return {
    groups,
    openId,
    toggle({id}) {
      setOpenId(id === openId ? null : id);
      setUnticked(new Set());
    },
    ticked: ({id, lines}) => (id === openId ? lines.filter(isTicked) : lines),
    isTicked,
    tick(lines, on) {
      const next = new Set(unticked);
      lines.forEach(({entry}) => (on ? next.delete(entry.id) : next.add(entry.id)));
      setUnticked(next);
    },
    confirm,
    markPrivate,
    swipesFor: lines => [
      {...confirmLook, onPress: () => confirm(lines)},
      {
        label: t('private'),
        icon: 'home-outline',
        fill: 'greyFill',
        onPress: () => markPrivate(lines),
      },
    ],
    confirmSwipe: entry => ({
      ...confirmLook,
      onPress: () => decide(confirming(entry), t('confirmed', {n: 1})),
    }),
    deleteSwipe: entry => ({
      label: t('delete'),
      icon: 'delete',
      fill: 'redFill',
      onPress: () => decide(deleting(entry), t('deleted')),
    }),
  };
}

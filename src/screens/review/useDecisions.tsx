import type {Decision} from '@choba/core/review/decision';
import {useFocusEffect} from '@react-navigation/native';
import {type ReactNode, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {useAction} from '../../hooks/useAction';
import {useRecords, useWorkspace} from '../../store/hooks';
import {planDecision} from '../../store/review';
import type {Edit} from '../../store/sync/edits';

export type Decisions = {
  /** A failure shows in `footer`. */
  decide(decision: Decision, message: string): void;
  /** The same, but throws a failure to the caller. */
  carryOut(decision: Decision, message: string): Promise<void>;
  /** The latest decision with Undo, which then steps back through the earlier ones. */
  footer: ReactNode;
};

export function useDecisions(): Decisions {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const assets = useRecords('assets');
  const [made, setMade] = useState<{message: string; undo: Edit[]}[]>([]);
  const action = useAction((work: () => Promise<void>) => work());
  const latest = made.at(-1);

  // Another screen may edit the same entries, and undoing would then wipe that out.
  useFocusEffect(useCallback(() => () => setMade([]), []));

  async function carryOut(decision: Decision, message: string) {
    const {edits, undo} = planDecision(decision, assets);
    await workspace.apply(edits);
    AccessibilityInfo.announceForAccessibility(message);
    setMade(earlier => [...earlier, {message, undo}]);
  }

  async function takeBack(undo: Edit[]) {
    await workspace.apply(undo);
    setMade(earlier => earlier.slice(0, -1));
  }

  return {
    carryOut,
    decide: (decision, message) => action.run(() => carryOut(decision, message)),
    footer: (latest || action.failure) && (
      <>
        <Failure of={action} />
        {latest && (
          <Notice
            tone="good"
            message={latest.message}
            action={{label: t('undo'), onPress: () => action.run(() => takeBack(latest.undo))}}
          />
        )}
      </>
    ),
  };
}

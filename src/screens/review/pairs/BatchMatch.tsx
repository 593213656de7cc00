import {groupDigits} from '@choba/core/money';
import type {Pair} from '@choba/core/review/search';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {FormScreen} from '../../../components/form/FormScreen';
import {Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';
import {useAction} from '../../../hooks/useAction';
import type {Decisions} from '../useDecisions';
import {PairCard} from './PairCard';
import {SwipeCard} from './SwipeCard';

type Props = {pairs: readonly Pair[]; decisions: Decisions; onClose(): void};

/** One pair at a time. Nothing changes until Save, and a pair that a sync has ended is dropped. */
export function BatchMatch({pairs, decisions, onClose}: Props): ReactElement {
  const {t} = useTranslation('review');
  const [answers, setAnswers] = useState<[pairId: string, yes: boolean][]>([]);
  const answerTo = new Map(answers);
  const answered = (yes?: boolean) => pairs.filter(pair => answerTo.get(pair.id) === yes);
  const [matched, ignored, left] = [answered(true), answered(false), answered(undefined)];
  const [next] = left;
  const answer = (yes: boolean) => next && setAnswers([...answers, [next.id, yes]]);

  const save = useAction(async () => {
    const decision = [
      ...matched.flatMap(pair => pair.accept),
      ...ignored.flatMap(pair => pair.reject),
    ];
    if (decision.length > 0) {
      await decisions.carryOut(
        decision,
        t('batchSaved', {matched: matched.length, ignored: ignored.length}),
      );
    }
    onClose();
  });

  return (
    <FormScreen draft={{...save, changed: answers.length > 0}}>
      <Card>
        <Stats
          kind="counter"
          stats={[
            {label: t('match_accept'), value: groupDigits(matched.length), tone: 'good'},
            {label: t('match_reject'), value: groupDigits(ignored.length)},
            {label: t('left'), value: groupDigits(left.length), tone: 'link'},
          ]}
        />
        <Txt kind="caption" tone="muted" centred>
          {t('swipeHelp')}
        </Txt>
      </Card>
      {next ? (
        <>
          <SwipeCard key={next.id} onAnswer={answer}>
            <PairCard pair={next} />
          </SwipeCard>
          <ButtonRow>
            <Button
              look="outline"
              icon="close"
              title={t('match_reject')}
              onPress={() => answer(false)}
            />
            <Button
              look="outline"
              icon="check"
              title={t('match_accept')}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </>
      ) : (
        <EmptyState
          icon="check-all"
          tone="good"
          title={t('allAnswered')}
          message={t('allAnsweredHelp')}
        />
      )}
      {answers.length > 0 && (
        <Button
          look="clear"
          icon="undo"
          title={t('undo')}
          onPress={() => setAnswers(answers.slice(0, -1))}
        />
      )}
    </FormScreen>
  );
}

import {deleting} from '@choba/core/review/decision';
import type {Pair} from '@choba/core/review/search';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {LockedNotice} from '../../../components/LockedNotice';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppSelector} from '../../../store/hooks';
import {selectToReviewCount} from '../../../store/journal';
import type {Decisions} from '../useDecisions';
import {PairCard} from './PairCard';

type Props = {
  verb: 'match' | 'merge';
  pairs: readonly Pair[];
  decisions: Decisions;
  /** Above the pairs. */
  children?: ReactNode;
};

export function PairList({
  verb,
  pairs,
  decisions: {decide, footer},
  children,
}: Props): ReactElement {
  const {t} = useTranslation('review');
  const navigation = useAppNavigation();
  const waiting = useAppSelector(selectToReviewCount);
  const sure = pairs.filter(pair => pair.sure);
  const accept = (chosen: readonly Pair[]) =>
    decide(
      chosen.flatMap(pair => pair.accept),
      t(`${verb}_accepted`, {n: chosen.length}),
    );

  const above = (
    <>
      <LockedNotice />
      {children}
      {sure.length > 1 && (
        <Button
          look="outline"
          icon="check-all"
          title={t(`${verb}_acceptSure`, {n: sure.length})}
          onPress={() => accept(sure)}
        />
      )}
      {pairs.length === 0 && (
        <EmptyState
          icon="check-circle-outline"
          tone="good"
          title={t(`${verb}_none`)}
          message={t(`${verb}_noneHelp`)}>
          {waiting > 0 && <Button title={t('goOn')} onPress={() => navigation.popTo('Review')} />}
          <Button
            look="clear"
            title={t('removedLines')}
            onPress={() => navigation.navigate('RemovedLines')}
          />
        </EmptyState>
      )}
    </>
  );
  const renderCard = (pair: Pair) => (
    <PairCard
      pair={pair}
      onOpen={({id}) => navigation.push('Entry', {id})}
      onDelete={verb === 'merge' ? entry => decide(deleting(entry), t('deleted')) : undefined}>
      <ButtonRow>
        <Button
          look="outline"
          title={t(`${verb}_reject`)}
          onPress={() => decide(pair.reject, t(`${verb}_rejected`))}
        />
        <Button title={t(`${verb}_accept`)} onPress={() => accept([pair])} />
      </ButtonRow>
    </PairCard>
  );
  return (
    <CardList keyOf={({id}) => id} footer={footer} items={pairs} renderCard={renderCard}>
      {above}
    </CardList>
  );
}

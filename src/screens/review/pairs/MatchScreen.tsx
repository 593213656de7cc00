import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useAppSelector} from '../../../store/hooks';
import {selectReview} from '../../../store/review';
import {useDecisions} from '../useDecisions';
import {BatchMatch} from './BatchMatch';
import {PairList} from './PairList';

export function MatchScreen(): ReactElement {
  const {t} = useTranslation('review');
  const {matches} = useAppSelector(selectReview);
  const decisions = useDecisions();
  const [inBatch, setInBatch] = useState(false);
  if (inBatch) {
    return <BatchMatch pairs={matches} decisions={decisions} onClose={() => setInBatch(false)} />;
  }
  return (
    <PairList verb="match" pairs={matches} decisions={decisions}>
      {matches.length > 1 && (
        <Button
          look="outline"
          icon="gesture-swipe-horizontal"
          title={t('oneByOne')}
          onPress={() => setInBatch(true)}
        />
      )}
    </PairList>
  );
}

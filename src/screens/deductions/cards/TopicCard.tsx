import type {Topic} from '@choba/core/deductions/topics';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Pill} from '../../../components/Pill';
import {Rows} from '../../../components/Rows';
import {useAppNavigation} from '../../../navigation/routes';
import {selectTopicLines} from '../../../store/deductions';
import {useAppSelector, useProfile} from '../../../store/hooks';
import {TOPIC_ICONS} from '../topicLooks';
import {AddSheet} from './AddSheet';
import {ItemFigures, PayFigures} from './Figures';
import {TopicLine} from './TopicLine';

const MOST_ON_CARD = 4;

export function TopicCard({topic}: {topic: Topic}): ReactElement {
  const {t} = useTranslation('deductions');
  const navigation = useAppNavigation();
  const [adding, setAdding] = useState(false);
  const lines = useAppSelector(selectTopicLines)[topic];
  const add = !useProfile().locked && (
    <Pill icon="plus" label={t('add')} onPress={() => setAdding(true)} />
  );
  const tooMany = lines.length > MOST_ON_CARD;
  return (
    <Card title={t(topic)} icon={TOPIC_ICONS[topic]} corner={add}>
      {topic === 'withholding' ? <PayFigures /> : <ItemFigures topic={topic} />}
      {lines.length > 0 && (
        <Rows>
          {lines.slice(0, tooMany ? MOST_ON_CARD - 1 : MOST_ON_CARD).map(line => (
            <TopicLine key={line.id} line={line} />
          ))}
          {tooMany && (
            <Button
              look="clear"
              title={t('seeAll', {n: lines.length})}
              onPress={() => navigation.navigate('DeductionList', {topic})}
            />
          )}
        </Rows>
      )}
      <AddSheet topic={topic} open={adding} onClose={() => setAdding(false)} />
    </Card>
  );
}

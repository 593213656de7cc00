import {dateAndTime, longDate} from '@choba/core/dateWords';
import type {Submission} from '@choba/core/records/submission';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {STATE_LOOKS} from './AttemptCard';

export function EarlierAttempts({
  attempts,
}: {
  attempts: readonly Submission[];
}): ReactElement | null {
  const {t} = useTranslation('filing');
  const say = useText();
  const navigation = useAppNavigation();
  if (attempts.length === 0) {
    return null;
  }
  return (
    <Card title={t('earlier')} icon="history">
      <Rows>
        {attempts.map(({id, state, submittedAt, filedOn}) => {
          const when = submittedAt ? dateAndTime(submittedAt) : filedOn && longDate(filedOn);
          return (
            <Row
              key={id}
              {...STATE_LOOKS[state]}
              title={t(`state_${state}`)}
              subtitle={when ? say(when) : undefined}
              onPress={() => navigation.navigate('Submission', {id})}
            />
          );
        })}
      </Rows>
    </Card>
  );
}

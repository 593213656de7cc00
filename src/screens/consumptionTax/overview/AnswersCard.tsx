import type {Page} from '@choba/core/tax/consumption/questions/pages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {SyncBadge} from '../../../components/SyncBadge';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useGoTo} from '../../../navigation/useGoTo';
import {useProfile} from '../../../store/hooks';

export function AnswersCard({pages}: {pages: readonly Page[]}): ReactElement {
  const {t} = useTranslation('consumptionTax');
  const say = useText();
  const goTo = useGoTo();
  return (
    <Card
      title={t('answers')}
      icon="format-list-checks"
      corner={<SyncBadge collection="consumptionReturns" id={useProfile().id} />}>
      <Rows>
        {pages.map(({id, title, left}) => (
          <Row
            key={id}
            icon={left > 0 ? 'circle-outline' : 'check-circle'}
            tone={left > 0 ? 'muted' : 'good'}
            title={say(title)}
            end={
              <Txt kind="caption" tone="muted">
                {left > 0 ? t('left', {n: left}) : t('change')}
              </Txt>
            }
            onPress={() => goTo({at: 'consumptionTax', step: id})}
          />
        ))}
      </Rows>
    </Card>
  );
}

import {TAX_NAMES} from '@choba/core/filing/printouts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {selectSentFilings} from '../../store/filing';
import {useAppSelector} from '../../store/hooks';
import {StatusBadge} from './StatusBadge';
import {useBalanceStat} from './useBalanceStat';

/** Each tax's status and the amount as it was filed. Nothing until something has been sent. */
export function SubmissionsCard(): ReactElement | null {
  const {t} = useTranslation('filing');
  const say = useText();
  const navigation = useAppNavigation();
  const balanceStat = useBalanceStat();
  const filings = useAppSelector(selectSentFilings);
  if (!filings) {
    return null;
  }
  return (
    <Card title={t('submissions')} icon="send-outline">
      <Rows>
        {filings.map(({tax, status, filed, balanceYen, outdated}) => {
          const {label, value} = balanceStat(filed?.balanceYen ?? balanceYen);
          return (
            <Row
              key={tax}
              strong
              title={say(TAX_NAMES[tax])}
              subtitle={status === 'draft' ? undefined : `${label} ${value}`}
              end={<StatusBadge status={status} />}
              onPress={() => navigation.navigate('Filing', {tax})}>
              {outdated && (
                <Txt kind="caption" tone="caution">
                  {t('outdatedShort')}
                </Txt>
              )}
            </Row>
          );
        })}
      </Rows>
    </Card>
  );
}

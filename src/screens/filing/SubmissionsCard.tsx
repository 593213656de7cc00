import {longDate} from '@choba/core/dateWords';
import {TAX_NAMES} from '@choba/core/filing/printouts';
import type {TaxFiling} from '@choba/core/submission/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {selectSentFilings} from '../../store/filing';
import {useAppSelector, useToday} from '../../store/hooks';
import {StatusBadge} from './StatusBadge';
import {useBalanceStat} from './useBalanceStat';

/** Each tax's status and the amount as it was filed. Nothing until something has been sent. */
export function SubmissionsCard(): ReactElement | null {
  const {t} = useTranslation('filing');
  const filings = useAppSelector(selectSentFilings);
  if (!filings) {
    return null;
  }
  return (
    <Card title={t('submissions')} icon="send-outline">
      <Rows>
        {filings.map(filing => (
          <TaxRow key={filing.tax} filing={filing} />
        ))}
      </Rows>
    </Card>
  );
}

function TaxRow({filing}: {filing: TaxFiling}) {
  const {t} = useTranslation('filing');
  const say = useText();
  const navigation = useAppNavigation();
  const today = useToday();
  const {tax, status, filed, balanceYen, outdated, deadline} = filing;
  const {label, value} = useBalanceStat()(filed?.balanceYen ?? balanceYen);
  const isPayable = filed !== null && filed.balanceYen > 0 && today <= deadline;
  return (
    <Row
      strong
      title={say(TAX_NAMES[tax])}
      subtitle={status === 'draft' ? undefined : `${label} ${value}`}
      end={<StatusBadge status={status} />}
      onPress={() => navigation.navigate('Filing', {tax})}>
      {(outdated || isPayable) && (
        <Txt kind="caption" tone="caution">
          {outdated ? t('outdatedShort') : t('payByDate', {date: say(longDate(deadline))})}
        </Txt>
      )}
    </Row>
  );
}

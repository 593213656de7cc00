import {expensedYen, scheduleOf} from '@choba/core/books/closing/register';
import type {FixedAsset} from '@choba/core/records/asset';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../../components/Amount';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {useProfile} from '../../../store/hooks';

export function ScheduleCard({asset}: {asset: FixedAsset}): ReactElement | null {
  const {t} = useTranslation('books');
  const {taxYear} = useProfile();
  const rows = scheduleOf(asset);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={t('schedule')} icon="calendar-range">
      <Rows>
        {rows.map(row => (
          <Row
            key={row.year}
            strong={row.year === taxYear}
            title={t('yearName', {year: row.year})}
            subtitle={t('valueLeft', {amount: row.closingYen})}
            end={<Amount yen={expensedYen(row)} kind={row.year === taxYear ? 'strong' : 'body'} />}
          />
        ))}
      </Rows>
    </Card>
  );
}

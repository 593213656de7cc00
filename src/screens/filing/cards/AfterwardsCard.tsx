import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {useProfile} from '../../../store/hooks';

/** An income tax return also counts as the resident tax return (地方税法 第317条の3). */
export function AfterwardsCard(): ReactElement {
  const {t} = useTranslation('filing');
  const {mode, taxYear} = useProfile();
  return (
    <Card title={t('afterwards')} icon="calendar-check-outline">
      <Rows>
        <Row
          strong
          title={t('keepPapers')}
          subtitle={t(mode === 'deductionsOnly' ? 'keepReceipts' : 'keepBooks')}
        />
        <Row
          strong
          title={t('noResidentReturn')}
          subtitle={t('residentBill', {year: taxYear + 1})}
        />
      </Rows>
    </Card>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Segmented, YesNo} from '../../../components/form/Segmented';
import {useProfile} from '../../../store/hooks';
import type {ScanDraftForm} from './useScanDraft';

export function InvoiceCard({draft}: {draft: ScanDraftForm}): ReactElement {
  const {t} = useTranslation('scan');
  const isBusiness = useProfile().mode === 'business';
  const {issued, paid} = draft.values;
  const owing = issued ? 'owedToYou' : 'owedByYou';
  return (
    <Card>
      <Segmented
        {...draft.field('issued')}
        label={t('whoseInvoice')}
        options={[
          {value: false, label: t('received')},
          {value: true, label: t(isBusiness ? 'issuedSale' : 'issuedIncome')},
        ]}
        onChange={draft.setIssued}
      />
      <YesNo
        {...draft.field('paid')}
        label={t(issued ? 'beenPaid' : 'havePaid')}
        help={paid === false ? t(isBusiness ? owing : 'countsUnpaid') : undefined}
      />
    </Card>
  );
}

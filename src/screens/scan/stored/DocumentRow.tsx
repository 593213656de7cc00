import {longDate} from '@choba/core/dateWords';
import {type DocumentKind, scanReadingOf} from '@choba/core/records/document';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../../components/Amount';
import {Badge} from '../../../components/Badge';
import type {IconName} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {SyncBadge} from '../../../components/SyncBadge';
import {useText} from '../../../i18n/useText';
import type {FiledDocument} from '../../../store/documents';

const ICONS: Record<DocumentKind, IconName> = {
  receipt: 'receipt-text-outline',
  invoice: 'file-document-outline',
  bill: 'file-document-outline',
  medical: 'hospital-box-outline',
  selfMedication: 'pill',
  donationCert: 'hand-heart-outline',
  withholdingSlip: 'briefcase-outline',
  premiumCert: 'shield-outline',
};

type Props = {filed: FiledDocument; onPress?(): void};

export function DocumentRow({filed, onPress}: Props): ReactElement {
  const {t} = useTranslation('scan');
  const say = useText();
  const {document, links, vendor, date, amountYen} = filed;
  const kind = scanReadingOf(document)?.looksLike ?? document.kind;
  return (
    <Row
      strong
      icon={ICONS[kind]}
      title={vendor || document.fileName}
      subtitle={[date && say(longDate(date)), t(`kind_${kind}`)].filter(Boolean).join(' · ')}
      end={amountYen !== null && <Amount yen={amountYen} />}
      onPress={onPress}>
      {document.awaitingReview && links.length === 0 && (
        <Badge label={t('toReview')} tone="caution" />
      )}
      <SyncBadge collection="documents" id={document.id} />
    </Row>
  );
}

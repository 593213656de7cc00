import {firstKindOf, PAPER_KINDS, type Topic} from '@choba/core/deductions/topics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SourceSheet} from '../../../components/files/SourceSheet';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {Txt} from '../../../components/Txt';
import {useAppNavigation} from '../../../navigation/routes';
import type {FileKind, PickedFile} from '../../../services/device';
import {useProfile, useWorkspace} from '../../../store/hooks';
import {CERTIFICATE_FILES, useReadCertificates} from '../importing/useReadCertificates';

const FILE_KINDS: readonly FileKind[] = ['pdf', 'image', ...CERTIFICATE_FILES];

const isPaper = ({mime}: PickedFile) => mime.startsWith('image/') || mime === 'application/pdf';

type Props = {topic: Topic; open: boolean; onClose(): void};

/** Every way into one card. */
export function AddSheet({topic, open, onClose}: Props): ReactElement {
  const {t} = useTranslation('deductions');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const {taxYear} = useProfile();
  const readCertificates = useReadCertificates();

  async function take(files: PickedFile[]) {
    const details = {kind: PAPER_KINDS[topic], taxYear, awaitingReview: true};
    const papers = await Promise.all(
      files.filter(isPaper).map(file => workspace.stageDocument(file, details)),
    );
    await workspace.apply(papers);
    const certificates = files.filter(file => !isPaper(file));
    if (certificates.length > 0) {
      navigation.navigate('ConfirmImport', {proposals: await readCertificates(certificates)});
    } else if (papers.length === 1) {
      navigation.navigate('Paper', {documentId: papers[0]!.record.id});
    }
  }
  function type() {
    onClose();
    if (topic === 'withholding') {
      navigation.navigate('Slip');
    } else {
      navigation.navigate('DeductionItem', {kind: firstKindOf(topic)});
    }
  }
  function link() {
    onClose();
    navigation.navigate('Portal');
  }

  return (
    <SourceSheet
      many
      open={open}
      title={t(topic)}
      fileKinds={FILE_KINDS}
      onClose={onClose}
      onPicked={take}>
      <Txt kind="caption" tone="muted">
        {t(`${topic}Files`)}
      </Txt>
      <Rows>
        <Row icon="keyboard-outline" title={t('typeIt')} onPress={type} />
        {topic !== 'selfMedication' && (
          <Row icon="card-account-details-outline" title={t('fromPortal')} onPress={link} />
        )}
      </Rows>
    </SourceSheet>
  );
}

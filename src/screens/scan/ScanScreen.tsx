import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {CardList} from '../../components/CardList';
import {SourceTiles} from '../../components/files/SourceTiles';
import {Row} from '../../components/Row';
import {ScanDraftRow} from '../../components/scans/ScanDraftRow';
import {toast} from '../../components/Toasts';
import {Txt} from '../../components/Txt';
import type {ScreenProps} from '../../navigation/routes';
import type {PickedFile} from '../../services/device';
import {selectScanDrafts} from '../../store/documents';
import {useAppSelector, useOnline, useProfile, useWorkspace} from '../../store/hooks';

export function ScanScreen({navigation}: ScreenProps<'Scan'>): ReactElement {
  const {t} = useTranslation('scan');
  const workspace = useWorkspace();
  const {taxYear} = useProfile();
  const online = useOnline();
  const drafts = useAppSelector(selectScanDrafts);

  async function scan(files: PickedFile[]) {
    const details = {taxYear, kind: 'receipt', awaitingReview: true} as const;
    const added = await Promise.all(files.map(file => workspace.stageDocument(file, details)));
    await workspace.apply(added);
    if (online) {
      navigation.navigate('ScanDraft', {documentId: added[0]!.record.id});
    } else {
      toast(t('queuedHelp'));
    }
  }

  return (
    <CardList
      items={drafts}
      keyOf={({id}) => id}
      renderRow={draft => <ScanDraftRow document={draft} />}>
      <Card title={t('chooseTitle')}>
        <SourceTiles many onPicked={scan} />
        <Txt kind="caption" tone="muted">
          {t('chooseHelp')}
        </Txt>
      </Card>
      <Card>
        <Row
          icon="folder-search-outline"
          title={t('stored')}
          subtitle={t('storedHelp')}
          onPress={() => navigation.navigate('StoredDocuments')}
        />
      </Card>
      {drafts.length > 0 && (
        <Txt kind="title" role="heading">
          {t('waiting', {n: drafts.length})}
        </Txt>
      )}
    </CardList>
  );
}

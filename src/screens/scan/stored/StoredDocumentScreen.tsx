import {type LinkingRecord, particularsOf} from '@choba/core/documents/particulars';
import {formatYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Failure} from '../../../components/Failure';
import {DocumentTile} from '../../../components/files/DocumentTile';
import {Notice} from '../../../components/Notice';
import {OfflineBanner} from '../../../components/Offline';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {draftScreenOf} from '../../../components/scans/ScanDraftRow';
import {Screen} from '../../../components/Screen';
import {toast} from '../../../components/Toasts';
import {Txt} from '../../../components/Txt';
import {useAction} from '../../../hooks/useAction';
import {type ScreenProps, useAppNavigation} from '../../../navigation/routes';
import {useGoTo} from '../../../navigation/useGoTo';
import {
  deletionOf,
  type FiledDocument,
  selectDrafts,
  selectFiledDocuments,
} from '../../../store/documents';
import {useAppSelector, useWorkspace} from '../../../store/hooks';
import {DocumentRow} from './DocumentRow';

const formOf = (link: LinkingRecord) =>
  'lines' in link ? 'entry' : 'payer' in link ? 'slip' : 'deductionItem';

export function StoredDocumentScreen({route}: ScreenProps<'StoredDocument'>): ReactElement {
  const {t} = useTranslation('scan');
  const filed = useAppSelector(state =>
    selectFiledDocuments(state).find(({document}) => document.id === route.params.id),
  );
  return (
    <Screen top={<OfflineBanner />}>
      {filed ? <DocumentCards filed={filed} /> : <Notice message={t('documentGone')} />}
    </Screen>
  );
}

function DocumentCards({filed}: {filed: FiledDocument}) {
  const {t} = useTranslation('scan');
  const navigation = useAppNavigation();
  const goTo = useGoTo();
  const confirm = useConfirm();
  const workspace = useWorkspace();
  const {document, links} = filed;
  const isWaiting = useAppSelector(state => selectDrafts(state).some(({id}) => id === document.id));

  const review = () => navigation.navigate(draftScreenOf(document), {documentId: document.id});
  const remove = useAction(async () => {
    const message = t(links.length > 0 ? 'deleteLinked' : 'deleteUnlinked');
    if (await confirm({title: t('deleteTitle'), message, yes: t('delete'), danger: true})) {
      await workspace.apply(deletionOf(filed));
      toast(t('deleted'));
      navigation.goBack();
    }
  });

  return (
    <>
      <Card>
        <View style={styles.centre}>
          <DocumentTile attachment={document.id} size={240} />
          <Txt kind="caption" tone="muted">
            {t('enlarge')}
          </Txt>
        </View>
        <DocumentRow filed={filed} />
        {isWaiting && <Button title={t('reviewIt')} onPress={review} />}
      </Card>
      {links.length > 0 && (
        <Card>
          <Rows>
            {links.map(link => {
              const {vendor, amountYen} = particularsOf(link);
              return (
                <Row
                  key={link.id}
                  icon="link-variant"
                  title={t(`open_${formOf(link)}`)}
                  subtitle={`${vendor} ${formatYen(amountYen ?? 0)}`}
                  onPress={() => goTo({at: formOf(link), id: link.id})}
                />
              );
            })}
          </Rows>
        </Card>
      )}
      <Failure of={remove} />
      <Button
        look="outline"
        danger
        icon="delete-outline"
        title={t('deleteDocument')}
        onPress={remove.run}
      />
    </>
  );
}

const styles = StyleSheet.create({centre: {alignItems: 'center', gap: 4}});

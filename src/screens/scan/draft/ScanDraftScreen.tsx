import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useJustShown} from '../../../hooks/useJustShown';
import {type ScreenProps, useAppNavigation} from '../../../navigation/routes';
import {selectScanDrafts} from '../../../store/documents';
import {useAppSelector} from '../../../store/hooks';
import {DraftEditor} from './DraftEditor';
import {UnreadDraft} from './UnreadDraft';

export function ScanDraftScreen({route}: ScreenProps<'ScanDraft'>): ReactElement {
  return <GuardedDraft key={route.params.documentId} id={route.params.documentId} />;
}

/** The second half of a double tap must not confirm the next draft unseen. */
function GuardedDraft({id}: {id: string}) {
  const justShown = useJustShown();
  return (
    <View style={[styles.page, justShown && styles.untouchable]}>
      <OneDraft id={id} />
    </View>
  );
}

function OneDraft({id}: {id: string}) {
  const {t} = useTranslation('scan');
  const navigation = useAppNavigation();
  const waiting = useAppSelector(state => selectScanDrafts(state).find(draft => draft.id === id));
  // The form keeps the document that it opened with, so that a late reading overwrites no typing.
  const [opened, setOpened] = useState<typeof waiting>();
  if (!opened && waiting && waiting.extractStatus !== 'pending') {
    setOpened(waiting);
  }
  if (opened) {
    return <DraftEditor document={opened} />;
  }
  return waiting ? (
    <UnreadDraft document={waiting} onTypeIn={() => setOpened(waiting)} />
  ) : (
    <Screen>
      <EmptyState icon="check-circle-outline" title={t('goneTitle')} message={t('gone')}>
        <Button title={t('close')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({page: {flex: 1}, untouchable: {pointerEvents: 'none'}});

import {nameFor} from '@choba/core/books/entryForm/accountUses';
import type {StoredDocument} from '@choba/core/records/document';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Card} from '../../../components/Card';
import {DocumentTile} from '../../../components/files/DocumentTile';
import {Segmented} from '../../../components/form/Segmented';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useChart, useProfile} from '../../../store/hooks';
import type {DraftQueue} from './useDraftQueue';
import type {ScanDraftForm} from './useScanDraft';

type Props = {document: StoredDocument; draft: ScanDraftForm; queue: DraftQueue};

/** The picture, what confirming it will record, and what kind of paper it is. */
export function PaperCard({document, draft, queue}: Props): ReactElement {
  const {t} = useTranslation('scan');
  const say = useText();
  const chart = useChart();
  const {mode} = useProfile();
  const {totalYen, accountId, moneyAccountId, isInvoice} = draft.values;
  // The pickers are below the fold, and Confirm is not.
  const accounts = accountId
    ? [accountId, ...(mode === 'business' && !isInvoice ? [moneyAccountId] : [])]
    : [];
  const n = draft.doubts.length;
  const request = n > 0 ? t('checkSome', {n}) : t(draft.reading ? 'compare' : 'copyFigures');
  const setKind = (toInvoice: boolean) => {
    if (!toInvoice && draft.values.issued) {
      draft.setIssued(false);
    }
    draft.set('isInvoice', toInvoice);
  };
  return (
    <Card>
      {document.failure && <Notice tone="caution" message={say(document.failure)} />}
      <View style={styles.paper}>
        <DocumentTile attachment={document.id} size={104} />
        <View style={styles.words}>
          {totalYen ? <Amount kind="headline" yen={totalYen} /> : null}
          {accounts.length > 0 && (
            <Txt>{accounts.map(id => say(nameFor(chart.get(id), 'paidFrom'))).join(' / ')}</Txt>
          )}
          <Txt kind="caption" tone={n > 0 ? 'caution' : 'muted'}>
            {request}
          </Txt>
          {queue.othersWaiting > 0 && (
            <Txt kind="caption" tone="muted">
              {t('moreWaiting', {n: queue.othersWaiting})}
            </Txt>
          )}
        </View>
        <IconButton
          icon="delete-outline"
          tone="bad"
          label={t('discard')}
          onPress={() => queue.discard.run()}
        />
      </View>
      <Segmented
        label={t('paperKind')}
        labelInside
        options={[
          {value: false, label: t('kind_receipt')},
          {value: true, label: t('invoiceOrBill')},
        ]}
        value={isInvoice}
        onChange={setKind}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: {flexDirection: 'row', alignItems: 'center', gap: 10},
  words: {flex: 1, alignItems: 'flex-start', gap: 2},
});

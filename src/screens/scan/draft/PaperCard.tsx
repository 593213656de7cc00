import {nameFor} from '@choba/core/books/entryForm/accountUses';
import type {StoredDocument} from '@choba/core/records/document';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Card} from '../../../components/Card';
import {Segmented} from '../../../components/form/Segmented';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {BesidePaper} from '../../../components/scans/BesidePaper';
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
      <BesidePaper documentId={document.id}>
        <View style={styles.headline}>
          <View style={styles.total}>
            {totalYen ? <Amount kind="headline" yen={totalYen} /> : null}
          </View>
          <IconButton
            icon="delete-outline"
            tone="bad"
            label={t('discard')}
            onPress={() => queue.discard.run()}
          />
        </View>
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
      </BesidePaper>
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
  headline: {flexDirection: 'row', alignItems: 'center', marginVertical: -8},
  total: {flex: 1, alignItems: 'flex-start'},
});

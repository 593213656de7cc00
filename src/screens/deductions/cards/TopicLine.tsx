import {checkSlip} from '@choba/core/deductions/slipCheck';
import {collectionOf} from '@choba/core/deductions/topics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {ScanDraftRow} from '../../../components/scans/ScanDraftRow';
import {SwipeRow} from '../../../components/SwipeRow';
import {SyncBadge} from '../../../components/SyncBadge';
import {toast} from '../../../components/Toasts';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {asRefusal} from '../../../services/failures';
import {type Held, type Listed, selectOverlapNotes} from '../../../store/deductions';
import {useAppSelector} from '../../../store/hooks';
import {RecordLine} from '../RecordLine';
import {useRecordActions} from '../useRecordActions';

/** One line of a card: a saved record, or a paper that waits to become one. */
export function TopicLine({line}: {line: Listed}): ReactElement {
  const navigation = useAppNavigation();
  return 'fileName' in line ? (
    <ScanDraftRow
      document={line}
      onPress={() => navigation.navigate('Paper', {documentId: line.id})}
    />
  ) : (
    <HeldLine record={line} />
  );
}

function HeldLine({record}: {record: Held}) {
  const {t} = useTranslation('deductions');
  const navigation = useAppNavigation();
  const say = useText();
  const {id} = record;
  const note = useAppSelector(state => selectOverlapNotes(state).get(id));
  const {remove} = useRecordActions();
  const discard = () => remove(record).catch(error => toast(say(asRefusal(error).reason)));
  const isSlip = 'payer' in record;
  const open = () => navigation.navigate(isSlip ? 'Slip' : 'DeductionItem', {id});
  return (
    <SwipeRow
      id={id}
      onPress={open}
      actions={[
        {label: t('edit'), icon: 'pencil', fill: 'blue', onPress: open},
        {label: t('delete'), icon: 'delete', fill: 'redFill', onPress: discard},
      ]}>
      <RecordLine record={record} note={note}>
        {isSlip && checkSlip(record).length > 0 && (
          <Badge label={t('doubtBadge')} tone="caution" icon="alert-outline" />
        )}
        <SyncBadge collection={collectionOf(record)} id={id} />
      </RecordLine>
    </SwipeRow>
  );
}

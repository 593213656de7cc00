import {longDate} from '@choba/core/dateWords';
import {isScanKind, type StoredDocument} from '@choba/core/records/document';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {usePalette} from '../../theme/theme';
import {Amount} from '../Amount';
import {Badge} from '../Badge';
import {Beside} from '../Beside';
import {Icon} from '../Icon';
import {SyncBadge} from '../SyncBadge';
import {Touchable} from '../Touchable';
import {Txt} from '../Txt';
import {Thumbnail} from './Thumbnail';
import {useReading} from './useReading';

type Props = {
  document: StoredDocument;
  /** By default a tap opens the draft. */
  onPress?(): void;
};

export function draftScreenOf({kind}: StoredDocument): 'ScanDraft' | 'Paper' {
  return isScanKind(kind) ? 'ScanDraft' : 'Paper';
}

/** A waiting draft, which keeps itself up to date while the server reads it. */
export function ScanDraftRow({document, onPress}: Props): ReactElement {
  const {t} = useTranslation('scan');
  const say = useText();
  const colors = usePalette();
  const navigation = useAppNavigation();
  const {stage, reason} = useReading(document);
  const {id, kind, vendor, fileName, date, amountYen} = document;
  const read = date
    ? say(longDate(date))
    : t(kind === 'withholdingSlip' ? 'kind_withholdingSlip' : 'noDate');
  return (
    <Touchable
      onPress={() =>
        onPress ? onPress() : navigation.navigate(draftScreenOf(document), {documentId: id})
      }
      style={styles.row}>
      <Thumbnail documentId={id} size={48} />
      <Beside end={amountYen !== null && <Amount yen={amountYen} />} wordsStyle={styles.words}>
        <Txt kind="strong" numberOfLines={2}>
          {vendor || fileName}
        </Txt>
        <Txt kind="caption" tone={stage === 'refused' ? 'bad' : 'muted'}>
          {stage === 'done' ? read : stage === 'refused' && reason ? say(reason) : t(stage)}
        </Txt>
        {/* On a deduction's card it stands among the items that already count. */}
        {stage === 'done' && !isScanKind(kind) && <Badge label={t('toReview')} tone="caution" />}
        <SyncBadge collection="documents" id={id} />
      </Beside>
      {(stage === 'uploading' || stage === 'reading') && (
        <ActivityIndicator aria-hidden color={colors.link} />
      )}
      <Icon name="chevron-right" size={20} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8},
  words: {gap: 2},
});

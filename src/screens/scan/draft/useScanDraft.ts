import {NEW_RECORD} from '@choba/core/api/sync';
import {likelyAssetLine} from '@choba/core/books/treatments';
import {findRepeat, type Repeat} from '@choba/core/documents/repeats';
import {scanEntry} from '@choba/core/documents/scanEntry';
import {isIssued, openDraft, type ScanForm, withIssued} from '@choba/core/documents/scanForm';
import type {ScanField, ScanReading} from '@choba/core/documents/scanReading';
import {scanReadingOf, type StoredDocument} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAfterSave} from '../../../components/books/useAfterSave';
import {useConfirm} from '../../../components/Confirm';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {toast} from '../../../components/Toasts';
import {useYearForDate} from '../../../hooks/useOpenYear';
import {scanWords} from '../../../i18n/catalogs/scan';
import {selectBookedScans, selectScanDrafts} from '../../../store/documents';
import {useAppSelector, useChart, useProfile, useRecords, useWorkspace} from '../../../store/hooks';
import type {Local} from '../../../store/replica/view';
import type {DraftQueue} from './useDraftQueue';

export type ScanDraftForm = Draft<ScanForm> & {
  reading: ScanReading | null;
  /** The fields that the reading is unsure of and that the user has not changed. */
  doubts: ScanField[];
  repeat: Repeat<Local<'entries'>> | null;
  setIssued(issued: boolean): void;
};

const FORM_FIELDS = {
  vendor: 'vendor',
  date: 'date',
  total: 'totalYen',
  taxRate: 'taxRate',
  registrationNo: 'registrationNo',
  account: 'accountId',
} as const satisfies Record<ScanField, keyof ScanForm>;

/** On the user's own invoice, the issuer and the expense account are not in question. */
const OF_A_SALE: readonly ScanField[] = ['date', 'total', 'taxRate'];

function useRepeat({id, contentHash}: StoredDocument, {date, totalYen, vendor}: ScanForm) {
  const documents = useRecords('documents');
  const entries = useRecords('entries');
  const drafts = useAppSelector(selectScanDrafts);
  return useMemo(
    () =>
      findRepeat(
        {id, contentHash, date, amountYen: totalYen, vendor},
        {documents, drafts, entries},
      ),
    [id, contentHash, date, totalYen, vendor, documents, drafts, entries],
  );
}

export function useScanDraft(document: StoredDocument, queue: DraftQueue): ScanDraftForm {
  const {t} = useTranslation('scan');
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const yearForDate = useYearForDate();
  const offerAssetRegister = useAfterSave();
  const [chart, profile, booked] = [useChart(), useProfile(), useAppSelector(selectBookedScans)];
  const [{reading, form: first}] = useState(() =>
    openDraft(scanReadingOf(document), {chart, profile, booked}),
  );

  const draft: Draft<ScanForm> = useDraft(first, async form => {
    if (!queue.isWaiting) {
      throw new Refusal('conflict', scanWords.gone);
    }
    const entry = scanEntry(form, document.id, chart);
    const again = {title: t('againTitle'), message: t('againMessage'), yes: t('againYes')};
    if (repeat && 'entry' in repeat && !(await confirm(again))) {
      return;
    }
    const taxYear = await yearForDate(entry.date);
    await workspace.save('entries', {...entry, taxYear, version: NEW_RECORD});
    if (likelyAssetLine(entry.lines, chart)) {
      return offerAssetRegister(entry);
    }
    toast(t('confirmed', {yen: form.totalYen}));
    queue.moveOn();
  });
  const {values} = draft;
  const repeat = useRepeat(document, values);

  return {
    ...draft,
    reading,
    repeat,
    doubts: (reading?.unsure ?? [])
      .filter(field => !isIssued(values) || OF_A_SALE.includes(field))
      .filter(field => values[FORM_FIELDS[field]] === first[FORM_FIELDS[field]]),
    setIssued(issued) {
      const turned = withIssued({reading, form: values}, issued, profile.mode);
      for (const name of ['vendor', 'accountId', 'moneyAccountId', 'issued'] as const) {
        draft.set(name, turned[name]);
      }
    },
  };
}

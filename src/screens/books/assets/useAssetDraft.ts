import {
  type AssetContext,
  type AssetForm,
  BLANK_ASSET,
  finishedAsset,
  formOfAsset,
  formOfPurchase,
  originsFor,
  outlookOf,
} from '@choba/core/books/assets/assetForm';
import {protectFiledYears} from '@choba/core/books/assets/filedYears';
import {type Purchase, purchaseEntry, rebooked} from '@choba/core/books/assets/purchases';
import {blankForm} from '@choba/core/books/entryForm/form';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {toast} from '../../../components/Toasts';
import {useAppNavigation} from '../../../navigation/routes';
import {selectBooks} from '../../../store/books';
import {useAppSelector, useProfile, useRecords, useWorkspace} from '../../../store/hooks';
import type {Local} from '../../../store/replica/view';
import type {Edit} from '../../../store/sync/edits';
import {newRecord} from '../../../store/workspace';
import {selectUnregistered} from '../../../store/yearEnd';

/** `held` is the asset being edited, and `purchase` the entry that it comes from. */
export type AssetStart = {held?: Local<'assets'>; purchase?: Purchase<Local<'entries'>>};

export type AssetDraft = Draft<AssetForm> & AssetStart & ReturnType<typeof outlookOf>;

/** Saving stores the asset and books or rebooks its purchase, in one step. */
export function useAssetDraft(start: AssetStart): AssetDraft {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const {taxYear, mode} = useProfile();
  const profiles = useRecords('profiles');
  const books = useAppSelector(selectBooks);
  const [waiting] = useState(useAppSelector(selectUnregistered));
  const {held} = start;
  const [{id, version}] = useState(() => held ?? newRecord());
  const [newEntry] = useState(newRecord);
  // The button can still be tapped while the screen slides away.
  const saved = useRef(false);

  const known = start.purchase ? formOfPurchase(start.purchase, books.chart) : BLANK_ASSET;
  const first = {
    ...(held ? formOfAsset(held, taxYear) : known),
    paidFromId: blankForm(mode).expense.paidFromId,
  };

  /** An asset typed in by hand finds its entry by date and cost, so that it is not booked twice. */
  function settle(typed: AssetForm) {
    const isIt = ({entry, line}: Purchase) =>
      entry.date === typed.acquiredOn && line.amountYen === typed.costYen;
    const purchase = start.purchase ?? waiting.find(isIt);
    const offered = [first.origin, ...originsFor(typed, taxYear)].includes(typed.origin);
    const chosen = offered ? typed.origin : null;
    const form: AssetForm = {...typed, origin: purchase ? 'booked' : chosen};
    const entryId = form.origin === 'unbooked' ? newEntry.id : (purchase?.entry.id ?? null);
    const context: AssetContext = {id, taxYear, books, held, entryId};
    return {form, purchase, context};
  }

  const draft = useDraft<AssetForm>(first, async typed => {
    if (saved.current) {
      return;
    }
    const {form, purchase, context} = settle(typed);
    const asset = finishedAsset(form, context);
    protectFiledYears(profiles, held ? [held] : [], [asset]);
    const entry =
      form.origin === 'unbooked'
        ? {...purchaseEntry(asset, form.paidFromId, books.chart), ...newEntry}
        : purchase && rebooked(purchase, asset);
    const booking: Edit[] = entry ? [{save: 'entries', record: entry}] : [];
    await workspace.apply([...booking, {save: 'assets', record: {...asset, version}}]);
    saved.current = true;
    toast(t('saved'));
    navigation.goBack();
  });

  const {form, purchase, context} = settle(draft.values);
  return {...draft, values: form, held, purchase, ...outlookOf(form, context)};
}

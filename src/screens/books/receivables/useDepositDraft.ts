import {NEW_RECORD} from '@choba/core/api/sync';
import {
  type Claim,
  depositEntry,
  type DepositForm,
  receivableIdOf,
} from '@choba/core/books/deposits';
import type {OpenSale} from '@choba/core/books/receivables';
import {WAYS_TO_BE_PAID} from '@choba/core/books/shortcuts';
import {yearOf} from '@choba/core/dates';
import {yearId} from '@choba/core/records/profile';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHabits} from '../../../components/books/useHabits';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {toast} from '../../../components/Toasts';
import {useAppNavigation} from '../../../navigation/routes';
import {selectBooks} from '../../../store/books';
import {useAppSelector, useProfile, useRecord, useToday, useWorkspace} from '../../../store/hooks';
import type {Edit} from '../../../store/sync/edits';
import {newRecord} from '../../../store/workspace';
import {selectDebtors} from '../../../store/yearEnd';

/** A payment in a year that is not yet kept starts that year, and leaves the open one in view. */
export function useDepositDraft(
  sale: OpenSale,
  dueYen: number,
): Draft<DepositForm> & {claim: Claim} {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const profile = useProfile();
  const today = useToday();
  const books = useAppSelector(selectBooks);
  const debtors = useAppSelector(selectDebtors);
  const saleEntry = useRecord('entries', sale.entryId);
  const usualBank = useHabits().accountIds.find(each => books.chart.get(each).role === 'bank');
  const [{id, version}] = useState(newRecord);
  const [claim] = useState((): Claim => ({
    sale,
    taxYear: profile.taxYear,
    clientOwesYen: debtors.find(({name}) => name === sale.counterparty)?.owedYen ?? 0,
    receivableId: receivableIdOf(sale, saleEntry, books),
  }));
  // The button can still be tapped while the screen slides away.
  const saved = useRef(false);

  const first: DepositForm = {
    date: yearOf(today) === profile.taxYear ? today : null,
    depositYen: dueYen,
    chargeYen: null,
    withheldYen: null,
    receivedInId:
      profile.mode === 'business' ? (usualBank ?? WAYS_TO_BE_PAID.bank) : WAYS_TO_BE_PAID.private,
  };
  const draft = useDraft(first, async form => {
    if (saved.current) {
      return;
    }
    const entry = depositEntry(
      form,
      claim,
      {id, description: t('depositDescription')},
      books.chart,
    );
    const {taxYear} = entry;
    const started = {...profile, id: yearId(taxYear), taxYear, locked: false, version: NEW_RECORD};
    const isKept = books.years.some(year => year.taxYear === taxYear);
    const start: Edit[] = isKept ? [] : [{save: 'profiles', record: started}];
    await workspace.apply([...start, {save: 'entries', record: {...entry, version}}]);
    saved.current = true;
    toast(t('saved'));
    navigation.goBack();
  });
  return {...draft, claim};
}

import {NEW_RECORD} from '@choba/core/api/sync';
import {type IsoDate, isRealDate, yearOf} from '@choba/core/dates';
import {yearId} from '@choba/core/records/profile';
import {refuseField} from '@choba/core/refusal';
import {isTaxYear, UNSUPPORTED_YEAR} from '@choba/core/taxYears';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm';
import {usePreferences, useProfile, useRecords, useWorkspace} from '../store/hooks';

/** Switches to a tax year. One that is new starts from the open year's profile. */
export function useOpenYear(): (taxYear: number) => Promise<void> {
  const profile = useProfile();
  const profiles = useRecords('profiles');
  const workspace = useWorkspace();
  const [, prefer] = usePreferences();
  return async taxYear => {
    if (!profiles.some(each => each.taxYear === taxYear)) {
      await workspace.save('profiles', {
        ...profile,
        id: yearId(taxYear),
        taxYear,
        locked: false,
        version: NEW_RECORD,
      });
    }
    prefer({openYear: taxYear});
  };
}

/**
 * Gives the tax year to save a dated record in. For a date in another year it offers to open that
 * year; if the user declines it gives the open one, and the record's schema then refuses the date.
 */
export function useYearForDate(): (date: IsoDate | null, field?: string) => Promise<number> {
  const {t} = useTranslation();
  const open = useProfile().taxYear;
  const openYear = useOpenYear();
  const confirm = useConfirm();
  return async (date, field = 'date') => {
    const year = date && isRealDate(date) ? yearOf(date) : open;
    if (!isTaxYear(year)) {
      throw refuseField(field, UNSUPPORTED_YEAR);
    }
    const question = {
      title: t('otherYearTitle', {year}),
      message: t('otherYearMessage', {year, open}),
      yes: t('openYear', {year}),
    };
    if (year === open || !(await confirm(question))) {
      return open;
    }
    await openYear(year);
    return year;
  };
}

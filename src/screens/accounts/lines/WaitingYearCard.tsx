import type {BookLinesResult, WaitingYear} from '@choba/core/api/imports';
import {taxYearName} from '@choba/core/dateWords';
import {yearId} from '@choba/core/records/profile';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {toast} from '../../../components/Toasts';
import {Txt} from '../../../components/Txt';
import {useAction} from '../../../hooks/useAction';
import {useOpenYear} from '../../../hooks/useOpenYear';
import {useSyncedCall} from '../../../hooks/useSyncedCall';
import {useText} from '../../../i18n/useText';
import {useProfile, useRecord} from '../../../store/hooks';

/** Books all the lines that wait for a year, and starts that year first if need be. */
export function WaitingYearCard({taxYear: year, lineCount: n}: WaitingYear): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  const synced = useSyncedCall();
  const openYear = useOpenYear();
  const current = useProfile().taxYear;
  const started = useRecord('profiles', yearId(year)) !== undefined;
  const book = useAction(async () => {
    if (!started) {
      await openYear(year);
      // Starting a year switches to it, but the user is still at work on this one.
      await openYear(current);
    }
    const {booked} = await synced(api =>
      api.post<BookLinesResult>('/imported-lines/book', {taxYear: year}),
    );
    toast(t('booked', {n: booked, year}));
  });
  return (
    <Card icon="calendar-clock" title={say(taxYearName(year))}>
      <Txt>{t(started ? 'yearReady' : 'yearNotStarted', {n, year})}</Txt>
      <Failure of={book} />
      <Button
        look={started ? 'solid' : 'outline'}
        title={t(started ? 'bookAll' : 'startYearAndBook', {year})}
        busy={book.busy}
        onPress={book.run}
      />
    </Card>
  );
}

import {type ImportedLine, LINES_PAGE_SIZE, type LinesPage} from '@choba/core/api/imports';
import {yearOf} from '@choba/core/dates';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {Failure} from '../../../components/Failure';
import {Loading} from '../../../components/Loading';
import {Notice} from '../../../components/Notice';
import {OfflineCard} from '../../../components/Offline';
import {Screen} from '../../../components/Screen';
import {toast} from '../../../components/Toasts';
import {useAction} from '../../../hooks/useAction';
import {useServerData} from '../../../hooks/useLoad';
import {useSyncedCall} from '../../../hooks/useSyncedCall';
import {useOnline} from '../../../store/hooks';
import {LineCard} from './LineCard';
import {WaitingYearCard} from './WaitingYearCard';

/** Imported lines that are not in the books, each with the reason and a way to put it in. */
export function UnbookedLines({list}: {list: 'setAside' | 'removed'}): ReactElement {
  const {t} = useTranslation('accounts');
  const online = useOnline();
  const synced = useSyncedCall();
  const [offset, setOffset] = useState(0);
  const page = useServerData<LinesPage>(`/imported-lines?list=${list}&offset=${offset}`);
  const [bookingId, setBookingId] = useState('');
  const book = useAction(async ({id, date}: ImportedLine) => {
    setBookingId(id);
    await synced(api => api.post('/imported-lines/book', {ids: [id]}));
    toast(t('booked', {n: 1, year: yearOf(date)}));
  });

  if (!online) {
    return (
      <Screen>
        <OfflineCard />
      </Screen>
    );
  }
  if (!page.value) {
    return <Screen>{page.failure ? <Failure of={page} /> : <Loading />}</Screen>;
  }
  const {lines, total, waitingYears} = page.value;
  if (total === 0) {
    return (
      <Screen>
        <EmptyState
          icon="check-circle-outline"
          tone="good"
          title={t(`${list}None`)}
          message={t(`${list}NoneHelp`)}
        />
      </Screen>
    );
  }

  const above = (
    <>
      <Notice message={t(`${list}Help`)} />
      {waitingYears.map(year => (
        <WaitingYearCard key={year.taxYear} {...year} />
      ))}
    </>
  );
  const [newer, older] = [offset - LINES_PAGE_SIZE, offset + LINES_PAGE_SIZE];
  const pager = (newer >= 0 || older < total) && (
    <ButtonRow>
      <Button
        look="outline"
        title={t('newer')}
        disabled={newer < 0}
        onPress={() => setOffset(newer)}
      />
      <Button
        look="outline"
        title={t('older')}
        disabled={older >= total}
        onPress={() => setOffset(older)}
      />
    </ButtonRow>
  );
  return (
    <CardList
      needsServer
      keyOf={({id}) => id}
      footer={book.failure && <Failure of={book} />}
      items={lines}

      below={pager}
      renderCard={line => (
        <LineCard
          line={line}
          busy={book.busy && bookingId === line.id}
          onBook={() => book.run(line)}
        />
      )}>
      {above}
    </CardList>
  );
}

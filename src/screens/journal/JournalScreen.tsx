import {monthName, shortDate} from '@choba/core/dateWords';
import {type RouteProp, useRoute} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useText} from '../../i18n/useText';
import {type TabParams, useAppNavigation} from '../../navigation/routes';
import {useAppSelector, useProfile} from '../../store/hooks';
import {selectHasEntries} from '../../store/journal';
import {AddButtons} from './AddButtons';
import {CalendarCard} from './CalendarCard';
import {EmptyJournal} from './EmptyJournal';
import {JournalPills} from './JournalPills';
import {EntryList} from './list/EntryList';
import {FilterPills} from './list/FilterPills';
import {SearchBar} from './list/SearchBar';
import {useJournalView} from './useJournalView';

/** On a shorter phone the calendar would push Add entry out of sight, so it starts folded. */
const ROOM_FOR_CALENDAR = 760;

export function JournalScreen(): ReactElement {
  const route = useRoute<RouteProp<TabParams, 'Journal'>>();
  const {t} = useTranslation('journal');
  const say = useText();
  const navigation = useAppNavigation();
  const {taxYear, mode} = useProfile();
  const {filter, setFilter, narrowed, period, setPeriod, month, shown} = useJournalView(
    route.params?.filter,
  );
  const [calendarOpen, setCalendarOpen] = useState(
    useWindowDimensions().height >= ROOM_FOR_CALENDAR,
  );
  if (!useAppSelector(selectHasEntries)) {
    return <EmptyJournal />;
  }

  const periodName = period
    ? say(period.day ? shortDate(period.day) : monthName(period.month))
    : t('wholeYear', {year: taxYear});
  const above = (
    <>
      <FilterPills filter={filter} onChange={setFilter} />
      {/* Hidden and not removed, so that ending a search need not build the calendar again. */}
      <View style={narrowed ? styles.hidden : styles.browsing}>
        <JournalPills />
        {mode === 'deductionsOnly' && (
          <Notice
            message={t('noBooksMessage')}
            action={{label: t('changeMode'), onPress: () => navigation.navigate('Profile')}}
          />
        )}
        {calendarOpen && <CalendarCard month={month} day={period?.day} onChange={setPeriod} />}
      </View>
    </>
  );
  const actions = (
    <>
      {!narrowed && (
        <IconButton
          icon={calendarOpen ? 'chevron-double-up' : 'calendar-month'}
          label={t(calendarOpen ? 'hideCalendarCard' : 'showCalendarCard')}
          onPress={() => setCalendarOpen(!calendarOpen)}
        />
      )}
      <AddButtons date={narrowed ? undefined : period?.day} />
    </>
  );
  return (
    <Screen list top={<SearchBar filter={filter} onChange={setFilter} />}>
      <EntryList
        filter={shown}
        rewindOn={filter}
        title={narrowed ? t('matches') : periodName}
        emptyMessage={t(narrowed ? 'nothingMatches' : 'nothingThen')}
        above={above}
        actions={actions}
        onShowAll={period && !narrowed ? () => setPeriod(null) : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  browsing: {gap: 10},
  hidden: {display: 'none'},
});

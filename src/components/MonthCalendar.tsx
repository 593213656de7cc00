import {monthName, WEEKDAYS} from '@choba/core/dateWords';
import {addDays, endOfMonth, type IsoDate, isoDate, monthOf, yearOf} from '@choba/core/dates';
import {createContext, memo, type ReactElement, type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar, type CalendarProps, type DateData} from 'react-native-calendars';
import {useLanguage, useText} from '../i18n/useText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type Props = {
  /** Any day of the month to show. */
  month: IsoDate;
  onMonthChange(firstDay: IsoDate): void;
  /** Usually a `CalendarDay`. */
  renderDay(date: IsoDate): ReactNode;
  onTitlePress?(): void;
  /** Stops the arrows at January and December. */
  withinYear?: boolean;
};

// The library memoises its days on props of its own, so ours are drawn through a context.
const RenderDay = createContext<Props['renderDay']>(() => null);

const THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
} satisfies CalendarProps['theme'];

export function MonthCalendar({
  month,
  onMonthChange,
  renderDay,
  onTitlePress,
  withinYear,
}: Props): ReactElement {
  const {t} = useTranslation();
  const say = useText();
  const [year, number] = [yearOf(month), monthOf(month)];
  const first = isoDate(year, number, 1);
  const name = say(monthName(number));
  const title = (
    <Txt kind="title" tone="link">
      {useLanguage() === 'ja' ? `${year}年${name}` : `${name} ${year}`}
    </Txt>
  );
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('previousMonth')}
          disabled={withinYear && number === 1}
          onPress={() => onMonthChange(`${addDays(first, -1).slice(0, 8)}01`)}
        />
        {onTitlePress ? (
          <Touchable onPress={onTitlePress} style={styles.row}>
            {title}
            <Icon name="menu-down" />
          </Touchable>
        ) : (
          title
        )}
        <IconButton
          icon="chevron-right"
          label={t('nextMonth')}
          disabled={withinYear && number === 12}
          onPress={() => onMonthChange(addDays(endOfMonth(year, number), 1))}
        />
      </View>
      <View style={styles.row} aria-hidden>
        {WEEKDAYS.map(day => (
          <Txt
            key={day.en}
            kind="caption"
            tone="muted"
            centred
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}>
            {say(day)}
          </Txt>
        ))}
      </View>
      <RenderDay value={renderDay}>
        <Grid key={first} first={first} />
      </RenderDay>
    </View>
  );
}

const Grid = memo(function DaysOfMonth({first}: {first: IsoDate}) {
  return (
    <Calendar
      initialDate={first}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={Day}
      theme={THEME}
      style={styles.grid}
    />
  );
});

function NoHeader() {
  return null;
}

function Day({date}: {date?: DateData}) {
  const renderDay = useContext(RenderDay);
  return date && renderDay(date.dateString);
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  weekday: {flex: 1},
  grid: {paddingLeft: 0, paddingRight: 0},
});

import {briefYen} from '@choba/core/books/journalList';
import {MONTHS} from '@choba/core/books/statements/months';
import {dayOf, endOfMonth, type IsoDate, isoDate, monthOf} from '@choba/core/dates';
import {shortMonthName} from '@choba/core/dateWords';
import {formatYen, sumBy} from '@choba/core/money';
import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Card} from '../../components/Card';
import {CalendarDay} from '../../components/CalendarDay';
import {Chips} from '../../components/form/Chips';
import {MonthCalendar} from '../../components/MonthCalendar';
import {Sheet} from '../../components/Sheet';
import {Stats} from '../../components/Stats';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useAppSelector, useProfile} from '../../store/hooks';
import {selectTotalsOn} from '../../store/journal';
import type {Period} from './useJournalView';

type Props = Period & {onChange(period: Period): void};

/** A month with each day's income and expenses. Tapping the chosen day again lets it go. */
export const CalendarCard = memo(function MonthWithTotals({month, day, onChange}: Props) {
  const {t} = useTranslation('journal');
  const say = useText();
  const {taxYear} = useProfile();
  const [picking, setPicking] = useState(false);
  const choose = useCallback((date: IsoDate) => onChange({month, day: date}), [month, onChange]);
  const turnTo = (next: number) => {
    setPicking(false);
    onChange({month: next});
  };

  return (
    <Card>
      <View style={styles.calendar}>
        <MonthCalendar
          withinYear
          month={isoDate(taxYear, month, 1)}
          onMonthChange={first => turnTo(monthOf(first))}
          onTitlePress={() => setPicking(true)}
          renderDay={date => (
            <Day
              date={date}
              chosen={date === day}
              onPress={date === day ? () => turnTo(month) : choose}
            />
          )}
        />
      </View>
      <MonthTotals taxYear={taxYear} month={month} />
      <Sheet open={picking} title={t('month')} onClose={() => setPicking(false)}>
        <Chips
          label={t('month')}
          labelInside
          options={MONTHS.map(value => ({value, label: say(shortMonthName(value))}))}
          value={month}
          onChange={turnTo}
        />
      </Sheet>
    </Card>
  );
});

function MonthTotals({taxYear, month}: {taxYear: number; month: number}) {
  const {t} = useTranslation('journal');
  const totalsOn = useAppSelector(selectTotalsOn);
  const days = Array.from({length: dayOf(endOfMonth(taxYear, month))}, (_, n) =>
    totalsOn(isoDate(taxYear, month, n + 1)),
  );
  const incomeYen = sumBy(days, totals => totals?.incomeYen ?? 0);
  const expenseYen = sumBy(days, totals => totals?.expenseYen ?? 0);
  return (
    <Stats
      kind="strong"
      stats={[
        {label: t('kind_revenue'), value: formatYen(incomeYen), tone: 'good'},
        {label: t('kind_expense'), value: formatYen(expenseYen), tone: 'bad'},
        {label: t('profit'), value: formatYen(incomeYen - expenseYen), tone: 'link'},
      ]}
    />
  );
}

type DayProps = {date: IsoDate; chosen: boolean; onPress(date: IsoDate): void};

const Day = memo(function DayWithTotals({date, chosen, onPress}: DayProps) {
  const {t} = useTranslation('journal');
  const say = useText();
  const totals = useAppSelector(state => selectTotalsOn(state)(date), shallowEqual);
  const {count = 0, incomeYen = 0, expenseYen = 0} = totals ?? {};
  const spoken = [
    count && t('entryCount', {n: count}),
    incomeYen && t('incomeSum', {yen: incomeYen}),
    expenseYen && t('expenseSum', {yen: expenseYen}),
  ];
  const amounts = [incomeYen, -expenseYen].filter(Boolean);
  return (
    <CalendarDay
      date={date}
      chosen={chosen}
      onPress={onPress}
      spoken={spoken.filter(Boolean).join(', ')}>
      {amounts.map((yen, n) => (
        <Txt key={n} tone={yen > 0 ? 'good' : 'bad'} allowFontScaling={false} style={styles.total}>
          {say(briefYen(yen))}
        </Txt>
      ))}
      {count > 0 && amounts.length === 0 && (
        <Txt tone="muted" allowFontScaling={false} style={styles.total}>
          •
        </Txt>
      )}
    </CalendarDay>
  );
});

const styles = StyleSheet.create({
  calendar: {marginHorizontal: -10, marginTop: -12},
  total: {fontSize: 10, lineHeight: 12},
});

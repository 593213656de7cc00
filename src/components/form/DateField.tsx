import {type IsoDate, isRealDate, parseDate} from '@choba/core/dates';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, View} from 'react-native';
import {useToday} from '../../store/hooks';
import {CalendarDay} from '../CalendarDay';
import {IconButton} from '../IconButton';
import {MonthCalendar} from '../MonthCalendar';
import type {FieldProps} from './Field';
import {TextField, type TextFieldExtras} from './TextField';
import {useTypedValue} from './useTypedValue';

/** Null is an empty field. Text that is not a date is passed on as it is, for the schema to refuse. */
type Props = FieldProps<IsoDate | null> &
  Omit<TextFieldExtras, 'onBlur'> & {
    /** Where the calendar opens while the field is empty. Null offers no calendar, as for a birth date. */
    calendarFrom?: IsoDate | null;
  };

const read = (typed: string) => (typed.trim() === '' ? null : (parseDate(typed) ?? typed));
const print = (value: string | null) =>
  value && isRealDate(value) ? value.replace(/-0?/g, '/') : (value ?? '');

/** A date that can be typed, in Western or era form, or picked from a calendar that unfolds. */
export function DateField({value, onChange, calendarFrom, ...rest}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState<IsoDate | null>(null);
  const toggle = () => {
    Keyboard.dismiss();
    const start = value && isRealDate(value) ? value : (calendarFrom ?? today);
    setMonth(month ? null : start);
  };
  const pick = (date: IsoDate) => {
    setMonth(null);
    onChange(date);
  };
  const opener = (
    <IconButton
      icon="calendar-month"
      label={t('showCalendar')}
      aria-expanded={month !== null}
      onPress={toggle}
    />
  );
  return (
    <View>
      <TextField
        placeholder={t('dateExample')}
        keyboardType={Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation'}
        end={calendarFrom === null ? undefined : opener}
        {...rest}
        {...useTypedValue(value, onChange, read, print)}
      />
      {month && (
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          renderDay={date => <CalendarDay date={date} chosen={date === value} onPress={pick} />}
        />
      )}
    </View>
  );
}

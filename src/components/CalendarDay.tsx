import {dayOf, type IsoDate} from '@choba/core/dates';
import {longDate} from '@choba/core/dateWords';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useText} from '../i18n/useText';
import {themedStyles} from '../theme/theme';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type Props = {
  date: IsoDate;
  chosen: boolean;
  onPress(date: IsoDate): void;
  /** Shown under the number, with `spoken` saying the same to a screen reader. */
  children?: ReactNode;
  spoken?: string;
};

export function CalendarDay({date, chosen, onPress, children, spoken = ''}: Props): ReactElement {
  const styles = useStyles();
  const label = `${useText()(longDate(date))} ${spoken}`.trim();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={() => onPress(date)}
      style={styles.day}>
      <View style={[styles.disc, chosen && styles.chosen]}>
        <Txt tone={chosen ? 'onFill' : 'body'} maxFontSizeMultiplier={1.4}>
          {dayOf(date)}
        </Txt>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-start',
    minWidth: 0,
    paddingTop: 2,
  },
  disc: {width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center'},
  chosen: {backgroundColor: colors.blue},
}));

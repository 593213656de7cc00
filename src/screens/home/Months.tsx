import type {Earnings, MonthlyFigures} from '@choba/core/books/statements/months';
import {monthName} from '@choba/core/dateWords';
import {hasFigures} from '@choba/core/home/earnings';
import type {Place} from '@choba/core/place';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Icon} from '../../components/Icon';
import {Rows} from '../../components/Rows';
import {Touchable} from '../../components/Touchable';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useGoTo} from '../../navigation/useGoTo';
import {themedStyles} from '../../theme/theme';
import {MonthlyBars} from './charts/MonthlyBars';
import {inWords, useSeries} from './useSeries';

const journalOf = (month: number): Place => ({at: 'journal', filter: {month, status: 'confirmed'}});

/** The bars over one month's row, at first the latest. The row opens it, as does its bar. */
export function MonthsChart({months, adjustments}: MonthlyFigures): ReactElement {
  const {t} = useTranslation('home');
  const say = useText();
  const goTo = useGoTo();
  const [tapped, setTapped] = useState<number>();
  const chosen =
    months.find(({month}) => month === tapped) ?? months.findLast(hasFigures) ?? months[0]!;
  return (
    <>
      <MonthlyBars
        months={months}
        chosen={chosen.month}
        onPress={month => (month === chosen.month ? goTo(journalOf(month)) : setTapped(month))}
      />
      <EarningsRow
        tinted
        title={say(monthName(chosen.month))}
        earnings={chosen}
        place={journalOf(chosen.month)}
      />
      {hasFigures(adjustments) && (
        <Txt kind="caption" tone="muted">
          {t('adjusted')}
        </Txt>
      )}
    </>
  );
}

/** The bars to the yen. */
export function MonthsList({months, adjustments}: MonthlyFigures): ReactElement {
  const {t} = useTranslation('home');
  const say = useText();
  return (
    <Rows>
      {months.filter(hasFigures).map(each => (
        <EarningsRow
          key={each.month}
          title={say(monthName(each.month))}
          earnings={each}
          place={journalOf(each.month)}
        />
      ))}
      {hasFigures(adjustments) && (
        <EarningsRow title={t('adjustments')} earnings={adjustments} place={{at: 'yearEnd'}} />
      )}
    </Rows>
  );
}

type RowProps = {title: string; earnings: Earnings; place: Place; tinted?: boolean};

function EarningsRow({title, earnings, place, tinted}: RowProps) {
  const goTo = useGoTo();
  const styles = useStyles();
  const {t} = useTranslation('home');
  const inAndOut = useSeries().filter(({field}) => field !== 'profitYen');
  return (
    <Touchable onPress={() => goTo(place)} style={[styles.row, tinted && styles.tinted]}>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Txt kind="strong" style={styles.title}>
            {title}
          </Txt>
          <Txt kind="caption" tone="muted">
            {t('profit')} <Amount yen={earnings.profitYen} tone="link" />
          </Txt>
        </View>
        <View style={styles.line}>
          {inWords(inAndOut, earnings).map(figure => (
            <Txt key={figure} kind="caption" tone="muted">
              {figure}
            </Txt>
          ))}
        </View>
      </View>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6},
  tinted: {paddingLeft: 12, paddingRight: 4, borderRadius: 8, backgroundColor: colors.selected},
  lines: {flex: 1},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10},
  title: {flexGrow: 1},
}));

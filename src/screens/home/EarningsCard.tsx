import type {YearEarnings} from '@choba/core/home/earnings';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {useExplain} from '../../components/FigureRow';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {Txt} from '../../components/Txt';
import {useGoTo} from '../../navigation/useGoTo';
import {useProfile} from '../../store/hooks';
import {Swatch} from './charts/Swatch';
import {MonthsChart, MonthsList} from './Months';
import {useSeries} from './useSeries';

/** The year's totals over its months, which show as bars or as figures. */
export const EarningsCard = memo(function Earnings({earnings}: {earnings: YearEarnings | null}) {
  const {t} = useTranslation('home');
  const [listed, setListed] = useState(false);
  const title = t('earnings', {year: useProfile().taxYear});
  if (!earnings) {
    return (
      <Card title={title} icon="finance">
        <Txt tone="muted">{t('nothingToChart')}</Txt>
      </Card>
    );
  }
  const Months = listed ? MonthsList : MonthsChart;
  const toggle = (
    <IconButton
      icon={listed ? 'chart-bar' : 'format-list-bulleted'}
      label={t(listed ? 'monthlyChart' : 'monthByMonth')}
      onPress={() => setListed(!listed)}
      style={styles.toggle}
    />
  );
  return (
    <Card title={title} icon="finance" corner={toggle}>
      <Totals earnings={earnings} />
      <Months months={earnings.months} adjustments={earnings.adjustments} />
    </Card>
  );
});

/** They are also the chart's legend. */
function Totals({earnings: {total, profit}}: {earnings: YearEarnings}) {
  const goTo = useGoTo();
  const entriesOf = (accountKind: 'revenue' | 'expense') => () =>
    goTo({at: 'journal', filter: {accountKind, status: 'confirmed'}});
  const open = {
    revenueYen: entriesOf('revenue'),
    expensesYen: entriesOf('expense'),
    profitYen: useExplain()(profit),
  };
  return (
    <View style={styles.totals}>
      {useSeries().map(({field, name, fill, tone}) => (
        <Touchable key={field} onPress={open[field]} style={styles.total}>
          <View style={styles.name}>
            <Swatch color={fill} />
            <Txt kind="caption" tone="muted">
              {name}
            </Txt>
          </View>
          <Amount yen={total[field]} kind="title" tone={tone} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {marginRight: -12},
  totals: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4},
  total: {flexGrow: 1, minWidth: '30%', alignItems: 'center'},
  name: {flexDirection: 'row', alignItems: 'center', gap: 4},
});

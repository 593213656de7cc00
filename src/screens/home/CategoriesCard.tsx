import type {Category, YearEarnings} from '@choba/core/home/earnings';
import isEqual from 'fast-deep-equal/es6';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Beside} from '../../components/Beside';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Rows} from '../../components/Rows';
import {Touchable} from '../../components/Touchable';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useGoTo} from '../../navigation/useGoTo';
import {usePalette} from '../../theme/theme';
import {Donut} from './charts/Donut';
import {Swatch} from './charts/Swatch';

const FITS_THE_HOLE = 1.1;

/** Nothing for a category whose refunds outweigh what was spent. */
function percent(share: number): string {
  if (share === 0) {
    return '';
  }
  return share < 0.01 ? '<1%' : `${Math.round(share * 100)}%`;
}

/** The donut and its legend. It draws nothing until something has been spent. */
export const CategoriesCard = memo(function Categories({earnings}: {earnings: YearEarnings}) {
  const {t} = useTranslation('home');
  const say = useText();
  const goTo = useGoTo();
  const colors = usePalette();
  const categories = earnings.categories.map((category, n) => ({
    ...category,
    color: colors.slices[n] ?? colors.outline,
  }));
  const slices = categories.filter(({share}) => share > 0);
  if (slices.length === 0) {
    return null;
  }
  const spoken = slices.map(({name, share}) => `${say(name)} ${percent(share)}`).join(', ');
  return (
    <Card title={t('categories')} icon="chart-donut">
      <Donut
        slices={slices}
        label={t('donut', {slices: spoken})}
        onPress={({filter}) => goTo({at: 'journal', filter})}>
        <Txt kind="caption" tone="muted" maxFontSizeMultiplier={FITS_THE_HOLE}>
          {t('total')}
        </Txt>
        <Amount
          yen={earnings.total.expensesYen}
          kind="title"
          maxFontSizeMultiplier={FITS_THE_HOLE}
        />
      </Donut>
      <Rows>
        {categories.map(({share, ...category}) => (
          <LegendRow key={category.color} {...category} share={percent(share)} />
        ))}
      </Rows>
    </Card>
  );
});

type RowProps = Omit<Category, 'share'> & {share: string; color: string};

/** One more expense seldom changes any row but its own. */
const LegendRow = memo(function Legend({name, amountYen, share, color, filter}: RowProps) {
  const say = useText();
  const goTo = useGoTo();
  return (
    <Touchable onPress={() => goTo({at: 'journal', filter})} style={styles.row}>
      <Swatch color={color} />
      <Beside
        end={
          <View style={styles.figures}>
            <Amount yen={amountYen} />
            <Txt kind="caption" tone="muted" style={styles.share}>
              {share}
            </Txt>
          </View>
        }>
        <Txt>{say(name)}</Txt>
      </Beside>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8},
  figures: {flexDirection: 'row', alignItems: 'center', gap: 8},
  share: {minWidth: 32, textAlign: 'right'},
});

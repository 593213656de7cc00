import type {MonthlyFigures} from '@choba/core/books/statements/months';
import {monthName} from '@choba/core/dateWords';
import {tickLabel, ticksFor} from '@choba/core/home/axis';
import {text} from '@choba/core/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {TYPE, usePalette} from '../../../theme/theme';
import {inWords, useSeries} from '../useSeries';

const HEIGHT = 150;
/** Half a label above the top gridline and below the bottom one, so that each is centred on its line. */
const INSET = TYPE.caption.lineHeight / 2;
/** In percent of a month's width. */
const BAR = {first: 17, pitch: 23, width: 20};

type Props = {months: MonthlyFigures['months']; onOpen(month: number): void};

const initialOf = (month: number) => text(String(month), monthName(month).en.charAt(0));

/** Each month is one button, which reads out its three figures. */
export function MonthlyBars({months, onOpen}: Props): ReactElement {
  const {t} = useTranslation('home');
  const say = useText();
  const series = useSeries();
  const ticks = ticksFor(months.flatMap(month => series.map(({field}) => month[field])));
  const [topYen, bottomYen] = [Math.max(...ticks), Math.min(...ticks)];
  const yOf = (yen: number) =>
    INSET + ((topYen - yen) / (topYen - bottomYen)) * (HEIGHT - 2 * INSET);

  /** The smallest amount still shows as a sliver. */
  function spanOf(yen: number) {
    const height = yen === 0 ? 0 : Math.max(1.5, Math.abs(yOf(yen) - yOf(0)));
    return {height, y: yen > 0 ? yOf(0) - height : yOf(0)};
  }

  return (
    <View role="group" aria-label={t('monthlyChart')} style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(yen => (
          <Label key={yen}>{say(tickLabel(yen))}</Label>
        ))}
      </View>
      <View style={styles.plot}>
        <Gridlines ticks={ticks} yOf={yOf} />
        {months.map(({month, ...earnings}) => (
          <Touchable
            key={month}
            aria-label={`${say(monthName(month))}: ${inWords(series, earnings).join(', ')}`}
            onPress={() => onOpen(month)}
            style={styles.month}>
            <Svg width="100%" height={HEIGHT}>
              {series.map(({field, fill}, n) => (
                <Rect
                  key={field}
                  x={`${BAR.first + n * BAR.pitch}%`}
                  width={`${BAR.width}%`}
                  {...spanOf(earnings[field])}
                  rx={1.5}
                  fill={fill}
                />
              ))}
            </Svg>
            <Label>{say(initialOf(month))}</Label>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function Gridlines({ticks, yOf}: {ticks: readonly number[]; yOf(yen: number): number}) {
  const colors = usePalette();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={HEIGHT}>
        {ticks.map(yen => (
          <Line
            key={yen}
            x1={0}
            x2="100%"
            y1={yOf(yen)}
            y2={yOf(yen)}
            stroke={yen === 0 ? colors.outline : colors.hairline}
          />
        ))}
      </Svg>
    </View>
  );
}

/** It keeps its size, to stay on its gridline. The list of months is there for larger text. */
function Label({children}: {children: string}) {
  return (
    <Txt kind="caption" tone="muted" allowFontScaling={false}>
      {children}
    </Txt>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: 4},
  axis: {height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between'},
  plot: {flex: 1, flexDirection: 'row'},
  month: {flex: 1, minWidth: 0, alignItems: 'center'},
});

import type {MonthlyFigures} from '@choba/core/books/statements/months';
import {monthName} from '@choba/core/dateWords';
import {tickLabel, ticksFor} from '@choba/core/home/axis';
import {hasFigures} from '@choba/core/home/earnings';
import {text} from '@choba/core/text';
import {type ComponentRef, type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, Pressable, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {themedStyles, TYPE, usePalette} from '../../../theme/theme';
import {inWords, useSeries} from '../useSeries';

const HEIGHT = 140;
/** Half a label above the top gridline and below the bottom one, so that each is centred on its line. */
const INSET = TYPE.caption.lineHeight / 2;
/** In the drawing's own units, which stretch to whatever width it gets. */
const MONTH_WIDTH = 100;
const BAR = {first: 16, pitch: 24, width: 20};
/** The smallest amount still shows. */
const SLIVER = 1.5;
/** Labels keep their size, to stay on their gridlines. The list of months is there for larger text. */
const LABEL = {kind: 'caption', allowFontScaling: false} as const;

type Props = {months: MonthlyFigures['months']; chosen: number; onPress(month: number): void};

const initialOf = (month: number) => text(String(month), monthName(month).en.charAt(0));

/** A month is narrower than a thumb, so the whole plot is one target that takes the month under it. */
export function MonthlyBars({months, chosen, onPress}: Props): ReactElement {
  const {t} = useTranslation('home');
  const say = useText();
  const colors = usePalette();
  const styles = useStyles();
  const series = useSeries();
  const plot = useRef<ComponentRef<typeof View>>(null);
  const width = months.length * MONTH_WIDTH;
  const ticks = ticksFor(months.flatMap(month => series.map(({field}) => month[field])));
  const [topYen, bottomYen] = [Math.max(...ticks), Math.min(...ticks)];
  const yOf = (yen: number) =>
    INSET + ((topYen - yen) / (topYen - bottomYen)) * (HEIGHT - 2 * INSET);
  const gridline = (yen: number) => `M0 ${yOf(yen)}H${width}`;

  function bar(x: number, yen: number): string {
    const rise = Math.sign(yen) * Math.max(SLIVER, Math.abs(yOf(yen) - yOf(0)));
    return `M${x} ${yOf(0)}h${BAR.width}v${-rise}H${x}z`;
  }

  function press({nativeEvent: {pageX}}: GestureResponderEvent) {
    plot.current?.measure((_x, _y, across, _height, left) => {
      onPress(months[Math.floor(((pageX - left) / across) * months.length)]?.month ?? chosen);
    });
  }

  const spoken = months
    .filter(hasFigures)
    .map(each => `${say(monthName(each.month))}: ${inWords(series, each).join(', ')}`);
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(yen => (
          <Txt key={yen} {...LABEL} tone="muted">
            {say(tickLabel(yen))}
          </Txt>
        ))}
      </View>
      <Pressable
        ref={plot}
        role="img"
        aria-label={[t('monthlyChart'), ...spoken].join('. ')}
        onPress={press}
        style={styles.plot}>
        <View style={[styles.band, {left: `${((chosen - 1) * 100) / months.length}%`}]} />
        <View style={styles.drawing}>
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${width} ${HEIGHT}`}
            preserveAspectRatio="none">
            <Path d={ticks.map(gridline).join('')} stroke={colors.hairline} />
            <Path d={gridline(0)} stroke={colors.outline} />
            {series.map(({field, fill}, n) => {
              const x = BAR.first + n * BAR.pitch;
              const bars = months.map((each, m) => bar(m * MONTH_WIDTH + x, each[field]));
              return <Path key={field} d={bars.join('')} fill={fill} />;
            })}
          </Svg>
        </View>
        {months.map(({month}) => (
          <Txt
            key={month}
            {...LABEL}
            tone={month === chosen ? 'link' : 'muted'}
            centred
            style={styles.month}>
            {say(initialOf(month))}
          </Txt>
        ))}
      </Pressable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chart: {flexDirection: 'row', gap: 4},
  axis: {height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between'},
  plot: {flex: 1, flexDirection: 'row', paddingTop: HEIGHT, paddingBottom: 2},
  drawing: {position: 'absolute', top: 0, left: 0, right: 0},
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / 12}%`,
    borderRadius: 5,
    backgroundColor: colors.selected,
  },
  month: {flex: 1},
}));

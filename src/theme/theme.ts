import {createTheme, useTheme} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {DARK, LIGHT, type Palette, type Tone, TONES} from './palette';

export const TOUCH_TARGET = 48;
const FONT_FAMILY = 'Noto Sans JP';

const size = (fontSize: number, lineHeight: number, fontWeight: '400' | '700') =>
  ({fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight, includeFontPadding: false}) as const;

export const TYPE = {
  counter: size(22, 30, '700'),
  headline: size(18, 26, '700'),
  title: size(16, 24, '700'),
  input: size(16, 24, '400'),
  strong: size(14, 21, '700'),
  body: size(14, 21, '400'),
  caption: size(12, 18, '400'),
};

export function usePalette(): Palette {
  return useTheme().theme.mode === 'dark' ? DARK : LIGHT;
}

/** A component's style sheet, made once for each theme: `const useStyles = themedStyles(colors => …)`. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  make: (colors: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles() {
    const colors = usePalette();
    if (!sheets.has(colors)) {
      sheets.set(
        colors,
        StyleSheet.create(make(colors) as T & StyleSheet.NamedStyles<Record<string, unknown>>),
      );
    }
    return sheets.get(colors)!;
  };
}

export const useToneStyles = themedStyles(
  colors =>
    Object.fromEntries(TONES.map(tone => [tone, {color: colors[tone]}])) as Record<
      Tone,
      {color: string}
    >,
);

function elementsTheme(mode: 'light' | 'dark', colors: Palette) {
  const roles = {
    primary: colors.blue,
    background: colors.card,
    white: colors.card,
    black: colors.body,
    grey3: colors.placeholder,
    grey5: colors.hairline,
    divider: colors.hairline,
    error: colors.bad,
    disabled: colors.hairline,
  };
  return createTheme({
    mode,
    lightColors: roles,
    darkColors: roles,
    components: {
      Button: {
        radius: 5,
        buttonStyle: {minHeight: TOUCH_TARGET, gap: 6},
        titleStyle: {...TYPE.title, fontSize: 15, flexShrink: 1},
        disabledTitleStyle: {color: colors.muted},
      },
      Card: {
        containerStyle: {margin: 0, borderRadius: 10, shadowColor: colors.shadow, shadowRadius: 3},
        wrapperStyle: {gap: 10},
      },
      Input: {
        containerStyle: {paddingHorizontal: 0},
        inputStyle: {...TYPE.input, lineHeight: undefined, minHeight: TOUCH_TARGET, minWidth: 0},
        leftIconContainerStyle: {paddingRight: 8},
        renderErrorMessage: false,
      },
      Overlay: {
        overlayStyle: {
          backgroundColor: colors.sheet,
          borderRadius: 10,
          padding: 20,
          width: '88%',
          maxHeight: '85%',
        },
      },
    },
  });
}

export const THEMES = {light: elementsTheme('light', LIGHT), dark: elementsTheme('dark', DARK)};

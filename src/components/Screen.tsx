import {HeaderHeightContext} from '@react-navigation/elements';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../theme/theme';
import {RevealContext, useRevealer} from './reveal';

type Props = {
  children: ReactNode;
  /** Stays above the scrolling part. */
  top?: ReactNode;
  /** Stays below it, and above the keyboard: the screen's main buttons. */
  footer?: ReactNode;
  /** From `usePullToSync()`. */
  refresh?: {refreshing: boolean; onRefresh(): void};
  /** The children bring their own list, and fill the screen with no padding. */
  list?: boolean;
};

/** The page: a scrolling column of cards, clear of the keyboard and the home bar. */
export function Screen({children, top, footer, refresh, list}: Props): ReactElement {
  const styles = useStyles();
  const {scroller, content, reveal} = useRevealer();
  const insets = useSafeAreaInsets();
  const homeBar = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={(useContext(HeaderHeightContext) ?? 0) - homeBar}
      style={styles.page}>
      {top}
      {list ? (
        <View style={styles.page}>{children}</View>
      ) : (
        <ScrollView
          ref={scroller}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && <RefreshControl {...refresh} />}>
          <View ref={content} collapsable={false} style={styles.column}>
            <RevealContext value={reveal}>{children}</RevealContext>
          </View>
        </ScrollView>
      )}
      <View style={[{paddingBottom: homeBar}, footer ? styles.bar : null]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1},
  column: {flexGrow: 1, gap: 10, padding: 10},
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  footer: {gap: 10, padding: 10},
}));

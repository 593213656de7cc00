import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo} from './Logo';
import {Screen} from './Screen';
import {Txt} from './Txt';

type Props = {title: string; message?: string; children: ReactNode};

/** A screen that comes before the tabs: no header, and the logo above its cards. */
export function BareScreen({title, message, children}: Props): ReactElement {
  return (
    <Screen top={<View style={{height: useSafeAreaInsets().top}} />}>
      <View style={styles.masthead}>
        <Logo size={72} />
        <Txt kind="counter" role="heading" centred>
          {title}
        </Txt>
        {message ? (
          <Txt tone="muted" centred>
            {message}
          </Txt>
        ) : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingTop: 40,
    paddingBottom: 15,
  },
});

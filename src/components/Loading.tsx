import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {usePalette} from '../theme/theme';
import {Txt} from './Txt';

export function Loading({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.centre}>
      <ActivityIndicator
        size="large"
        color={usePalette().link}
        aria-label={message ?? t('loading')}
      />
      {message ? (
        <Txt tone="muted" centred>
          {message}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {flexGrow: 1, justifyContent: 'center', gap: 10, padding: 20},
});

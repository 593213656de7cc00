import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../theme/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Txt} from './Txt';

/** A failure inside blanks only this part of the screen. */
export function Guarded({children}: {children: ReactNode}): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({error, resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title={t('crashTitle')}
        message={t('crashMessage')}>
        <Txt kind="caption" tone="muted" style={styles.detail}>
          {String(error)}
        </Txt>
        <Button title={t('retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  centre: {flexGrow: 1, justifyContent: 'center'},
  detail: {padding: 10, borderRadius: 5, backgroundColor: colors.field},
}));

import type {Figure} from '@choba/core/figure';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useText} from '../i18n/useText';
import {themedStyles} from '../theme/theme';
import {Amount} from './Amount';
import {useExplain} from './FigureRow';
import {Row} from './Row';

/** The strip that keeps a tax in view above whatever scrolls. */
export function TaxBar({label, children}: {label: string; children: ReactNode}): ReactElement {
  return (
    <View role="group" aria-label={label} style={useStyles().bar}>
      {children}
    </View>
  );
}

type RowProps = {figure: Figure; refund: boolean; note?: string};

/** The refund or the tax to pay, in large. A tap shows its working. */
export function BalanceRow({figure, refund, note}: RowProps): ReactElement {
  const say = useText();
  return (
    <View aria-live="polite">
      <Row
        strong
        title={say(figure.label)}
        subtitle={note}
        end={<Amount yen={figure.amountYen} kind="counter" tone={refund ? 'good' : 'body'} />}
        onPress={useExplain()(figure)}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    paddingHorizontal: 15,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));

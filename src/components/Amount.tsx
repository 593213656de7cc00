import {formatSignedYen, formatYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Txt, type TxtProps} from './Txt';

type Props = TxtProps & {
  yen: number;
  /** Shows money in as green with a plus, and money out (negative) as red with a minus. */
  signed?: boolean;
};

export function Amount({yen, signed, kind = 'strong', style, ...rest}: Props): ReactElement {
  const direction = yen > 0 ? 'good' : 'bad';
  return (
    <Txt
      kind={kind}
      tone={signed && yen !== 0 ? direction : 'body'}
      style={[styles.amount, style]}
      {...rest}>
      {signed ? formatSignedYen(yen) : formatYen(yen)}
    </Txt>
  );
}

const styles = StyleSheet.create({amount: {textAlign: 'right', fontVariant: ['tabular-nums']}});

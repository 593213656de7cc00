import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Tone} from '../theme/palette';
import {TYPE, usePalette} from '../theme/theme';

export type TxtProps = TextProps & {kind?: keyof typeof TYPE; tone?: Tone; centred?: boolean};

export function Txt({
  kind = 'body',
  tone = 'body',
  centred,
  style,
  ...rest
}: TxtProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text {...rest} style={[styles.any, styles[kind], {color}, centred && styles.centred, style]} />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  any: {minWidth: 0, maxWidth: '100%'},
  centred: {textAlign: 'center'},
});

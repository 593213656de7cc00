import {memo} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Tone} from '../theme/palette';
import {TYPE, useToneStyles} from '../theme/theme';

export type TxtProps = TextProps & {kind?: keyof typeof TYPE; tone?: Tone; centred?: boolean};

/** Most of a screen is words that stay the same when it is drawn again, hence `memo`. */
export const Txt = memo(function Words({
  kind = 'body',
  tone = 'body',
  centred,
  style,
  ...rest
}: TxtProps) {
  const color = useToneStyles()[tone];
  return (
    <Text {...rest} style={[styles.any, styles[kind], color, centred && styles.centred, style]} />
  );
});

const styles = StyleSheet.create({
  ...TYPE,
  any: {minWidth: 0, maxWidth: '100%'},
  centred: {textAlign: 'center'},
});

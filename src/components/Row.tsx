import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palette';
import {TOUCH_TARGET} from '../theme/theme';
import {Beside} from './Beside';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon; `bad` also colours the title, for a risky row. */
  tone?: Tone;
  strong?: boolean;
  /** At the right: an amount, a badge, a switch. */
  end?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  /** Makes the row a button, with a chevron. */
  onPress?(): void;
  disabled?: boolean;
};

export function Row({
  title,
  subtitle,
  icon,
  tone,
  strong,
  end,
  children,
  onPress,
  disabled,
}: Props): ReactElement {
  const words = (
    <>
      <Txt kind={strong ? 'strong' : 'body'} tone={tone === 'bad' ? tone : 'body'}>
        {title}
      </Txt>
      {subtitle ? (
        <Txt kind="caption" tone="muted">
          {subtitle}
        </Txt>
      ) : null}
      {children}
    </>
  );
  const row = (
    <View style={[styles.row, !onPress && styles.inset]}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      {end ? <Beside end={end}>{words}</Beside> : <View style={styles.words}>{words}</View>}
      {onPress && <Icon name="chevron-right" size={20} tone="muted" />}
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={disabled}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingVertical: 8,
  },
  inset: {paddingRight: 10},
  words: {flex: 1, alignItems: 'flex-start'},
});

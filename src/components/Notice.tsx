import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../theme/theme';
import {Beside} from './Beside';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

const ICONS = {
  link: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  bad: 'alert-circle-outline',
} as const;

type Props = {
  message: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: {label: string; onPress(): void};
  /** Edge to edge, as under the selector strip. */
  banner?: boolean;
};

const NARROWEST_MESSAGE = 160;

export function Notice({
  message,
  tone = 'link',
  icon = ICONS[tone],
  action,
  banner,
}: Props): ReactElement {
  const styles = useStyles();
  const warns = tone === 'caution' || tone === 'bad';
  const words = (
    <Txt
      kind={banner ? 'caption' : 'body'}
      tone={tone === 'bad' ? tone : 'body'}
      style={styles.message}>
      {message}
    </Txt>
  );
  const button = action && (
    <Touchable onPress={() => action.onPress()} style={styles.action}>
      <Txt kind="strong" tone="link" centred>
        {action.label}
      </Txt>
    </Touchable>
  );
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, warns && styles.warning, !banner && styles.rounded]}>
      <Icon name={icon} size={20} tone={tone} />
      {button ? (
        <Beside narrowest={NARROWEST_MESSAGE} end={button}>
          {words}
        </Beside>
      ) : (
        words
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    backgroundColor: colors.selected,
  },
  warning: {backgroundColor: colors.notice},
  rounded: {borderRadius: 8},
  message: {flexShrink: 1, paddingVertical: 8},
  action: {maxWidth: '100%'},
}));

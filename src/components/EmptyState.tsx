import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palette';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

type Props = {icon: IconName; title: string; message: string; tone?: Tone; children?: ReactNode};

/** A card with a title, one sentence and, as children, the buttons that lead on. */
export function EmptyState({icon, title, message, tone, children}: Props): ReactElement {
  return (
    <Card>
      <View style={styles.words}>
        <Icon name={icon} size={48} tone={tone} />
        <Txt kind="headline" role="heading" tone={tone === 'bad' ? tone : 'body'} centred>
          {title}
        </Txt>
        <Txt tone="muted" centred>
          {message}
        </Txt>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({words: {alignItems: 'center', gap: 8, paddingVertical: 15}});

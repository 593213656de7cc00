import {Card as ElementsCard} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../theme/theme';
import {Beside} from './Beside';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

type Props = {
  title?: string;
  /** With an icon or a corner, the title sits at the left as on a summary card; alone, it is centred. */
  icon?: IconName;
  corner?: ReactNode;
  children?: ReactNode;
};

export function Card({title, icon, corner, children}: Props): ReactElement {
  return (
    <View role={title ? 'group' : undefined} aria-label={title}>
      <ElementsCard>
        {title ? (
          <View style={styles.heading}>
            {icon && <Icon name={icon} />}
            {corner ? (
              <Beside end={<View style={styles.corner}>{corner}</View>}>
                <Txt kind="title" role="heading">
                  {title}
                </Txt>
              </Beside>
            ) : (
              <Txt kind="title" role="heading" centred={!icon} style={styles.title}>
                {title}
              </Txt>
            )}
          </View>
        ) : null}
        {children}
      </ElementsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  corner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginVertical: -12,
  },
});

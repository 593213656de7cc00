import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Swipeable, {SwipeDirection} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '../../../components/Icon';
import {themedStyles} from '../../../theme/theme';

type Props = {onAnswer(yes: boolean): void; children: ReactNode};

const yesBehind = () => <Behind yes />;
const noBehind = () => <Behind />;

/** A card that a swipe answers: right for yes, left for no. Give each card its own `key`. */
export function SwipeCard({onAnswer, children}: Props): ReactElement {
  return (
    <Swipeable
      renderLeftActions={yesBehind}
      renderRightActions={noBehind}
      onSwipeableWillOpen={direction => onAnswer(direction === SwipeDirection.RIGHT)}>
      {children}
    </Swipeable>
  );
}

function Behind({yes}: {yes?: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.behind, yes && styles.yes]}>
      <Icon name={yes ? 'check' : 'close'} size={32} tone="onFill" />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  behind: {
    width: 160,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.greyFill,
  },
  yes: {backgroundColor: colors.greenFill},
}));

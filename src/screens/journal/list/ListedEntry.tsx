import {isDerived} from '@choba/core/books/closing/derivedEntry';
import {weekdayDate} from '@choba/core/dateWords';
import {memo} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {EntryRow} from '../../../components/books/EntryRow';
import {SwipeRow} from '../../../components/SwipeRow';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {themedStyles} from '../../../theme/theme';
import type {Listed, RowActions} from './useRowActions';

type Props = {
  entry: Listed;
  /** By its date. */
  headed: boolean;
  partYen?: number;
  actions: RowActions;
  style: ViewStyle;
};

export const ListedEntry = memo(function DatedRow({entry, headed, partYen, actions, style}: Props) {
  const say = useText();
  const styles = useStyles();
  const row = <EntryRow entry={entry} partYen={partYen} style={styles.inset} />;
  const open = () => actions.open(entry);
  return (
    <>
      {headed && (
        <View style={[style, styles.date]}>
          <Txt kind="caption" tone="link" role="heading">
            {say(weekdayDate(entry.date))}
          </Txt>
        </View>
      )}
      {isDerived(entry) ? (
        <Touchable style={style} onPress={open}>
          {row}
        </Touchable>
      ) : (
        <SwipeRow id={entry.id} style={style} actions={actions.swipesFor(entry)} onPress={open}>
          {row}
        </SwipeRow>
      )}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  inset: {paddingHorizontal: 15},
  date: {
    paddingHorizontal: 15,
    paddingTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
}));

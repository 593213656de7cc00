import {isDerived} from '@choba/core/books/closing/derivedEntry';
import type {IsoDate} from '@choba/core/dates';
import {shortDate, WEEKDAYS} from '@choba/core/dateWords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {EntryRow} from '../../../components/books/EntryRow';
import {SwipeRow} from '../../../components/SwipeRow';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {themedStyles} from '../../../theme/theme';
import type {Listed, RowActions} from './useRowActions';

type Props = {entry: Listed; partYen?: number; actions: RowActions; style: ViewStyle};

export function ListedEntry({entry, partYen, actions, style}: Props): ReactElement {
  const row = <EntryRow entry={entry} partYen={partYen} style={useStyles().inset} />;
  const open = () => actions.open(entry);
  return isDerived(entry) ? (
    <Touchable style={style} onPress={open}>
      {row}
    </Touchable>
  ) : (
    <SwipeRow id={entry.id} style={style} actions={actions.swipesFor(entry)} onPress={open}>
      {row}
    </SwipeRow>
  );
}

export function DateHeading({date, style}: {date: IsoDate; style: ViewStyle}): ReactElement {
  const {t} = useTranslation('journal');
  const say = useText();
  const weekday = say(WEEKDAYS[new Date(date).getUTCDay()]!);
  return (
    <View style={[style, useStyles().date]}>
      <Txt kind="caption" tone="link" role="heading">
        {t('dayHeading', {date: say(shortDate(date)), weekday})}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  inset: {paddingHorizontal: 15},
  date: {
    paddingHorizontal: 15,
    paddingTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
}));

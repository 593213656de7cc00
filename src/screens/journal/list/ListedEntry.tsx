import {type DerivedEntry, isDerived} from '@choba/core/books/closing/derivedEntry';
import type {IsoDate} from '@choba/core/dates';
import {shortDate, WEEKDAYS} from '@choba/core/dateWords';
import {remembering} from '@choba/core/remembering';
import {memo, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {EntryRow} from '../../../components/books/EntryRow';
import {SwipeRow} from '../../../components/SwipeRow';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import type {Local} from '../../../store/replica/view';
import {themedStyles} from '../../../theme/theme';
import type {Act} from './useRowActions';

export type Listed = Local<'entries'> | DerivedEntry;

const LOOKS = {
  confirm: {icon: 'check', fill: 'greenFill'},
  attach: {icon: 'camera-plus', fill: 'greenFill'},
  copy: {icon: 'content-copy', fill: 'greyFill'},
  edit: {icon: 'pencil', fill: 'blue'},
  delete: {icon: 'delete', fill: 'redFill'},
} as const;

function offeredFor({status, documentId}: Local<'entries'>): (keyof typeof LOOKS)[] {
  if (status === 'toReview') {
    return ['confirm', 'edit', 'delete'];
  }
  return documentId ? ['copy', 'edit', 'delete'] : ['attach', 'copy', 'edit', 'delete'];
}

type Props = {entry: Listed; partYen?: number; act: Act; style: ViewStyle};

/** A derived entry cannot be edited, so it leads to the year-end answers that it comes from. */
export const ListedEntry = memo(function SwipeableEntry({entry, partYen, act, style}: Props) {
  const {t} = useTranslation('journal');
  // A row is reused for one entry after another.
  const labelOf = useMemo(() => remembering((name: keyof typeof LOOKS) => t(name)), [t]);
  const navigation = useAppNavigation();
  const row = <EntryRow entry={entry} partYen={partYen} style={useStyles().inset} />;
  if (isDerived(entry)) {
    return (
      <Touchable style={style} onPress={() => navigation.navigate('YearEnd', {step: entry.step})}>
        {row}
      </Touchable>
    );
  }
  const actions = offeredFor(entry).map(name => ({
    ...LOOKS[name],
    label: labelOf(name),
    onPress: () => act(name, entry),
  }));
  return (
    <SwipeRow id={entry.id} style={style} actions={actions} onPress={() => act('edit', entry)}>
      {row}
    </SwipeRow>
  );
});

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

import type {Collection} from '@choba/core/api/collections';
import type {Change} from '@choba/core/api/sync';
import {dateAndTime} from '@choba/core/dateWords';
import {type Difference, differencesOf, factsOf} from '@choba/core/describe/compare';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useAppSelector} from '../../store/hooks';
import type {Pending} from '../../store/replica/data';
import {themedStyles} from '../../theme/theme';
import {kindOf} from './describe/kinds';
import {selectNames} from './unsent';

export const SIDES = ['mine', 'theirs'] as const;
export type Side = (typeof SIDES)[number];

type Props = {collection: Collection; mine: Pending['record']; theirs: Change['record']};

/** Against a deletion, all that the remaining copy says is at stake. */
function useDifferences({collection, mine, theirs}: Props): Difference[] {
  const names = useAppSelector(selectNames);
  return useMemo(() => {
    const [a, b] = [mine, theirs].map(copy => copy && kindOf(collection).parts(copy, names));
    if (a && b) {
      return differencesOf(a, b);
    }
    return factsOf(a ?? b ?? []).map(({label, words}) => ({
      label,
      mine: a ? [words] : [],
      theirs: b ? [words] : [],
    }));
  }, [collection, mine, theirs, names]);
}

/** The two copies of a record side by side, in the fields where they differ. */
export function Versions(props: Props): ReactElement {
  const {t} = useTranslation('sync');
  const say = useText();
  const styles = useStyles();
  const differences = useDifferences(props);
  const notes = {
    mine: props.mine && t('notSent'),
    theirs: props.theirs && say(dateAndTime(props.theirs.updatedAt)),
  };
  return (
    <View>
      <View style={[styles.sides, styles.head]}>
        {SIDES.map(side => (
          <View key={side} style={styles.side}>
            <Txt kind="strong">{t(side)}</Txt>
            <Txt kind={notes[side] ? 'caption' : 'strong'} tone={notes[side] ? 'muted' : 'bad'}>
              {notes[side] ?? t('isDeleted')}
            </Txt>
          </View>
        ))}
      </View>
      {differences.map((difference, n) => (
        <DifferenceRow key={n} difference={difference} />
      ))}
      {differences.length === 0 && props.mine && props.theirs && (
        <Txt tone="muted" style={styles.row}>
          {t('noDifference')}
        </Txt>
      )}
    </View>
  );
}

function DifferenceRow({difference}: {difference: Difference}) {
  const {t} = useTranslation('sync');
  const say = useText();
  const styles = useStyles();
  const label = say(difference.label);
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Txt kind="caption" tone="muted" style={styles.label}>
        {label}
      </Txt>
      <View style={styles.sides}>
        {SIDES.map(side => (
          <View key={side} role="group" aria-label={t(side)} style={styles.side}>
            <Txt>{difference[side].map(say).join('\n') || '—'}</Txt>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  head: {paddingVertical: 8, borderRadius: 8, backgroundColor: colors.field},
  row: {
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  label: {paddingHorizontal: 8},
  sides: {flexDirection: 'row', gap: 10},
  side: {flex: 1, paddingLeft: 8},
}));

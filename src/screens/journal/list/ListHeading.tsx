import type {JournalMatches} from '@choba/core/books/searchJournal';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Txt} from '../../../components/Txt';
import {themedStyles, TOUCH_TARGET} from '../../../theme/theme';

export type ListHeadingProps = {
  title: string;
  matches: JournalMatches<unknown>;
  /** The sum is that of one account's or kind's lines. */
  ofLines: boolean;
  actions?: ReactNode;
  onShowAll?(): void;
};

export function ListHeading({
  title,
  matches,
  ofLines,
  actions,
  onShowAll,
}: ListHeadingProps): ReactElement {
  const {t} = useTranslation('journal');
  const styles = useStyles();
  const {count, toReview, sumYen, incomeYen, expenseYen} = matches;
  // Income and expenses added together would mean nothing.
  const apart = !ofLines && (incomeYen !== 0 || expenseYen !== 0);
  return (
    <View role="group" aria-label={title} style={styles.top}>
      <View style={[styles.row, styles.bar]}>
        <View style={[styles.row, styles.name]}>
          <Txt kind="title" role="heading" style={styles.title}>
            {title}
          </Txt>
          {onShowAll && (
            <IconButton
              icon="close-circle-outline"
              tone="muted"
              label={t('showWholeYear')}
              onPress={onShowAll}
            />
          )}
        </View>
        {actions && <View style={styles.row}>{actions}</View>}
      </View>
      <View style={[styles.row, styles.totals]}>
        <Txt kind="caption" tone="muted">
          {t('entryCount', {n: count})}
        </Txt>
        {apart && (
          <>
            <Txt kind="caption" tone="good">
              {t('incomeSum', {yen: incomeYen})}
            </Txt>
            <Txt kind="caption" tone="bad">
              {t('expenseSum', {yen: expenseYen})}
            </Txt>
          </>
        )}
        {!apart && count > 0 && <Txt kind="strong">{t('sum', {yen: sumYen})}</Txt>}
        {toReview > 0 && (
          <Txt kind="caption" tone="caution">
            {t(apart ? 'reviewLeftOut' : 'reviewIncluded', {n: toReview})}
          </Txt>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  top: {
    padding: 8,
    paddingLeft: 15,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  bar: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  name: {flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET},
  title: {flexShrink: 1},
  totals: {flexWrap: 'wrap', columnGap: 10},
}));

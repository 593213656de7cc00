import {shortDate} from '@choba/core/dateWords';
import {sumBy} from '@choba/core/money';
import {isPrivate, signedYen} from '@choba/core/review/legs';
import {type Group, isCostly} from '@choba/core/review/queue';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Beside} from '../../../components/Beside';
import {useLineWords} from '../../../components/books/useLineWords';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {SwipeRow} from '../../../components/SwipeRow';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useGoTo} from '../../../navigation/useGoTo';
import {useChart} from '../../../store/hooks';
import {themedStyles} from '../../../theme/theme';
import {Facts} from '../Facts';
import type {Queue} from './useQueue';
import {FeeTotals} from './Withholding';

type Props = {group: Group; queue: Queue; onChangeAccount(): void};

/** Lines that are alike, with the suggested account and the reason for it. A tap lists them. */
export function GroupCard({group, queue, onChangeAccount}: Props): ReactElement {
  const {t} = useTranslation('review');
  const say = useText();
  const styles = useStyles();
  const chart = useChart();
  const {tax} = useLineWords();
  const {id, lines, posting, sure, reason} = group;
  const ticked = queue.ticked(group);
  const n = ticked.length;

  const name = group.isMixed ? t('andOthers', {name: group.name}) : group.name;
  const days = [...new Set([lines[0]!.date, lines.at(-1)!.date])].map(date => say(shortDate(date)));
  const sources = [...new Set(lines.map(line => line.accountId))].map(each =>
    say(chart.get(each).name),
  );
  const account = posting && chart.get(posting.accountId);
  const suggestsPrivate = account !== null && isPrivate(account);
  const accountName = suggestsPrivate ? t('private') : account ? say(account.name) : t('split');
  const fees = lines.flatMap(line => line.fee ?? []);
  const paidInFull = account?.role === 'sales' && fees.length === 0;
  const taxWords = [posting && tax(posting), paidInFull && t('notWithheld')]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <View role="group" aria-label={name} style={styles.parts}>
        <SwipeRow
          id={id}
          actions={n > 0 ? queue.swipesFor(ticked) : []}
          onPress={() => queue.toggle(group)}>
          <View style={styles.row}>
            <View style={styles.fill}>
              <Facts
                name={name}
                yen={sumBy(lines, signedYen)}
                facts={[t('lineCount', {n: lines.length}), days.join('–'), ...sources]}
              />
            </View>
            <Icon name={id === queue.openId ? 'chevron-up' : 'chevron-down'} size={20} />
          </View>
        </SwipeRow>
        <Touchable
          disabled={n === 0}
          onPress={onChangeAccount}
          style={[styles.row, styles.account]}>
          <Beside
            end={!sure && <Badge label={t('check')} tone="caution" />}
            wordsStyle={styles.words}>
            <Txt kind="strong">{accountName}</Txt>
            {taxWords ? (
              <Txt kind="caption" tone="muted">
                {taxWords}
              </Txt>
            ) : null}
          </Beside>
          <Txt kind="caption" tone="link">
            {t('change')}
          </Txt>
        </Touchable>
        <FeeTotals fees={fees} />
        <Txt kind="caption" tone="muted">
          {say(reason)}
        </Txt>
        <ButtonRow>
          {!suggestsPrivate && (
            <Button
              look="outline"
              title={t('private')}
              disabled={n === 0}
              onPress={() => queue.markPrivate(ticked)}
            />
          )}
          <ConfirmButton group={group} queue={queue} />
        </ButtonRow>
      </View>
    </Card>
  );
}

/** A costly purchase is confirmed in the entry form, which goes on to the register of assets. */
function ConfirmButton({group, queue}: Pick<Props, 'group' | 'queue'>) {
  const {t} = useTranslation('review');
  const chart = useChart();
  const goTo = useGoTo();
  const ticked = queue.ticked(group);
  const n = ticked.length;
  if (n === 1 && isCostly(ticked[0]!, chart)) {
    const {id} = ticked[0]!.entry;
    return <Button title={t('openToConfirm')} onPress={() => goTo({at: 'entry', id})} />;
  }
  const confirmAll = n === 1 ? t('confirm') : t('confirmAll', {n});
  return (
    <Button
      title={n === group.lines.length ? confirmAll : t('confirmSome', {n})}
      disabled={n === 0}
      onPress={() => queue.confirm(ticked)}
    />
  );
}

const useStyles = themedStyles(colors => ({
  parts: {gap: 8, marginTop: -6},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  fill: {flex: 1},
  words: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  account: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 5,
    backgroundColor: colors.field,
  },
}));

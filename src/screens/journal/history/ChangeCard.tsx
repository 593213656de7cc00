import type {EntryChange} from '@choba/core/api/entryHistory';
import {headlineOf} from '@choba/core/books/headline';
import {dateAndTime, longDate, shortDate} from '@choba/core/dateWords';
import {formatYen} from '@choba/core/money';
import type {JournalEntry, JournalLine} from '@choba/core/records/entry';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {useLineWords} from '../../../components/books/useLineWords';
import {Card} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useChart} from '../../../store/hooks';
import {useTextSpace} from '../../../theme/useTextSpace';

const FACTS = ['date', 'description', 'counterparty', 'amount', 'status', 'attachment'] as const;
type Facts = Record<(typeof FACTS)[number], string>;

function useFacts(): (entry: JournalEntry, fileName?: string | null) => Facts {
  const {t} = useTranslation('journal');
  const say = useText();
  const chart = useChart();
  const words = useLineWords();
  const spelled = (line: JournalLine) =>
    [
      words.side(line.side),
      say(chart.get(line.accountId).name),
      formatYen(line.amountYen),
      words.tax(line),
    ]
      .filter(Boolean)
      .join(' · ');
  return (entry, fileName) => ({
    date: say(longDate(entry.date)),
    description: entry.description,
    counterparty: entry.counterparty,
    amount: entry.lines.map(spelled).join('\n'),
    status: t(entry.status),
    attachment: entry.documentId ? (fileName ?? t('attached')) : '',
  });
}

/** What a change altered, before and after. A deletion shows all that the entry said. */
export function ChangeCard({change}: {change: EntryChange}): ReactElement {
  const {t} = useTranslation('journal');
  const say = useText();
  const chart = useChart();
  const factsOf = useFacts();
  const {before: entry, changedAt, removedDocument} = change;
  const before = factsOf(entry, removedDocument);
  const after = change.after && factsOf(change.after);
  const shown = FACTS.filter(fact =>
    after ? before[fact] !== after[fact] : before[fact] && fact !== 'status',
  );
  const name =
    entry.description ||
    entry.counterparty ||
    say(chart.get(headlineOf(entry, chart).accountId).name);
  return (
    <Card
      title={`${say(shortDate(entry.date))} · ${name}`}
      corner={<Badge label={t(after ? 'changed' : 'wasDeleted')} tone={after ? 'link' : 'bad'} />}>
      <Txt kind="caption" tone="muted" style={styles.when}>
        {say(dateAndTime(changedAt))}
      </Txt>
      {shown.map(fact => (
        <View key={fact} style={styles.fact}>
          {after && <Txt kind="strong">{t(fact)}</Txt>}
          <Said label={t(after ? 'before' : fact)} words={before[fact]} />
          {after && <Said label={t('after')} words={after[fact]} />}
        </View>
      ))}
    </Card>
  );
}

function Said({label, words}: {label: string; words: string}) {
  const {t} = useTranslation('journal');
  return (
    <View style={styles.said}>
      <Txt kind="caption" tone="muted" style={{width: useTextSpace(72)}}>
        {label}
      </Txt>
      <Txt style={[styles.words, {flexBasis: useTextSpace(150)}]}>{words || t('none')}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  when: {marginTop: -8},
  fact: {gap: 8},
  said: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8},
  words: {flexGrow: 1, flexShrink: 1},
});

import type {Proposals} from '@choba/core/api/certificates';
import {describeRecord} from '@choba/core/deductions/describe';
import {amountOf, type Topic, topicOfRecord, TOPICS} from '@choba/core/deductions/topics';
import {groupBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {CardSlice} from '../../../components/CardSlice';
import {CheckField} from '../../../components/form/CheckField';
import {FormScreen} from '../../../components/form/FormScreen';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {toast} from '../../../components/Toasts';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import type {ScreenProps} from '../../../navigation/routes';
import {useWorkspace} from '../../../store/hooks';
import {RecordLine} from '../RecordLine';
import {TOPIC_ICONS} from '../topicLooks';
import {isSetAside, ProposalRow} from './ProposalRow';
import {type ImportChoices, type Proposal, useImportChoices} from './useImportChoices';

/** A string heads a card. */
type Line = Topic | 'covered' | Proposal | ImportChoices['covered'][number];

function linesOf({rows, covered}: ImportChoices): Line[] {
  const byTopic = groupBy(rows, row => topicOfRecord(row.record));
  const card = (heading: Line, lines: readonly Line[] = []) =>
    lines[0] ? [heading, ...lines] : [];
  return [...TOPICS.flatMap(topic => card(topic, byTopic.get(topic))), ...card('covered', covered)];
}

/** What the portal or a file brought. Nothing is saved until the user confirms it here. */
export function ConfirmImportScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmImport'>): ReactElement {
  const {t} = useTranslation('deductions');
  const workspace = useWorkspace();
  const {proposals} = route.params;
  const choices = useImportChoices(proposals);
  const lines = linesOf(choices);
  const n = choices.rows.filter(row => row.ticked).length;
  const saving = useAction(async () => {
    if (n > 0) {
      await workspace.apply(choices.edits());
      toast(t('imported', {n}));
    }
    navigation.goBack();
  });
  return (
    <FormScreen
      list
      draft={{...saving, changed: n > 0}}
      saveLabel={n > 0 ? t('saveTicked', {n}) : t('done')}>
      <FlashList
        data={lines}
        keyExtractor={line => (typeof line === 'string' ? line : line.record.id)}
        getItemType={line => typeof line}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Preface proposals={proposals} choices={choices} />}
        renderItem={({item, index}) => (
          <CardSlice first={typeof item === 'string'} last={typeof lines[index + 1] !== 'object'}>
            <LineContent line={item} choices={choices} />
          </CardSlice>
        )}
      />
    </FormScreen>
  );
}

function LineContent({line, choices}: {line: Line; choices: ImportChoices}) {
  const {t} = useTranslation('deductions');
  if (line === 'covered') {
    return <Row strong icon="content-duplicate" title={t('coveredTitle')} />;
  }
  if (typeof line === 'string') {
    const ticked = choices.rows.filter(row => row.ticked && topicOfRecord(row.record) === line);
    const total = {n: ticked.length, amount: sumBy(ticked, row => amountOf(row.record))};
    return (
      <Row strong icon={TOPIC_ICONS[line]} title={t(line)} subtitle={t('tickedTotal', total)} />
    );
  }
  return 'standing' in line ? (
    <ProposalRow row={line} onChoose={choice => choices.choose(line.record.id, choice)} />
  ) : (
    <RecordLine {...line} />
  );
}

function Preface({proposals, choices}: {proposals: Proposals; choices: ImportChoices}) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const {rows, alternatives: chosen, setAlternatives} = choices;
  return (
    <View style={styles.preface}>
      <Notice message={t(rows.every(isSetAside) ? 'nothingNew' : 'confirmHelp')} />
      {proposals.notes.map(note => (
        <Notice key={note.en} tone="caution" message={say(note)} />
      ))}
      {proposals.alternatives.length > 0 && (
        <Card title={t('alternatives')}>
          {proposals.alternatives.map(alternative => {
            const usual = proposals.items.find(item => item.id === alternative.insteadOf);
            const others = chosen.filter(each => each !== alternative);
            return (
              <CheckField
                key={alternative.insteadOf}
                label={say(alternative.label)}
                help={usual && say(describeRecord(usual).name)}
                value={chosen.includes(alternative)}
                onChange={wanted => setAlternatives(wanted ? [...others, alternative] : others)}
              />
            );
          })}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({list: {padding: 10}, preface: {gap: 10, paddingBottom: 10}});

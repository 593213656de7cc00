import type {Step} from '@choba/core/tax/consumption/questions/flow';
import {BUSINESS_TYPE_NUMBERS, BUSINESS_TYPES} from '@choba/core/tax/consumption/rules';
import {CHOOSE} from '@choba/core/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChoiceList} from '../../../components/form/ChoiceList';
import {YesNo} from '../../../components/form/Segmented';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {type AnswerProps, DateAnswer, YenAnswer, YenByRateAnswer} from './TypedAnswers';

export function Question(props: AnswerProps): ReactElement {
  const say = useText();
  const {question, help, hint} = props.step;
  return (
    <View style={styles.question}>
      <View style={styles.words}>
        <Txt kind="strong">{say(question)}</Txt>
        <Txt kind="caption" tone="muted">
          {say(help)}
        </Txt>
      </View>
      <Control {...props} />
      {hint && <Source hint={hint} />}
    </View>
  );
}

function Control({step, ...rest}: AnswerProps): ReactElement {
  const say = useText();
  const choosing = {
    label: say(step.question),
    labelInside: true,
    error: rest.urged && step.answer === undefined ? CHOOSE : undefined,
    onChange: (value: Step['answer']) => rest.onAnswer(step.key, value),
  };
  switch (step.kind) {
    case 'yesNo':
      return <YesNo {...choosing} value={step.answer} />;
    case 'businessType': {
      const options = BUSINESS_TYPE_NUMBERS.map(type => ({
        value: type,
        label: say(BUSINESS_TYPES[type].name),
        hint: say(BUSINESS_TYPES[type].examples),
      }));
      return <ChoiceList {...choosing} options={options} value={step.answer} />;
    }
    case 'yen':
      return <YenAnswer step={step} {...rest} />;
    case 'yenByRate':
      return <YenByRateAnswer step={step} {...rest} />;
    case 'date':
      return <DateAnswer step={step} {...rest} />;
  }
}

/** What an earlier year says, with the yes or no that follows from it. */
function Source({hint: {source, value}}: {hint: NonNullable<Step['hint']>}) {
  const {t} = useTranslation('consumptionTax');
  const words = useText()(source);
  return (
    <Txt kind="caption" tone="muted">
      {typeof value === 'boolean' ? t('suggests', {words, answer: t(value ? 'yes' : 'no')}) : words}
    </Txt>
  );
}

const styles = StyleSheet.create({question: {gap: 8, paddingVertical: 12}, words: {gap: 2}});

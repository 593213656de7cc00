import {isoDate} from '@choba/core/dates';
import type {Step} from '@choba/core/tax/consumption/questions/flow';
import {problemWith} from '@choba/core/tax/consumption/questions/pages';
import {type ByRate, byRate, RATES} from '@choba/core/tax/consumption/rates';
import {REQUIRED} from '@choba/core/validation';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {AmountField} from '../../../components/form/AmountField';
import {DateField} from '../../../components/form/DateField';
import {Field} from '../../../components/form/Field';
import {useText} from '../../../i18n/useText';
import {useProfile} from '../../../store/hooks';
import type {Saving} from '../useSaving';

type OfKind<Kind> = Extract<Step, {kind: Kind}>;

export type AnswerProps<Asked = Step> = {
  step: Asked;
  /** Marks it as wanting an answer, if it has none. */
  urged: boolean;
  onAnswer: Saving['answer'];
};

const PAUSE_MS = 1500;

/**
 * Stores each key as it is typed, so that leaving loses nothing. What is not a valid answer stays in
 * the field and leaves the question unanswered; its error waits for a pause in the typing.
 */
function useTypedAnswer<Typed>(
  {step, urged, onAnswer}: AnswerProps,
  stored: Typed,
  answerOf: (typed: Typed) => Step['answer'],
) {
  const {taxYear, locked} = useProfile();
  const label = useText()(step.question);
  const [edit, setEdit] = useState<{typed: Typed}>();
  const [pausedOn, setPausedOn] = useState(edit);
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(edit), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [edit]);
  const problemOf = (typed: Typed) => problemWith(taxYear, step.key, answerOf(typed));
  const problem = edit && (edit === pausedOn || urged) ? problemOf(edit.typed) : undefined;
  const missing = urged && step.answer === undefined ? REQUIRED : undefined;
  return {
    words: {label, labelInside: true, error: problem ?? missing},
    editable: !locked,
    value: edit ? edit.typed : stored,
    onChange(typed: Typed) {
      setEdit({typed});
      onAnswer(step.key, problemOf(typed) ? undefined : answerOf(typed));
    },
  };
}

export function YenAnswer(props: AnswerProps<OfKind<'yen'>>): ReactElement {
  const {t} = useTranslation('consumptionTax');
  const {answer = null, hint} = props.step;
  const {words, ...field} = useTypedAnswer(props, answer, typed => typed ?? undefined);
  return (
    <>
      <AmountField {...words} {...field} placeholder={t('amount')} />
      {hint && field.value === null && (
        <Button
          look="outline"
          title={t('useAmount', {amount: hint.value})}
          onPress={() => field.onChange(hint.value)}
        />
      )}
    </>
  );
}

export function DateAnswer(props: AnswerProps<OfKind<'date'>>): ReactElement {
  const {answer = null} = props.step;
  const {words, ...field} = useTypedAnswer(props, answer, typed => typed ?? undefined);
  const january = isoDate(useProfile().taxYear, 1, 1);
  return <DateField {...words} {...field} calendarFrom={january} />;
}

/** Once either rate has an amount, the other's empty field means none. */
export function YenByRateAnswer(props: AnswerProps<OfKind<'yenByRate'>>): ReactElement {
  const {t} = useTranslation('consumptionTax');
  const {words, editable, value, onChange} = useTypedAnswer<ByRate<number | null>>(
    props,
    props.step.answer ?? byRate(() => null),
    typed =>
      RATES.every(({key}) => typed[key] === null) ? undefined : byRate(({key}) => typed[key] ?? 0),
  );
  return (
    <Field {...words}>
      <View role="group" aria-label={words.label} style={styles.rates}>
        {RATES.map(({key, percent}) => (
          <View key={key} style={styles.rate}>
            <AmountField
              editable={editable}
              label={t('atRate', {percent})}
              value={value[key]}
              onChange={yen => onChange({...value, [key]: yen})}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  rates: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 15},
  rate: {flexGrow: 1, flexBasis: 140},
});

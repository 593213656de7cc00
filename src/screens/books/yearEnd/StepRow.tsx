import {findingsAt, skipStep} from '@choba/core/books/closing/answers';
import {type ChecklistStep, STEP_TEXTS, unpaidAtClose} from '@choba/core/books/closing/checklist';
import {isBlocking} from '@choba/core/finding';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Button, ButtonRow} from '../../../components/Button';
import {Failure} from '../../../components/Failure';
import {Row} from '../../../components/Row';
import {Txt} from '../../../components/Txt';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector} from '../../../store/hooks';
import {useChangeYearEnd} from '../../../store/yearEnd';

const LOOKS = {
  unanswered: {icon: 'circle-outline', tone: 'muted'},
  done: {icon: 'check-circle', tone: 'good'},
  none: {icon: 'check-circle-outline', tone: 'good'},
  blocked: {icon: 'alert-circle', tone: 'bad'},
} as const;

/** A step and how it stands. The `next` one asks its question in place. */
export function StepRow({item, next}: {item: ChecklistStep; next: boolean}): ReactElement {
  const {t} = useTranslation('books');
  const say = useText();
  const navigation = useAppNavigation();
  const closed = useAppSelector(selectClosedYear);
  const change = useChangeYearEnd();
  const {step, state, required, inBooks, effectYen} = item;
  const {title, question} = STEP_TEXTS[step];
  const skip = useAction(() => change(record => skipStep(record, step)));
  const open = () => navigation.push('YearEnd', {step});

  function standing(): string {
    if (state !== 'done') {
      return state === 'none' ? t('doesNotApply') : t(required ? 'toDo' : 'ifItApplies');
    }
    if (step === 'opening') {
      return t('capitalIs', {amount: closed.blue.balanceSheet.capital.openingYen});
    }
    return step === 'unpaid'
      ? t('unpaidAre', unpaidAtClose(closed.trialBalance))
      : t(effectYen ? 'effect' : 'checked');
  }

  if (!next) {
    const blocked = findingsAt(step, closed).some(isBlocking);
    return (
      <Row
        {...LOOKS[blocked ? 'blocked' : state]}
        title={say(title)}
        subtitle={standing()}
        end={effectYen ? <Amount yen={effectYen} signed /> : undefined}
        onPress={open}
      />
    );
  }
  return (
    <View role="group" aria-label={say(title)}>
      <Row strong icon="arrow-right-circle" title={say(title)} />
      <View style={styles.question}>
        <Txt>{say(question)}</Txt>
        <Failure of={skip} />
        <ButtonRow>
          {!inBooks && <Button look="outline" title={t('doesNotApply')} onPress={skip.run} />}
          <Button title={t(inBooks ? 'goOver' : 'fillIn')} onPress={open} />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({question: {gap: 10, paddingBottom: 15}});

import {groupBy} from '@choba/core/lists';
import type {QuestionKey} from '@choba/core/return/inputs/answers';
import {isOpen, noToTheRest} from '@choba/core/return/questions/interview';
import type {Section} from '@choba/core/return/sections';
import type {IncomeTax} from '@choba/core/tax/income/compute';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {Notice} from '../../../components/Notice';
import {OfflineBanner} from '../../../components/Offline';
import {Rows} from '../../../components/Rows';
import {Screen} from '../../../components/Screen';
import {useJustShown} from '../../../hooks/useJustShown';
import {useText} from '../../../i18n/useText';
import {useAppSelector} from '../../../store/hooks';
import {selectOffers} from '../../../store/offers';
import {ChoiceCard} from '../ChoiceCard';
import {useAnswering} from '../useAnswering';
import {QuestionBlock} from './QuestionBlock';

type Props = {
  section: Section;
  computed: IncomeTax;
  /** The question that a link led to. Those above it are folded away. */
  from?: string;
  isLast: boolean;
  onPrevious?(): void;
  onDone(): void;
};

export function Questions({
  section,
  computed,
  from,
  isLast,
  onPrevious,
  onDone,
}: Props): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const answering = useAnswering();
  // The second half of a double tap must not say no to a section that nobody has read.
  const justShown = useJustShown();
  const [first, setFirst] = useState(from);
  const [reminded, setReminded] = useState(false);
  const folded = Math.max(
    0,
    section.steps.findIndex(step => step.key === first),
  );
  const steps = section.steps.slice(folded);
  const offers = groupBy(useAppSelector(selectOffers), (offer): QuestionKey => offer.question);
  const noes = noToTheRest(steps.filter(step => !offers.has(step.key)));
  const hasNoes = Object.keys(noes).length > 0;
  const outstanding = steps.find(step => isOpen(step) && !(step.key in noes));

  /** Whatever is still open is pointed out once, and can then be left for later. */
  async function goOn() {
    if (hasNoes && !(await answering.answer(noes))) {
      return;
    }
    if (outstanding && !reminded) {
      setReminded(true);
    } else {
      onDone();
    }
  }

  function goOnLabel() {
    if (hasNoes) {
      return t('noToRest');
    }
    if (outstanding && reminded) {
      return t('later');
    }
    return t(isLast ? 'done' : 'next');
  }

  const footer = (
    <>
      <Failure of={answering} />
      {reminded && outstanding && (
        <Notice
          tone="caution"
          message={
            outstanding.gap
              ? say(outstanding.gap)
              : t('stillOpen', {n: steps.filter(step => step.answer === undefined).length})
          }
        />
      )}
      <ButtonRow>
        {onPrevious && <Button look="outline" title={t('previous')} onPress={onPrevious} />}
        <View style={hasNoes && justShown && styles.deaf}>
          <Button title={goOnLabel()} onPress={goOn} />
        </View>
      </ButtonRow>
    </>
  );
  // The way of filing decides which blue questions follow, so it stands above them.
  const choicesLead = section.id === 'blue';
  const choices = section.choices.map(choice => (
    <ChoiceCard key={choice.id} {...{choice, computed}} onChoose={answering.choose} />
  ));
  return (
    <Screen top={<OfflineBanner />} footer={footer}>
      {choicesLead && choices}
      <Card title={say(section.title)}>
        {folded > 0 && (
          <Button look="clear" title={t('showEarlier')} onPress={() => setFirst(undefined)} />
        )}
        <Rows>
          {steps.map(step => (
            <QuestionBlock
              key={step.key}
              step={step}
              offers={offers.get(step.key) ?? []}
              urged={reminded}
              onAnswer={answering.answer}
            />
          ))}
        </Rows>
      </Card>
      {!choicesLead && choices}
    </Screen>
  );
}

const styles = StyleSheet.create({deaf: {pointerEvents: 'none'}});

import {nextOfBothTaxes} from '@choba/core/return/nextStep';
import {reminderOf} from '@choba/core/return/offers/offers';
import {besideSections} from '@choba/core/return/sections';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Failure} from '../../components/Failure';
import {Findings} from '../../components/Findings';
import {Screen} from '../../components/Screen';
import {useNextStep} from '../../hooks/useNextStep';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useText} from '../../i18n/useText';
import {useGoTo} from '../../navigation/useGoTo';
import {selectConsumptionTax} from '../../store/consumptionTax';
import {useAppSelector} from '../../store/hooks';
import {selectOffers} from '../../store/offers';
import {useReturn} from '../../store/taxReturn';
import {SubmissionsCard} from '../filing/SubmissionsCard';
import {BalanceBar} from './BalanceBar';
import {ChoiceCard} from './ChoiceCard';
import {FigureCards} from './tab/FigureCards';
import {StepsCard} from './tab/StepsCard';
import {useAnswering} from './useAnswering';

export function ReturnScreen(): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const goTo = useGoTo();
  const prepared = useReturn();
  const answering = useAnswering();
  const next = useNextStep(nextOfBothTaxes(prepared, useAppSelector(selectConsumptionTax)));
  const reminders = useAppSelector(selectOffers)
    .filter(({question}) => question in prepared.answers)
    .map(reminderOf);
  const {choices, computed, hasIncome, hasEntries, profile} = prepared;
  const isFinal = profile.locked || (prepared.record.filedOn && prepared.today > prepared.deadline);
  const findings = isFinal ? [] : [...besideSections(prepared.findings), ...reminders];
  const urgent = findings[0]?.severity === 'blocking';
  const toCheck = findings.length > 0 && (
    <Card title={t('toCheck')} icon="clipboard-alert-outline">
      <Findings findings={findings} />
    </Card>
  );
  const footer = (next || answering.failure) && (
    <>
      <Failure of={answering} />
      {next && <Button title={say(next.label)} onPress={() => goTo(next.place)} />}
    </>
  );
  return (
    <Screen top={<BalanceBar prepared={prepared} />} footer={footer} refresh={usePullToSync()}>
      <SubmissionsCard />
      {urgent && toCheck}
      <StepsCard prepared={prepared} />
      {!urgent && toCheck}
      {!profile.locked &&
        choices.map(choice => (
          <ChoiceCard key={choice.id} {...{choice, computed}} onChoose={answering.choose} />
        ))}
      {(hasIncome || hasEntries) && <FigureCards computed={computed} />}
    </Screen>
  );
}

import type {ClosedYear} from '@choba/core/books/closeYear';
import {type Answers, answerStep, findingsAt, skipStep} from '@choba/core/books/closing/answers';
import {type ChecklistStep, STEP_TEXTS} from '@choba/core/books/closing/checklist';
import {formatSignedYen, formatYen} from '@choba/core/money';
import type {YearEnd, YearEndStep} from '@choba/core/records/yearEnd';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {FormScreen} from '../../../components/form/FormScreen';
import {LockedNotice} from '../../../components/LockedNotice';
import {OfflineBanner} from '../../../components/Offline';
import {Screen} from '../../../components/Screen';
import {Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';
import {type Action, useAction} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector, useProfile} from '../../../store/hooks';
import {useChangeYearEnd} from '../../../store/yearEnd';
import {ToCheckCard} from './ToCheckCard';

type Props = {item: ChecklistStep; children: ReactNode};

function useClosingChange(changed: (record: YearEnd) => YearEnd): Action<[]> {
  const navigation = useAppNavigation();
  const change = useChangeYearEnd();
  return useAction(async () => {
    await change(changed);
    navigation.goBack();
  });
}

type FormProps = Props & {
  draft: Action<[]> & {changed: boolean; preview: ClosedYear};
  skipLabel?: string;
};

/** A step that is answered by typing, with the effect of what is typed under the fields. */
export function StepForm({item, draft, skipLabel, children}: FormProps): ReactElement {
  const skip = useClosingChange(record => skipStep(record, item.step));
  return (
    <FormScreen draft={draft} also={skip}>
      <Purpose item={item} skipLabel={skipLabel} onSkip={skip.run} />
      {children}
      <Outcome step={item.step} year={draft.preview} />
    </FormScreen>
  );
}

/** A step whose figures come from other records, so that Done only says they were checked. */
export function StepPage({
  item,
  answers = {},
  children,
}: Props & {answers?: Answers}): ReactElement {
  const {t} = useTranslation('books');
  const {locked} = useProfile();
  const skip = useClosingChange(record => skipStep(record, item.step));
  const finish = useClosingChange(record => answerStep(record, item.step, answers));
  const footer = (
    <>
      <Failure of={skip} />
      <Failure of={finish} />
      <Button title={t('done')} onPress={finish.run} busy={finish.busy} />
    </>
  );
  return (
    <Screen top={<OfflineBanner />} footer={!locked && footer}>
      <Purpose item={item} onSkip={skip.run} />
      {children}
      <Outcome step={item.step} year={useAppSelector(selectClosedYear)} />
    </Screen>
  );
}

type PurposeProps = {item: ChecklistStep; skipLabel?: string; onSkip(): void};

function Purpose({item: {step, inBooks}, skipLabel, onSkip}: PurposeProps) {
  const {t} = useTranslation('books');
  const say = useText();
  const {locked} = useProfile();
  return (
    <>
      <LockedNotice />
      <Card>
        <Txt kind="title" role="heading">
          {say(STEP_TEXTS[step].question)}
        </Txt>
        <Txt tone="muted">{t(`purpose_${step}`)}</Txt>
        {!inBooks && !locked && (
          <Button look="outline" title={skipLabel ?? t('doesNotApply')} onPress={onSkip} />
        )}
      </Card>
    </>
  );
}

function Outcome({step, year}: {step: YearEndStep; year: ClosedYear}) {
  const {t} = useTranslation('books');
  const effectYen = year.checklist.find(item => item.step === step)?.effectYen ?? null;
  return (
    <>
      {effectYen !== null && (
        <Card>
          <Stats
            stats={[
              {label: t('effect'), value: formatSignedYen(effectYen)},
              {label: t('profit'), value: formatYen(year.profitAndLoss.profitYen), tone: 'link'},
            ]}
          />
        </Card>
      )}
      <ToCheckCard findings={findingsAt(step, year)} />
    </>
  );
}

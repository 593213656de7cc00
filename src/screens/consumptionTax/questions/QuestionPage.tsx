import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import type {Page} from '@choba/core/tax/consumption/questions/pages';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Failure} from '../../../components/Failure';
import {Notice} from '../../../components/Notice';
import {Rows} from '../../../components/Rows';
import {Screen} from '../../../components/Screen';
import {useText} from '../../../i18n/useText';
import {useProfileCorrection} from '../useProfileCorrection';
import {useSaving} from '../useSaving';
import {Question} from './Question';

type Props = {tax: ConsumptionTax; page: Page; isLast: boolean; onDone(): void};

export function QuestionPage({tax, page, isLast, onDone}: Props): ReactElement {
  const {t} = useTranslation('consumptionTax');
  const say = useText();
  const confirm = useConfirm();
  const saving = useSaving();
  const correction = useProfileCorrection(tax);
  const [reminded, setReminded] = useState(false);
  const urging = reminded && page.left > 0;

  function agreesToCorrect() {
    const verdict = tax.presumedLiable ? 'liable' : 'notLiable';
    return confirm({
      title: t(verdict),
      message: `${t('sentence', {words: say(tax.liability.reason)})}\n\n${t(`correct_${verdict}`)}`,
      yes: t('correct'),
      no: t('notNow'),
    });
  }

  /** Whatever is still open is pointed out once, and can then be left for later. */
  async function goOn() {
    if (page.left > 0 && !reminded) {
      return setReminded(true);
    }
    if (page.id === 'liability' && correction.needed && (await agreesToCorrect())) {
      await correction.run();
    }
    onDone();
  }

  const onwards = isLast ? 'done' : 'next';
  const footer = (
    <>
      <Failure of={saving} />
      {urging && <Notice tone="caution" message={t('stillOpen', {n: page.left})} />}
      <Button
        look={page.left > 0 ? 'outline' : 'solid'}
        title={t(urging ? 'later' : onwards)}
        onPress={goOn}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Card title={say(page.title)}>
        <Rows>
          {page.steps.map(step => (
            <Question key={step.key} step={step} urged={reminded} onAnswer={saving.answer} />
          ))}
        </Rows>
      </Card>
    </Screen>
  );
}

import type {Choice, ChoiceOption} from '@choba/core/return/choices';
import type {IncomeTax} from '@choba/core/tax/income/compute';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {FigureRow} from '../../components/FigureRow';
import {ChoiceList} from '../../components/form/ChoiceList';
import {useText} from '../../i18n/useText';
import type {Answering} from './useAnswering';

type Props = {choice: Choice; computed: IncomeTax; onChoose: Answering['choose']};

/** Each lawful option with its result in yen. */
export function ChoiceCard({
  choice: {id, title, options},
  computed,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const hintOf = ({balanceYen, extraYen, caveat}: ChoiceOption) =>
    [
      t(balanceYen < 0 ? 'optionRefund' : 'optionToPay', {amount: Math.abs(balanceYen)}),
      extraYen !== 0 && t(extraYen > 0 ? 'optionMore' : 'optionLess', {amount: Math.abs(extraYen)}),
      caveat && say(caveat),
    ]
      .filter(Boolean)
      .join('\n');
  return (
    <Card title={say(title)} icon="scale-balance">
      <ChoiceList
        label={say(title)}
        labelInside
        options={options.map((option, n) => ({
          value: n,
          label: say(option.label),
          hint: hintOf(option),
          badge: option.recommended ? t('recommended') : undefined,
        }))}
        value={options.findIndex(option => option.chosen)}
        onChange={n => onChoose(options[n]!.change)}
      />
      {id === 'filingWay' && <FigureRow figure={computed.incomes.blueDeduction} />}
    </Card>
  );
}

import {
  INCOME_NAMES,
  incomeSchema,
  MISC_SOURCE_NAMES,
  MISC_SOURCES,
  type TypedIncome,
  type TypedIncomeKind,
} from '@choba/core/return/inputs/amounts';
import {parse} from '@choba/core/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {filledIn, type Typed, zerosBlank} from '../../../components/form/blanks';
import {Chips} from '../../../components/form/Chips';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useText} from '../../../i18n/useText';
import type {ScreenProps} from '../../../navigation/routes';
import {useReturn} from '../../../store/taxReturn';
import {newRecord} from '../../../store/workspace';
import {useRemoval, useReturnForm, withItem} from './useReturnForm';

type AmountName = Extract<keyof TypedIncome, `${string}Yen`>;
type Values = Typed<TypedIncome, AmountName>;

const WITH_EXPENSES = ['grossYen', 'expensesYen', 'withheldYen'] as const;
const AMOUNTS: Record<TypedIncomeKind, readonly AmountName[]> = {
  sideWork: WITH_EXPENSES,
  pension: ['grossYen', 'withheldYen', 'socialInsuranceYen'],
  dividends: ['grossYen', 'withheldYen', 'residentWithheldYen'],
  occasional: WITH_EXPENSES,
  otherMisc: WITH_EXPENSES,
  rental: ['grossYen', 'expensesYen'],
};

const BLANK: Omit<Values, 'id' | 'kind'> = {
  payer: '',
  payerAddress: '',
  category: '',
  miscSource: 'other',
  grossYen: null,
  expensesYen: null,
  withheldYen: null,
  socialInsuranceYen: null,
  residentWithheldYen: null,
};

/** One payer's total for the year, of an income that is neither pay nor in the books. */
export function OtherIncomeScreen({route}: ScreenProps<'OtherIncome'>): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const {kind, id} = route.params;
  const held = useReturn().record.incomes.find(income => income.id === id);
  const draft = useReturnForm<Values>(
    held ? zerosBlank(held) : {...BLANK, kind, id: newRecord().id},
    (values, {incomes}) => ({
      incomes: withItem(incomes, parse(incomeSchema, filledIn<TypedIncome>(values))),
    }),
  );
  const removal = useRemoval(draft.values.payer, ({incomes}) => ({
    incomes: incomes.filter(income => income.id !== id),
  }));
  return (
    <FormScreen draft={draft} also={removal}>
      <Card title={say(INCOME_NAMES[kind])}>
        {kind === 'otherMisc' && (
          <Chips
            {...draft.field('miscSource')}
            label={t('incomeSource')}
            options={MISC_SOURCES.map(value => ({value, label: say(MISC_SOURCE_NAMES[value])}))}
          />
        )}
        <TextField {...draft.field('payer')} label={t('payer')} placeholder={t(`payer_${kind}`)} />
        <TextField {...draft.field('payerAddress')} label={t('payerAddress')} />
        {(kind === 'sideWork' || kind === 'occasional') && (
          <TextField
            {...draft.field('category')}
            label={t('category')}
            placeholder={t(`category_${kind}`)}
          />
        )}
        {AMOUNTS[kind].map(name => (
          <AmountField key={name} {...draft.field(name)} label={t(name)} help={t(`${name}Help`)} />
        ))}
      </Card>
      {held && <Button look="clear" danger title={t('delete')} onPress={removal.run} />}
    </FormScreen>
  );
}

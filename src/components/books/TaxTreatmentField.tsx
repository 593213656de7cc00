import type {Categorised} from '@choba/core/books/entryForm/form';
import {taxQuestionsOf} from '@choba/core/books/entryForm/taxQuestions';
import {TAX_RATES, type TaxRate} from '@choba/core/records/entry';
import {BUSINESS_TYPE_NUMBERS, BUSINESS_TYPES} from '@choba/core/tax/consumption/rules';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useText} from '../../i18n/useText';
import {useChart, useProfile} from '../../store/hooks';
import {Button} from '../Button';
import {CheckField} from '../form/CheckField';
import {ChoiceList} from '../form/ChoiceList';
import {Segmented} from '../form/Segmented';
import {SelectField} from '../form/SelectField';
import {Row} from '../Row';
import {Sheet} from '../Sheet';
import {useLineWords} from './useLineWords';

type Props<Line> = {value: Line; onChange(value: Line): void};

/**
 * A line's rate, invoice status and business type, folded into one row. It draws nothing for a user
 * who is not liable, or for an account that bears no tax.
 */
export function TaxTreatmentField<Line extends Categorised>({
  value,
  onChange,
}: Props<Line>): ReactElement | null {
  const {t} = useTranslation('journal');
  const say = useText();
  const words = useLineWords();
  const asked = taxQuestionsOf(value, useChart());
  const [open, setOpen] = useState(false);
  if (!useProfile().consumptionTaxLiable || !asked) {
    return null;
  }
  const close = () => setOpen(false);
  const types = BUSINESS_TYPE_NUMBERS.map(type => ({
    value: type,
    label: say(BUSINESS_TYPES[type].name),
    hint: say(BUSINESS_TYPES[type].examples),
  }));
  return (
    <>
      {asked.lease && (
        <Segmented<TaxRate>
          label={t('lease')}
          help={t('leaseHelp')}
          options={[
            {value: 10, label: t('businessLease')},
            {value: 'exempt', label: t('homeLease')},
          ]}
          value={asked.taxRate}
          onChange={taxRate => onChange({...value, taxRate})}
        />
      )}
      <Row
        strong
        icon="percent-outline"
        title={t('consumptionTax')}
        subtitle={words.tax(value)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('consumptionTax')} onClose={close}>
        <ChoiceList
          label={t('taxRate')}
          labelInside
          options={TAX_RATES.map(rate => ({
            value: rate,
            label: t(`rate_${rate}`),
            hint: t(`rateHint_${rate}`),
          }))}
          value={asked.taxRate}
          onChange={taxRate => onChange({...value, taxRate})}
        />
        {asked.invoice && (
          <CheckField
            label={t('invoice')}
            help={t('invoiceHelp')}
            value={value.qualifiedInvoice ?? true}
            onChange={qualifiedInvoice => onChange({...value, qualifiedInvoice})}
          />
        )}
        {asked.businessType && (
          <SelectField
            label={t('businessType')}
            options={[{value: undefined, label: t('usualType')}, ...types]}
            value={value.businessType}
            onChange={businessType => onChange({...value, businessType})}
          />
        )}
        <Button title={t('done')} onPress={close} />
      </Sheet>
    </>
  );
}

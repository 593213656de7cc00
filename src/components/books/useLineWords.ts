import type {Categorised} from '@choba/core/books/entryForm/form';
import {taxQuestionsOf} from '@choba/core/books/entryForm/taxQuestions';
import type {Side} from '@choba/core/records/entry';
import {BUSINESS_TYPES} from '@choba/core/tax/consumption/rules';
import {useTranslation} from 'react-i18next';
import {useText} from '../../i18n/useText';
import {useChart, useProfile} from '../../store/hooks';

type LineWords = {
  /** Debit or Credit in Business mode, and everyday words in the others. */
  side(side: Side): string;
  /** Such as "10% · Qualified invoice". Empty where consumption tax is not the user's concern. */
  tax(line: Categorised): string;
};

export function useLineWords(): LineWords {
  const {t} = useTranslation('journal');
  const say = useText();
  const chart = useChart();
  const {mode, consumptionTaxLiable} = useProfile();
  return {
    side: side => t(mode === 'business' ? `side_${side}` : `plainSide_${side}`),
    tax(line) {
      const asked = consumptionTaxLiable && taxQuestionsOf(line, chart);
      if (!asked) {
        return '';
      }
      const {qualifiedInvoice = true, businessType} = line;
      return [
        t(`rate_${asked.taxRate}`),
        asked.invoice && t(qualifiedInvoice ? 'invoice' : 'noInvoice'),
        asked.businessType && businessType && say(BUSINESS_TYPES[businessType].name),
      ]
        .filter(Boolean)
        .join(' · ');
    },
  };
}

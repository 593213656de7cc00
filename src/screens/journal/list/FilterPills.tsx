import {isNarrowed, type JournalFilter} from '@choba/core/books/journalFilter';
import {monthName, shortDate} from '@choba/core/dateWords';
import {BUSINESS_TYPES} from '@choba/core/tax/consumption/rules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../../components/Pill';
import {useText} from '../../../i18n/useText';
import {useChart} from '../../../store/hooks';
import {PillRow} from '../PillRow';
import type {FilterProps} from './FilterForm';

type Parts = Required<Omit<JournalFilter, 'text'>>;
type Wording = {[Name in keyof Parts]: (value: Parts[Name]) => string};

function useWording(): Wording {
  const {t} = useTranslation('journal');
  const say = useText();
  const chart = useChart();
  return {
    month: month => say(monthName(month)),
    accountKind: kind => t(`kind_${kind}`),
    accountIds([first, ...others]) {
      const name = first ? say(chart.get(first).name) : t('none');
      return others.length > 0 ? t('andOthers', {name, n: others.length}) : name;
    },
    taxRate: rate => t(`rate_${rate}`),
    qualifiedInvoice: held => t(held ? 'invoice' : 'noInvoice'),
    businessType: type => (type ? say(BUSINESS_TYPES[type].name) : t('usualType')),
    smallPurchase: small => t(small ? 'smallPurchase' : 'largePurchase'),
    status: status => t(status),
    counterparty: name => name,
    minYen: yen => t('atLeast', {yen}),
    maxYen: yen => t('atMost', {yen}),
    from: date => t('since', {date: say(shortDate(date))}),
    to: date => t('until', {date: say(shortDate(date))}),
  };
}

function labelOf<Name extends keyof Parts>(
  name: Name,
  parts: Partial<Parts>,
  wording: Wording,
): string {
  const value: Parts[Name] | undefined = parts[name];
  return value === undefined ? '' : wording[name](value);
}

/** Each part of the filter as a pill that takes it away. */
export function FilterPills(props: FilterProps): ReactElement | null {
  return isNarrowed({...props.filter, text: undefined}) ? <Pills {...props} /> : null;
}

function Pills({filter, onChange}: FilterProps) {
  const {t} = useTranslation('journal');
  const wording = useWording();
  const parts = (Object.keys(wording) as (keyof Parts)[])
    .map(name => ({name, label: labelOf(name, filter, wording)}))
    .filter(({label}) => label);
  return (
    <PillRow label={t('filtersOn')}>
      {parts.map(({name, label}) => (
        <Pill
          key={name}
          active
          icon="close"
          label={label}
          onPress={() => onChange({...filter, [name]: undefined})}
        />
      ))}
    </PillRow>
  );
}

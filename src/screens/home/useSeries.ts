import type {Earnings} from '@choba/core/books/statements/months';
import {formatYen} from '@choba/core/money';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../store/hooks';
import type {Tone} from '../../theme/palette';
import {usePalette} from '../../theme/theme';

type Series = {field: keyof Earnings; name: string; fill: string; tone: Tone};

/** Sales, expenses and profit, each with its name and colours. */
export function useSeries(): Series[] {
  const {t} = useTranslation('home');
  const colors = usePalette();
  const revenue = useProfile().mode === 'business' ? 'sales' : 'income';
  return [
    {field: 'revenueYen', name: t(revenue), fill: colors.barIn, tone: 'good'},
    {field: 'expensesYen', name: t('expenses'), fill: colors.barOut, tone: 'bad'},
    {field: 'profitYen', name: t('profit'), fill: colors.link, tone: 'link'},
  ];
}

export function inWords(series: readonly Series[], earnings: Earnings): string[] {
  return series.map(({name, field}) => `${name} ${formatYen(earnings[field])}`);
}

import type {Chart} from '@choba/core/books/chart';
import {suits} from '@choba/core/books/entryForm/accountUses';
import {withAccount} from '@choba/core/books/entryForm/form';
import type {Posting} from '@choba/core/imports/transaction';
import type {Basis} from '@choba/core/review/fees';
import type {Line} from '@choba/core/review/lines';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountPicker} from '../../../components/books/AccountPicker';
import {TaxTreatmentField} from '../../../components/books/TaxTreatmentField';
import {Button} from '../../../components/Button';
import {Segmented} from '../../../components/form/Segmented';
import {reviewWords} from '../../../i18n/catalogs/review';
import {useChart} from '../../../store/hooks';
import {WithholdingChoice} from './Withholding';

type Props = {lines: readonly Line[]; onConfirm(posting: Posting, withheldOn: Basis | null): void};

const USES = ['expense', 'income', 'transfer'] as const;
type Choice = {use: (typeof USES)[number]; posting: Posting};

const UNCHOSEN: Posting = {accountId: '', taxRate: 'outOfScope'};

function firstChoice({posting, direction, isRefund}: Line, chart: Chart): Choice {
  const use = posting && USES.find(each => suits(chart.get(posting.accountId), each));
  return posting && use
    ? {use, posting}
    : {use: direction === 'out' || isRefund ? 'expense' : 'income', posting: UNCHOSEN};
}

/** Another account and tax rate for some lines, confirmed in the same step. */
export function AccountForm({lines, onConfirm}: Props): ReactElement {
  const {t} = useTranslation('review');
  const chart = useChart();
  const [{use, posting}, setChoice] = useState(() => firstChoice(lines[0]!, chart));
  const [withheldOn, setWithheldOn] = useState(lines[0]!.fee?.basis ?? null);
  const isIncome = use === 'income' && lines.every(line => line.direction === 'in');
  const isOwn = lines.some(line => line.accountId === posting.accountId);
  return (
    <>
      <Segmented
        label={t('use')}
        labelInside
        options={USES.map(value => ({value, label: t(`use_${value}`)}))}
        value={use}
        onChange={next => setChoice({use: next, posting: UNCHOSEN})}
      />
      <AccountPicker
        use={use}
        label={t('account')}
        error={isOwn ? reviewWords.ownAccount : undefined}
        value={posting.accountId}
        onChange={accountId => setChoice({use, posting: withAccount(posting, accountId, chart)})}
      />
      <TaxTreatmentField value={posting} onChange={taxed => setChoice({use, posting: taxed})} />
      {isIncome && <WithholdingChoice lines={lines} value={withheldOn} onChange={setWithheldOn} />}
      <Button
        title={lines.length === 1 ? t('confirm') : t('confirmSome', {n: lines.length})}
        disabled={!posting.accountId || isOwn}
        onPress={() => onConfirm(posting, isIncome ? withheldOn : null)}
      />
    </>
  );
}

import {isFromEarlierYear, originsFor, valueYearOf} from '@choba/core/books/assets/assetForm';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountPicker} from '../../../components/books/AccountPicker';
import {EntryRow} from '../../../components/books/EntryRow';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {ChoiceList} from '../../../components/form/ChoiceList';
import {DateField} from '../../../components/form/DateField';
import {Notice} from '../../../components/Notice';
import {useText} from '../../../i18n/useText';
import {useChart, useProfile} from '../../../store/hooks';
import type {AssetDraft} from './useAssetDraft';

/** The entry that bought it or, where there is none, how it comes onto the books. */
export function PurchaseCard({draft}: {draft: AssetDraft}): ReactElement {
  const {t} = useTranslation('books');
  const say = useText();
  const chart = useChart();
  const {purchase, values} = draft;
  if (!purchase) {
    return (
      <Card title={t('origin')} icon="book-plus-outline">
        <OriginFields draft={draft} />
      </Card>
    );
  }
  const {entry, line} = purchase;
  const nameOf = (id: string) => say(chart.get(id).name);
  return (
    <Card title={t('purchase')} icon="receipt-text-outline">
      <EntryRow entry={entry} dated partYen={line.amountYen} />
      {values.accountId && values.accountId !== line.accountId && (
        <Notice
          message={t('willRebook', {from: nameOf(line.accountId), to: nameOf(values.accountId)})}
        />
      )}
    </Card>
  );
}

function OriginFields({draft}: {draft: AssetDraft}) {
  const {t} = useTranslation('books');
  const {taxYear, mode} = useProfile();
  const {values, held} = draft;
  const bookValue = draft.field('bookValueYen', 'broughtIn.bookValueYen');
  const options = originsFor(values, taxYear).map(value => {
    const words = value === 'booked' && isFromEarlierYear(values, taxYear) ? 'earlier' : value;
    return {value, label: t(`origin_${words}`), hint: t(`originHint_${words}`)};
  });
  return (
    <>
      <ChoiceList label={t('origin')} labelInside options={options} {...draft.field('origin')} />
      {values.origin === 'unbooked' && mode === 'business' && (
        <AccountPicker use="paidFrom" label={t('paidWith')} {...draft.field('paidFromId')} />
      )}
      {values.origin === 'otherBooks' && (
        <AmountField
          label={t('valueOnFirstDay', {year: valueYearOf({held, taxYear})})}
          help={t('valueOnFirstDayHelp')}
          {...bookValue}
        />
      )}
      {values.origin === 'private' && (
        <>
          <DateField label={t('inServiceOn')} {...draft.field('inServiceOn')} />
          <AmountField
            label={t('valueAtFirstUse')}
            help={t('valueAtFirstUseHelp')}
            {...bookValue}
          />
        </>
      )}
    </>
  );
}

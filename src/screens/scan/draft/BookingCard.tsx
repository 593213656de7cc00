import {hasQualifiedInvoice} from '@choba/core/documents/scanEntry';
import {isIssued} from '@choba/core/documents/scanForm';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountPicker} from '../../../components/books/AccountPicker';
import {Card} from '../../../components/Card';
import {CheckField} from '../../../components/form/CheckField';
import {TextField} from '../../../components/form/TextField';
import {useText} from '../../../i18n/useText';
import {useProfile} from '../../../store/hooks';
import {Doubtful} from './Doubtful';
import type {ScanDraftForm} from './useScanDraft';

/** How the paper goes into the books. */
export function BookingCard({draft}: {draft: ScanDraftForm}): ReactElement {
  const {t} = useTranslation(['scan', 'journal']);
  const say = useText();
  const {mode, consumptionTaxLiable} = useProfile();
  const {values, reading, doubts} = draft;
  const sold = isIssued(values);
  return (
    <Card>
      <Doubtful when={doubts.includes('account')}>
        <AccountPicker
          {...draft.field('accountId')}
          use={sold ? 'income' : 'expense'}
          label={t(mode === 'business' ? 'journal:account' : 'journal:category')}
          help={reading?.account === values.accountId ? say(reading.accountReason) : undefined}
        />
      </Doubtful>
      {mode === 'business' && (!values.isInvoice || values.paid) && (
        <AccountPicker
          {...draft.field('moneyAccountId')}
          use={sold ? 'receivedIn' : 'paidFrom'}
          label={t(sold ? 'journal:receivedIn' : 'journal:paidWith')}
        />
      )}
      {!sold && (
        <Doubtful when={doubts.includes('registrationNo')}>
          <TextField
            {...draft.field('registrationNo')}
            label={t('registrationNo')}
            icon="identifier"
            help={t('registrationExample')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Doubtful>
      )}
      {!sold && consumptionTaxLiable && (
        <CheckField
          {...draft.field('qualifiedInvoice')}
          label={t('journal:invoice')}
          help={t('journal:invoiceHelp')}
          value={hasQualifiedInvoice(values)}
        />
      )}
      <TextField
        {...draft.field('description')}
        label={t('journal:description')}
        icon="text"
        placeholder={t('journal:optional')}
      />
    </Card>
  );
}

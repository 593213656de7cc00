import {
  MASKED_NUMBERS_PATH,
  type MaskedNumbers,
  myNumbersPath,
  myNumbersSchema,
} from '@choba/core/return/myNumber';
import {parse} from '@choba/core/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useDraft} from '../../../components/form/useDraft';
import {Notice} from '../../../components/Notice';
import {OfflineCard} from '../../../components/Offline';
import {Screen} from '../../../components/Screen';
import {Txt} from '../../../components/Txt';
import {useServerData} from '../../../hooks/useLoad';
import {useSyncedCall} from '../../../hooks/useSyncedCall';
import {useText} from '../../../i18n/useText';
import {useOnline} from '../../../store/hooks';
import type {SectionFormProps} from './DetailsForm';

/** What is typed here goes straight to the server. It never enters the store or the outbox. */
export function MyNumbersForm({prepared, saveLabel, onDone}: SectionFormProps): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const call = useSyncedCall();
  const masked = useServerData<MaskedNumbers>(MASKED_NUMBERS_PATH);
  const {numberHolders, taxYear} = prepared;
  const blank = Object.fromEntries(numberHolders.map(({id}) => [id, '']));
  const draft = useDraft({numbers: blank}, async values => {
    const typed = Object.entries(values.numbers).filter(([, number]) => number.trim() !== '');
    if (typed.length > 0) {
      const body = parse(myNumbersSchema, {numbers: Object.fromEntries(typed)});
      await call(api => api.post(myNumbersPath(taxYear), body));
    }
    onDone();
  });

  if (!useOnline()) {
    return (
      <Screen>
        <OfflineCard>
          <Button look="outline" title={t('later')} onPress={onDone} />
        </OfflineCard>
      </Screen>
    );
  }
  return (
    <FormScreen draft={draft} saveLabel={saveLabel} needsServer>
      <Card title={t('myNumber')} icon="card-account-details-outline">
        <Txt tone="muted">{t('myNumberHelp')}</Txt>
        {numberHolders.map(({id, name, held}) => (
          <TextField
            key={id}
            {...draft.field(`numbers.${id}`)}
            value={draft.values.numbers[id] ?? ''}
            label={say(name)}
            placeholder={masked.value?.numbers[id] ?? t('twelveDigits')}
            help={held ? t('numberHeld') : undefined}
            inputMode="numeric"
            autoComplete="off"
            autoCorrect={false}
            importantForAutofill="no"
          />
        ))}
        <Failure of={masked} />
      </Card>
      <Notice icon="shield-lock-outline" message={t('myNumberSafety')} />
    </FormScreen>
  );
}

import {importOptionsSchema} from '@choba/core/api/imports';
import {takesFiles} from '@choba/core/imports/statementAccounts';
import {STATEMENT_TYPES, type StatementType} from '@choba/core/imports/statementFile';
import {refuseField} from '@choba/core/refusal';
import {searchKey} from '@choba/core/text';
import {CHOOSE, parse} from '@choba/core/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chips} from '../../../components/form/Chips';
import {Segmented} from '../../../components/form/Segmented';
import {TextField} from '../../../components/form/TextField';
import {useDraft} from '../../../components/form/useDraft';
import {Notice} from '../../../components/Notice';
import {useText} from '../../../i18n/useText';
import type {ScreenProps} from '../../../navigation/routes';
import {selectStatementAccounts} from '../../../store/accounts';
import {useAppSelector} from '../../../store/hooks';
import {ImportSteps} from './ImportSteps';
import {useFileImport} from './useFileImport';

const NEW_ACCOUNT = 'new';

type Values = {type: StatementType; accountId: string | null; newAccountName: string};

export function StatementImportScreen({route}: ScreenProps<'StatementImport'>): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  const flow = useFileImport();
  const all = useAppSelector(selectStatementAccounts).filter(takesFiles);
  const accountsOf = (type: StatementType) =>
    all.flatMap(held => (held.type === type ? held.account : []));
  // Nothing is chosen for the user: a file in the wrong account is easy to miss.
  const startWith = (type: StatementType) => (accountsOf(type).length === 0 ? NEW_ACCOUNT : null);

  const given = all.find(({account}) => account.id === route.params?.accountId);
  const form = useDraft<Values>(
    {
      type: given?.type ?? 'bank',
      accountId: given?.account.id ?? startWith('bank'),
      newAccountName: '',
    },
    async ({type, accountId, newAccountName}) => {
      if (!accountId) {
        throw refuseField('accountId', CHOOSE);
      }
      const namesake = accountsOf(type).find(
        ({name}) => searchKey(say(name)) === searchKey(newAccountName),
      );
      const existingId = accountId === NEW_ACCOUNT ? namesake?.id : accountId;
      await flow.pick(
        parse(
          importOptionsSchema,
          existingId ? {type, accountId: existingId} : {type, newAccountName},
        ),
      );
    },
  );
  const {values} = form;
  const options = accountsOf(values.type).map(({id, name}) => ({value: id, label: say(name)}));

  return (
    <ImportSteps flow={flow} start={form}>
      <Card title={t('whichAccount')}>
        <Segmented
          label={t('accountType')}
          labelInside
          options={STATEMENT_TYPES.map(type => ({value: type, label: t(type)}))}
          value={values.type}
          onChange={type => {
            form.set('type', type);
            form.set('accountId', startWith(type));
            if (options.some(({label}) => label === values.newAccountName)) {
              form.set('newAccountName', '');
            }
          }}
        />
        {options.length > 0 && (
          <Chips
            label={t('account')}
            options={[...options, {value: NEW_ACCOUNT, label: t('newAccount'), icon: 'plus'}]}
            {...form.field('accountId')}
          />
        )}
        {values.accountId === NEW_ACCOUNT && (
          <TextField
            label={t('accountName')}
            icon="pencil-outline"
            placeholder={t(`${values.type}Example`)}
            {...form.field('newAccountName')}
          />
        )}
      </Card>
      <Notice message={t('statementHelp')} />
    </ImportSteps>
  );
}

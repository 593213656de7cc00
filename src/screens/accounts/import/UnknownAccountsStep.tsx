import {summariesOf, unknownAccountsOf, withOptions} from '@choba/core/imports/fileBatch';
import {statementTypeNamed} from '@choba/core/imports/statementAccounts';
import {CHOOSE} from '@choba/core/validation';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountSelect} from '../../../components/books/AccountPicker';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CheckField} from '../../../components/form/CheckField';
import {Notice} from '../../../components/Notice';
import {toast} from '../../../components/Toasts';
import {Txt} from '../../../components/Txt';
import {useOnline} from '../../../store/hooks';
import {Step} from './Step';
import type {Batch, FileImport} from './useFileImport';

/** Asks which of Choba's accounts each of a journal's unknown ones stands for. */
export function UnknownAccountsStep({flow, batch}: {flow: FileImport; batch: Batch}): ReactElement {
  const {t} = useTranslation('accounts');
  const online = useOnline();
  const names = unknownAccountsOf(batch);
  const [chosen, setChosen] = useState<ReadonlyMap<string, string>>(
    () =>
      new Map(
        names.flatMap(name => {
          const type = statementTypeNamed(name);
          return type ? [[name, type] as const] : [];
        }),
      ),
  );
  const [keepName, setKeepName] = useState(true);
  const [tried, setTried] = useState(false);

  async function next(): Promise<void> {
    const left = names.filter(name => !chosen.has(name)).length;
    setTried(true);
    if (left > 0) {
      return toast(t('accountsLeft', {n: left}));
    }
    const accounts = Object.fromEntries(
      Array.from(chosen, ([name, accountId]) => [name, {accountId, keepName}]),
    );
    await flow.read.run(
      withOptions(batch, {type: 'journal', askAgain: batch.options.askAgain, accounts}),
    );
  }

  return (
    <Step
      flow={flow}
      main={<Button title={t('next')} disabled={!online} busy={flow.read.busy} onPress={next} />}>
      {summariesOf(batch).some(({journal}) => journal?.dealsOnly) && (
        <Notice tone="caution" message={t('dealsOnly')} />
      )}
      <Card title={t('unknownAccounts', {n: names.length})}>
        <Txt tone="muted">{t('unknownAccountsHelp')}</Txt>
        {names.map(name => (
          <AccountSelect
            key={name}
            use="any"
            label={name}
            value={chosen.get(name) ?? null}
            error={tried && !chosen.has(name) ? CHOOSE : undefined}
            onChange={accountId => setChosen(new Map(chosen).set(name, accountId))}
          />
        ))}
        <CheckField
          label={t('keepNames')}
          help={t('keepNamesHelp')}
          value={keepName}
          onChange={setKeepName}
        />
      </Card>
    </Step>
  );
}

import {isStartup} from '@choba/core/books/assets/assetForm';
import {BUILT_IN_ACCOUNTS} from '@choba/core/books/builtInAccounts';
import {COMMON_ASSETS} from '@choba/core/books/treatments';
import {ASSET_ACCOUNTS, type AssetAccount} from '@choba/core/records/asset';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NumberField} from '../../../components/form/AmountField';
import type {Option} from '../../../components/form/OptionRow';
import {SelectField} from '../../../components/form/SelectField';
import {useText} from '../../../i18n/useText';
import type {AssetDraft} from './useAssetDraft';

/** A number is a place in `COMMON_ASSETS`. */
type Kind = number | 'startupCosts' | 'other';

function firstKind(accountId: AssetAccount | null): Kind | null {
  if (!accountId || COMMON_ASSETS.some(common => common.accountId === accountId)) {
    return null;
  }
  return accountId === 'startupCosts' ? accountId : 'other';
}

/** The account and useful life. For a new asset, picking a common kind answers both. */
export function KindFields({draft}: {draft: AssetDraft}): ReactElement {
  const {t} = useTranslation('books');
  const say = useText();
  const [kind, setKind] = useState<Kind | null>(
    draft.held ? 'other' : firstKind(draft.values.accountId),
  );
  const account = draft.field('accountId');
  const life = draft.field('lifeYears');

  const optionOf = <Id extends AssetAccount>(value: Id): Option<Id> => ({
    value,
    label: say(BUILT_IN_ACCOUNTS[value].name),
    hint: say(BUILT_IN_ACCOUNTS[value].hint),
  });
  const kinds: Option<Kind>[] = [
    ...COMMON_ASSETS.map(({name, lifeYears}, value) => ({
      value,
      label: say(name),
      hint: t('lifeIs', {n: lifeYears}),
    })),
    optionOf('startupCosts'),
    {value: 'other', label: t('otherKind'), hint: t('otherKindHint')},
  ];
  const nameOf = (wanted: Kind | null) =>
    kinds.find(({value}) => value === wanted && value !== 'other')?.label ?? '';

  function choose(chosen: Kind) {
    const common = typeof chosen === 'number' ? COMMON_ASSETS[chosen] : undefined;
    setKind(chosen);
    account.onChange(chosen === 'startupCosts' ? chosen : (common?.accountId ?? null));
    life.onChange(common?.lifeYears ?? null);
    if (['', nameOf(kind)].includes(draft.values.name)) {
      draft.set('name', nameOf(chosen));
    }
  }

  return (
    <>
      {!draft.held && (
        <SelectField
          label={t('assetKind')}
          options={kinds}
          value={kind}
          onChange={choose}
          help={typeof kind === 'number' ? kinds[kind]?.hint : undefined}
          error={kind === null ? (account.error ?? life.error) : undefined}
        />
      )}
      {kind === 'other' && (
        <SelectField
          label={t('assetAccount')}
          options={ASSET_ACCOUNTS.map(optionOf)}
          {...account}
        />
      )}
      {kind === 'other' && !isStartup(draft.values) && (
        <NumberField label={t('lifeYears')} help={t('lifeHelp')} {...life} />
      )}
    </>
  );
}

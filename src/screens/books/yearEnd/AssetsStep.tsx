import {BUILT_IN_ACCOUNTS} from '@choba/core/books/builtInAccounts';
import type {ChecklistStep} from '@choba/core/books/closing/checklist';
import {type AssetYear, expensedYen} from '@choba/core/books/closing/register';
import {longDate} from '@choba/core/dateWords';
import type {FixedAsset} from '@choba/core/records/asset';
import {TREATMENT_NAMES} from '@choba/core/tax/depreciation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../../components/Amount';
import {EntryRow} from '../../../components/books/EntryRow';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {SyncBadge} from '../../../components/SyncBadge';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {selectBooks, selectClosedYear} from '../../../store/books';
import {useAppSelector, useProfile} from '../../../store/hooks';
import {selectUnregistered} from '../../../store/yearEnd';
import {StepPage} from './StepFrames';

/** 固定資産台帳, under the purchases that may belong in it. */
export function AssetsStep({item}: {item: ChecklistStep}): ReactElement {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const {locked} = useProfile();
  const {depreciation} = useAppSelector(selectClosedYear);
  const purchases = useAppSelector(selectUnregistered);
  const listed = new Set(depreciation.map(row => row.asset.id));
  const others = useAppSelector(selectBooks).assets.filter(({id}) => !listed.has(id));
  return (
    <StepPage item={item}>
      {purchases.length > 0 && (
        <Card title={t('unregistered')} icon="tag-outline">
          <Txt kind="caption" tone="muted">
            {t('unregisteredHelp')}
          </Txt>
          <Rows>
            {purchases.map(({entry, line}) => (
              <Touchable
                key={entry.id}
                onPress={() => navigation.navigate('Asset', {fromEntry: entry.id})}>
                <EntryRow entry={entry} dated partYen={line.amountYen} />
              </Touchable>
            ))}
          </Rows>
        </Card>
      )}
      <Card title={t('register')} icon="laptop">
        <Txt kind="caption" tone="muted">
          {t(depreciation.length > 0 ? 'registerHelp' : 'registerEmpty')}
        </Txt>
        <Rows>
          {depreciation.map(row => (
            <AssetRow key={row.asset.id} asset={row.asset} year={row} />
          ))}
          {others.length > 0 && (
            <Fold title={t('otherYears')} hint={t('otherYearsHint')}>
              {others.map(asset => (
                <AssetRow key={asset.id} asset={asset} />
              ))}
            </Fold>
          )}
        </Rows>
        <Button
          look="outline"
          icon="plus"
          title={t('addAsset')}
          disabled={locked}
          onPress={() => navigation.navigate('Asset')}
        />
      </Card>
    </StepPage>
  );
}

function AssetRow({asset, year}: {asset: FixedAsset; year?: AssetYear}) {
  const {t} = useTranslation('books');
  const say = useText();
  const navigation = useAppNavigation();
  const {id, name, treatment, acquiredOn} = asset;
  const facts = [
    say(treatment === 'startup' ? BUILT_IN_ACCOUNTS.startupCosts.name : TREATMENT_NAMES[treatment]),
    year && year.businessPercent < 100 && t('businessUse', {percent: year.businessPercent}),
    year ? t('valueLeft', {amount: year.closingYen}) : say(longDate(acquiredOn)),
  ];
  return (
    <Row
      strong
      title={name}
      subtitle={facts.filter(fact => fact && fact !== name).join(' · ')}
      end={year && <Amount yen={expensedYen(year)} />}
      onPress={() => navigation.navigate('Asset', {id})}>
      <SyncBadge collection="assets" id={id} />
    </Row>
  );
}

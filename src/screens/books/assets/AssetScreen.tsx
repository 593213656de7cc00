import {purchaseOf, unregistered} from '@choba/core/books/assets/purchases';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/routes';
import {useChart, useRecord, useRecords} from '../../../store/hooks';
import {AssetEditor} from './AssetEditor';
import type {AssetStart} from './useAssetDraft';

export function AssetScreen({navigation, route}: ScreenProps<'Asset'>): ReactElement {
  const {t} = useTranslation('books');
  const {id, fromEntry} = route.params ?? {};
  const chart = useChart();
  const assets = useRecords('assets');
  const held = useRecord('assets', id);
  const entry = useRecord('entries', held?.entryId ?? fromEntry);
  const [start] = useState((): AssetStart => ({
    held,
    purchase:
      entry && (held ? purchaseOf(held, entry, chart) : unregistered([entry], assets, chart)[0]),
  }));

  if ((id ?? fromEntry) && !start.held && !start.purchase) {
    return (
      <Screen>
        <EmptyState icon="file-hidden" title={t('assetGoneTitle')} message={t('assetGoneMessage')}>
          <Button
            title={t('openRegister')}
            onPress={() => navigation.replace('YearEnd', {step: 'assets'})}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <AssetEditor {...start} />;
}

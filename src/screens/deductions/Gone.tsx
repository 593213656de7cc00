import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';

/** In place of a form whose record has been deleted since the link to it was drawn. */
export function Gone(): ReactElement {
  const {t} = useTranslation('deductions');
  return (
    <Screen>
      <EmptyState icon="file-remove-outline" title={t('goneTitle')} message={t('goneMessage')} />
    </Screen>
  );
}

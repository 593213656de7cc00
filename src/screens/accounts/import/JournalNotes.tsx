import type {FileSummary} from '@choba/core/api/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';

const MOST_CLASSES_NAMED = 5;

/** What Choba made of a journal that the user could not tell from its totals. */
export function JournalNotes({
  journal,
}: {
  journal: NonNullable<FileSummary['journal']>;
}): ReactElement {
  const {t} = useTranslation('accounts');
  const {adjustments, unknownTaxClasses, taxExclusive, dealsOnly} = journal;
  const listOf = (names: string[]) => ({list: names.join(t('listSeparator'))});
  return (
    <>
      {adjustments.length > 0 && (
        <Notice
          message={t('bringsAdjustments', listOf(adjustments.map(kind => t(`${kind}Adjustment`))))}
        />
      )}
      {dealsOnly && <Notice tone="caution" message={t('dealsOnly')} />}
      {taxExclusive && <Notice message={t('taxExclusive')} />}
      {unknownTaxClasses.length > 0 && (
        <Notice
          tone="caution"
          message={t('unknownTaxClasses', listOf(unknownTaxClasses.slice(0, MOST_CLASSES_NAMED)))}
        />
      )}
    </>
  );
}

import {isLedger, offeredPrintouts} from '@choba/core/filing/printouts';
import {isUnfinished} from '@choba/core/filing/taxFindings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/Offline';
import {Screen} from '../../components/Screen';
import {Txt} from '../../components/Txt';
import type {ScreenProps} from '../../navigation/routes';
import {selectFilingFacts, selectTaxFilings} from '../../store/filing';
import {useAppSelector, useProfile} from '../../store/hooks';
import {FilesCard} from './files/FilesCard';
import {useServerFiles} from './files/useServerFiles';

export function DocumentsScreen({navigation}: ScreenProps<'Documents'>): ReactElement {
  const {t} = useTranslation('filing');
  const profile = useProfile();
  const {pdf} = useServerFiles();
  const facts = useAppSelector(selectFilingFacts);
  const filings = useAppSelector(selectTaxFilings);
  const offered = offeredPrintouts(profile);
  const ledgers = offered.filter(isLedger);
  const hasFiled = filings.some(({filed}) => filed);
  const isDraft = filings.some(({tax}) => isUnfinished(facts, tax));
  const footer = (
    <Button
      title={t(hasFiled ? 'seeFiling' : 'goToFiling')}
      onPress={() => navigation.navigate('Filing')}
    />
  );
  return (
    <Screen footer={footer}>
      <OfflineNotice />
      {hasFiled && <Notice message={t('asOfNow')} />}
      {isDraft && <Notice message={t('stillDraft')} />}
      <FilesCard
        title={t('returnDocuments', {year: profile.taxYear})}
        files={offered.filter(printout => !isLedger(printout)).map(pdf)}>
        <Txt kind="caption" tone="muted">
          {t('copiesOnly')}
        </Txt>
      </FilesCard>
      {ledgers.length > 0 && (
        <FilesCard title={t('ledgers')} icon="book-open-outline" files={ledgers.map(pdf)} />
      )}
    </Screen>
  );
}

import {yearOf} from '@choba/core/dates';
import {summariesOf} from '@choba/core/imports/fileBatch';
import {sumTallies} from '@choba/core/records/statementImport';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppSelector, useProfile} from '../../../store/hooks';
import {selectToReviewCount} from '../../../store/journal';
import {TallyStats} from './TallyStats';
import type {Batch} from './useFileImport';

export function ResultStep({batch, onMore}: {batch: Batch; onMore(): void}): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useAppNavigation();
  const year = useProfile().taxYear;
  const toReview = useAppSelector(selectToReviewCount);
  const tally = sumTallies(batch.files.flatMap(({imported}) => imported ?? []));
  const skipped = batch.files.flatMap(({file, imported}) => (imported ? [] : file.name));
  const reachesOtherYears = summariesOf(batch).some(
    ({period}) => yearOf(period.firstDate) !== year || yearOf(period.lastDate) !== year,
  );
  const footer = (
    <ButtonRow>
      <Button look="outline" title={t('importMore')} onPress={onMore} />
      <Button
        look={toReview > 0 ? 'outline' : 'solid'}
        title={t('done')}
        onPress={navigation.goBack}
      />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="check-circle-outline"
        tone="good"
        title={t('imported')}
        message={t(batch.options.type === 'journal' ? 'journalImported' : 'statementImported')}>
        <TallyStats tally={tally} />
        {reachesOtherYears && <Notice message={t('otherYears', {year})} />}
        {skipped.length > 0 && (
          <Notice
            tone="caution"
            message={t('notImported', {list: skipped.join(t('listSeparator'))})}
          />
        )}
        {toReview > 0 && (
          <Button title={t('reviewNow')} onPress={() => navigation.replace('Review')} />
        )}
        {tally.setAside > 0 && (
          <Button
            look="clear"
            title={t('seeSetAside')}
            onPress={() => navigation.navigate('SetAsideLines')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

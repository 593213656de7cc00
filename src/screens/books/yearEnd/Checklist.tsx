import {isReminder} from '@choba/core/books/closing/answerFindings';
import {formatYen} from '@choba/core/money';
import {yearId} from '@choba/core/records/profile';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Findings} from '../../../components/Findings';
import {Notice} from '../../../components/Notice';
import {OfflineBanner} from '../../../components/Offline';
import {ProgressBar} from '../../../components/ProgressBar';
import {Rows} from '../../../components/Rows';
import {Screen} from '../../../components/Screen';
import {Stats} from '../../../components/Stats';
import {SyncBadge} from '../../../components/SyncBadge';
import {Txt} from '../../../components/Txt';
import {usePullToSync} from '../../../hooks/usePullToSync';
import {useAppNavigation} from '../../../navigation/routes';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector, useProfile} from '../../../store/hooks';
import {LockedNotice} from '../../deductions/LockedNotice';
import {signedYen} from '../signedYen';
import {StepRow} from './StepRow';

export function Checklist(): ReactElement {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const refresh = usePullToSync();
  const {locked} = useProfile();
  const {checklist, findings, taxYear, profitAndLoss, monthly} = useAppSelector(selectClosedYear);
  if (checklist.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="check-circle-outline"
          title={t('noBooksTitle')}
          message={t('noBooksMessage')}
        />
      </Screen>
    );
  }

  const open = checklist.filter(({state}) => state === 'unanswered');
  const next = locked ? undefined : (open.find(({required}) => required) ?? open[0]);
  const done = checklist.length - open.length;
  const progress = t('progress', {done, all: checklist.length});
  const toCheck = findings.filter(finding => !isReminder(finding));
  const ready = findings.every(({severity}) => severity !== 'blocking');
  const {profitYen} = profitAndLoss;
  const changeYen = monthly.adjustments.profitYen;
  const onward = (
    <Button title={t('onToReturn')} onPress={() => navigation.popTo('Tabs', {screen: 'Return'})} />
  );
  return (
    <Screen top={<OfflineBanner />} refresh={refresh} footer={ready && !locked && onward}>
      <LockedNotice />
      {ready && !locked && !next && <Notice tone="good" message={t('allDone')} />}
      <Card>
        <Stats
          stats={[
            {label: t('asBooked'), value: formatYen(profitYen - changeYen)},
            {label: t('adjustments'), value: signedYen(changeYen)},
            {label: t('profit'), value: formatYen(profitYen), tone: 'link'},
          ]}
        />
      </Card>
      <Card
        title={t('checklist', {year: taxYear})}
        icon="clipboard-check-outline"
        corner={<SyncBadge collection="yearEnds" id={yearId(taxYear)} />}>
        <ProgressBar share={done / checklist.length} label={progress} />
        <Txt kind="caption" tone="muted">
          {progress}
        </Txt>
        <Rows>
          {checklist.map(item => (
            <StepRow key={item.step} item={item} next={item === next} />
          ))}
        </Rows>
      </Card>
      {toCheck.length > 0 && (
        <Card title={t('toCheck')} icon="alert-outline">
          <Findings findings={toCheck} />
        </Card>
      )}
      <Button
        look="clear"
        icon="chart-box-outline"
        title={t('seeReports')}
        onPress={() => navigation.navigate('Reports')}
      />
    </Screen>
  );
}

import {isReminder} from '@choba/core/books/closing/answerFindings';
import {isBlocking} from '@choba/core/finding';
import {formatSignedYen, formatYen} from '@choba/core/money';
import {yearId} from '@choba/core/records/profile';
import type {YearEndStep} from '@choba/core/records/yearEnd';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {LockedNotice} from '../../../components/LockedNotice';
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
import {selectCountedTwice} from '../../../store/review';
import {StepRow} from './StepRow';
import {ToCheckCard} from './ToCheckCard';

export function Checklist(): ReactElement {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const refresh = usePullToSync();
  const {locked} = useProfile();
  const {checklist, ...closed} = useAppSelector(selectClosedYear);
  const findings = [...useAppSelector(selectCountedTwice), ...closed.findings];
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

  const next = checklist.find(({state, required}) => required && state === 'unanswered');
  const ready = !locked && !findings.some(isBlocking);
  const answered = checklist.every(({state}) => state !== 'unanswered');
  const toCheck = <ToCheckCard findings={findings.filter(finding => !isReminder(finding))} />;
  const onward = (
    <Button title={t('onToReturn')} onPress={() => navigation.popTo('Tabs', {screen: 'Return'})} />
  );
  return (
    <Screen top={<OfflineBanner />} refresh={refresh} footer={ready && onward}>
      <LockedNotice />
      {ready && <Notice tone="good" message={t(answered ? 'allDone' : 'noneRequired')} />}
      <ProfitCard />
      {!next && toCheck}
      <StepsCard next={locked ? undefined : next?.step} />
      {next && toCheck}
      <Button
        look="clear"
        icon="chart-box-outline"
        title={t('seeReports')}
        onPress={() => navigation.navigate('Reports')}
      />
    </Screen>
  );
}

function ProfitCard() {
  const {t} = useTranslation('books');
  const {profitAndLoss, monthly} = useAppSelector(selectClosedYear);
  const {profitYen} = profitAndLoss;
  const changeYen = monthly.adjustments.profitYen;
  return (
    <Card>
      <Stats
        stats={[
          {label: t('asBooked'), value: formatYen(profitYen - changeYen)},
          {label: t('adjustments'), value: formatSignedYen(changeYen)},
          {label: t('profit'), value: formatYen(profitYen), tone: 'link'},
        ]}
      />
    </Card>
  );
}

function StepsCard({next}: {next?: YearEndStep}) {
  const {t} = useTranslation('books');
  const {checklist, taxYear} = useAppSelector(selectClosedYear);
  const done = checklist.filter(({state}) => state !== 'unanswered').length;
  const progress = t('progress', {done, all: checklist.length});
  return (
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
          <StepRow key={item.step} item={item} next={item.step === next} />
        ))}
      </Rows>
    </Card>
  );
}

import type {Finding} from '@choba/core/finding';
import {awaitsFiler} from '@choba/core/tax/consumption/findings/blockers';
import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {nextOpenPage, type Page} from '@choba/core/tax/consumption/questions/pages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Findings} from '../../../components/Findings';
import {Screen} from '../../../components/Screen';
import {usePullToSync} from '../../../hooks/usePullToSync';
import {useAppNavigation} from '../../../navigation/routes';
import {useGoTo} from '../../../navigation/useGoTo';
import {useProfile} from '../../../store/hooks';
import {AnswersCard} from './AnswersCard';
import {MethodsCard} from './MethodsCard';
import {TableCard} from './TableCard';
import {VerdictCard} from './VerdictCard';
import {WorkingCard} from './WorkingCard';

type Props = {tax: ConsumptionTax; pages: readonly Page[]};

/** No row leads back to this screen, and a forecast is nothing to put right. */
function asShownHere({id, severity, message, fix}: Finding): Finding {
  return {
    id,
    message,
    severity: id === 'consumptionTax:forecastOnly' ? 'notice' : severity,
    fix: fix?.at === 'consumptionTax' && !fix.step ? undefined : fix,
  };
}

export function Overview({tax, pages}: Props): ReactElement {
  const {t} = useTranslation('consumptionTax');
  // The footer asks for answers, and the verdict for the correction.
  const findings = tax.findings.filter(finding => !awaitsFiler(finding)).map(asShownHere);
  const problems = findings.filter(({severity}) => severity !== 'notice');
  const notices = findings.filter(({severity}) => severity === 'notice');
  return (
    <Screen footer={<WayOn tax={tax} pages={pages} />} refresh={usePullToSync()}>
      <VerdictCard tax={tax} />
      {tax.methods.length > 0 && <MethodsCard tax={tax} />}
      {problems.length > 0 && (
        <Card title={t('toCheck')} icon="clipboard-alert-outline">
          <Findings findings={problems} />
        </Card>
      )}
      {tax.chosen && <WorkingCard chosen={tax.chosen} />}
      <TableCard table={tax.table} />
      {notices.length > 0 && (
        <Card title={t('ahead')} icon="calendar-arrow-right">
          <Findings findings={notices} />
        </Card>
      )}
      {pages.length > 0 && <AnswersCard pages={pages} />}
    </Screen>
  );
}

function WayOn({tax, pages}: Props) {
  const {t} = useTranslation('consumptionTax');
  const navigation = useAppNavigation();
  const goTo = useGoTo();
  const {locked} = useProfile();
  const open = nextOpenPage(pages);
  if (open && !locked) {
    return (
      <Button title={t('carryOn')} onPress={() => goTo({at: 'consumptionTax', step: open.id})} />
    );
  }
  if (!tax.filing) {
    return <Button look="outline" title={t('close')} onPress={navigation.goBack} />;
  }
  return (
    <ButtonRow>
      <Button
        look="outline"
        title={t('preview')}
        onPress={() => navigation.navigate('Documents')}
      />
      <Button
        title={t(locked ? 'seeFiling' : 'file')}
        onPress={() => navigation.navigate('Filing', {tax: 'consumptionTax'})}
      />
    </ButtonRow>
  );
}

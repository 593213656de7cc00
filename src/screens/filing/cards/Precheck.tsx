import {type Finding, isBlocking} from '@choba/core/finding';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Findings} from '../../../components/Findings';
import {Row} from '../../../components/Row';

/** What blocks filing, and then the likely mistakes. Each leads to where it is put right. */
export function Precheck({findings}: {findings: readonly Finding[]}): ReactElement {
  const {t} = useTranslation('filing');
  const blockers = findings.filter(isBlocking);
  const advice = findings.filter(finding => !isBlocking(finding));
  return (
    <>
      {blockers.length > 0 ? (
        <Card title={t('toFix')} icon="clipboard-alert-outline">
          <Findings findings={blockers} />
        </Card>
      ) : (
        <Card>
          <Row
            strong
            icon="check-circle"
            tone="good"
            title={t('allClear')}
            subtitle={t('allClearHelp')}
          />
        </Card>
      )}
      {advice.length > 0 && (
        <Card title={t('toCheck')} icon="clipboard-search-outline">
          <Findings findings={advice} />
        </Card>
      )}
    </>
  );
}

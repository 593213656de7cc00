import type {Finding} from '@choba/core/finding';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Findings} from '../../../components/Findings';

export function ToCheckCard({findings}: {findings: readonly Finding[]}): ReactElement | null {
  const {t} = useTranslation('books');
  return findings.length === 0 ? null : (
    <Card title={t('toCheck')} icon="alert-outline">
      <Findings findings={findings} />
    </Card>
  );
}

import type {Tally} from '@choba/core/records/statementImport';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';

const TONES = {added: 'good', changed: 'caution', known: 'body', setAside: 'caution'} as const;

export function TallyStats({tally}: {tally: Tally}): ReactElement {
  const {t} = useTranslation('accounts');
  const stats = (['added', 'changed', 'known', 'setAside'] as const)
    .filter(heading => heading === 'added' || tally[heading] > 0)
    .map(heading => ({
      label: t(heading),
      value: t('number', {n: tally[heading]}),
      tone: TONES[heading],
    }));
  return (
    <>
      <Stats kind="counter" stats={stats} />
      {tally.changed > 0 && (
        <Txt kind="caption" tone="muted">
          {t('whyChanged')}
        </Txt>
      )}
      {tally.setAside > 0 && (
        <Txt kind="caption" tone="muted">
          {t('whySetAside')}
        </Txt>
      )}
    </>
  );
}

import {longDate} from '@choba/core/dateWords';
import {TOO_LATE_TO_CORRECT} from '@choba/core/submission/precheck';
import type {TaxFiling} from '@choba/core/submission/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {Txt} from '../../../components/Txt';
import {useYearLock} from '../../../hooks/useYearLock';
import {useText} from '../../../i18n/useText';
import {useProfile} from '../../../store/hooks';

type Props = {filing: TaxFiling; allFiled?: boolean; onCorrect?(): void};

/** The year's lock, and how a filed return is put right. */
export function LockCard({filing, allFiled, onCorrect}: Props): ReactElement {
  const {t} = useTranslation('filing');
  const say = useText();
  const {locked} = useProfile();
  const lock = useYearLock();
  const {filed, correctable, deadline} = filing;
  return (
    <Card title={t('mistake')} icon={locked ? 'lock-outline' : 'lock-open-variant-outline'}>
      {filed && (
        <Txt>
          {correctable
            ? t('mayCorrect', {date: say(longDate(deadline))})
            : say(TOO_LATE_TO_CORRECT)}
        </Txt>
      )}
      {(locked || !allFiled) && <Txt tone="muted">{t(locked ? 'isLocked' : 'locksLater')}</Txt>}
      <Failure of={lock} />
      {!locked && correctable && onCorrect && (
        <Button look="outline" title={t('correct')} onPress={onCorrect} />
      )}
      {(locked || allFiled) && (
        <Button
          look="outline"
          title={t(locked ? 'unlock' : 'lockAgain')}
          onPress={() => lock.run(!locked)}
        />
      )}
    </Card>
  );
}

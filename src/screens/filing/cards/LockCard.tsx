import {longDate} from '@choba/core/dateWords';
import {TOO_LATE_TO_CORRECT} from '@choba/core/submission/precheck';
import type {TaxFiling} from '@choba/core/submission/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Failure} from '../../../components/Failure';
import {Txt} from '../../../components/Txt';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import {useProfile, useWorkspace} from '../../../store/hooks';

type Props = {filing: TaxFiling; allFiled?: boolean; onCorrect?(): void};

/** The year's lock, and how a filed return is put right. */
export function LockCard({filing, allFiled, onCorrect}: Props): ReactElement {
  const {t} = useTranslation('filing');
  const say = useText();
  const confirm = useConfirm();
  const workspace = useWorkspace();
  const profile = useProfile();
  const {locked, taxYear: year} = profile;
  const {filed, correctable, deadline} = filing;
  const toggle = useAction(async () => {
    const question = {
      title: t('unlockTitle', {year}),
      message: t('unlockMessage'),
      yes: t('unlockYes'),
    };
    if (!locked || (await confirm(question))) {
      await workspace.update('profiles', profile.id, (held = profile) => ({
        ...held,
        locked: !locked,
      }));
    }
  });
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
      <Failure of={toggle} />
      {!locked && correctable && onCorrect && (
        <Button look="outline" title={t('correct')} onPress={onCorrect} />
      )}
      {(locked || allFiled) && (
        <Button look="outline" title={t(locked ? 'unlock' : 'lockAgain')} onPress={toggle.run} />
      )}
    </Card>
  );
}

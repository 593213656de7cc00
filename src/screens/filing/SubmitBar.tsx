import {isBlocking} from '@choba/core/finding';
import type {TaxFiling} from '@choba/core/submission/status';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {Button} from '../../components/Button';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/Offline';
import {useAction} from '../../hooks/useAction';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {useGoTo} from '../../navigation/useGoTo';
import {selectTaxFilings} from '../../store/filing';
import {useOnline, useWorkspace} from '../../store/hooks';
import type {RootState} from '../../store/store';

/** Submit syncs and checks again. It then opens the preview, or says what is in the way. */
export function SubmitBar({
  filing: {tax, filed, findings, attempts},
}: {
  filing: TaxFiling;
}): ReactElement {
  const {t} = useTranslation('filing');
  const say = useText();
  const goTo = useGoTo();
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  const {sync} = useWorkspace();
  const online = useOnline();
  const [wasBlocked, setWasBlocked] = useState(false);

  const submit = useAction(async () => {
    await sync();
    const synced = selectTaxFilings(store.getState()).find(each => each.tax === tax);
    const clear = synced && synced.filed?.id === filed?.id && !synced.findings.some(isBlocking);
    setWasBlocked(!clear);
    if (clear) {
      navigation.navigate('Send', {tax, replaces: filed?.id ?? null});
    }
  });

  const blocker = wasBlocked ? findings.find(isBlocking) : undefined;
  const fix = blocker?.fix;
  return (
    <>
      <OfflineNotice />
      {online && <Failure of={submit} />}
      {blocker && (
        <Notice
          tone="bad"
          message={t('blocked', {reason: say(blocker.message)})}
          action={
            fix && {label: t(fix.at === 'review' ? 'openReview' : 'fix'), onPress: () => goTo(fix)}
          }
        />
      )}
      <Button
        title={t(filed ? 'submitCorrection' : attempts.length > 0 ? 'submitAgain' : 'submit')}
        onPress={submit.run}
        busy={submit.busy}
        disabled={!online}
      />
    </>
  );
}

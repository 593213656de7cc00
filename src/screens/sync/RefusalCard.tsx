import {yearId} from '@choba/core/records/profile';
import type {Text} from '@choba/core/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {Txt} from '../../components/Txt';
import {useAction} from '../../hooks/useAction';
import {useText} from '../../i18n/useText';
import {useGoTo} from '../../navigation/useGoTo';
import {useOnline, usePreferences, useRecord} from '../../store/hooks';
import type {Unsent} from './unsent';
import {UnsentRow, useNameOf} from './UnsentRow';
import {useDiscard} from './useDiscard';
import {useOpenForm} from './useOpenForm';
import {useRetry} from './useRetry';

/** While the record's year is locked, the way to where it can be unlocked. */
function useUnlock({subject}: Unsent) {
  const {t} = useTranslation('sync');
  const goTo = useGoTo();
  const [, prefer] = usePreferences();
  const year = useRecord(
    'profiles',
    subject && 'taxYear' in subject ? yearId(subject.taxYear) : null,
  );
  const onPress = () => {
    prefer({openYear: year?.taxYear});
    goTo({at: 'filing'});
  };
  return year?.locked ? {label: t('unlock'), onPress} : undefined;
}

export function RefusalCard({unsent, reason}: {unsent: Unsent; reason: Text}): ReactElement {
  const {t} = useTranslation('sync');
  const say = useText();
  const online = useOnline();
  const openForm = useOpenForm(unsent);
  const fix = useAction(async () => openForm?.());
  const retry = useRetry([unsent]);
  const discard = useDiscard(unsent);
  return (
    <View role="group" aria-label={useNameOf(unsent)}>
      <Card>
        <UnsentRow unsent={unsent} />
        <Notice tone="caution" message={say(reason)} action={useUnlock(unsent)} />
        <Txt kind="caption" tone="muted">
          {t('refusedHelp')}
        </Txt>
        <Failure of={fix} />
        <Failure of={retry} />
        <Failure of={discard} />
        <ButtonRow>
          {openForm && <Button icon="pencil-outline" title={t('fix')} onPress={fix.run} />}
          <Button
            look="outline"
            icon="refresh"
            title={t('retry')}
            onPress={retry.run}
            disabled={!online}
          />
        </ButtonRow>
        <Button look="clear" danger title={t('discardChange')} onPress={discard.run} />
      </Card>
    </View>
  );
}

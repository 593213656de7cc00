import {dateAndTime, longDate} from '@choba/core/dateWords';
import type {Submission} from '@choba/core/records/submission';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/Confirm';
import {EmptyState} from '../../../components/EmptyState';
import {Failure} from '../../../components/Failure';
import type {IconName} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Txt} from '../../../components/Txt';
import {useAction} from '../../../hooks/useAction';
import {useSyncedCall} from '../../../hooks/useSyncedCall';
import {useText} from '../../../i18n/useText';
import {useOnline} from '../../../store/hooks';
import type {Tone} from '../../../theme/palette';

export const STATE_LOOKS: Record<Submission['state'], {icon: IconName; tone: Tone}> = {
  authenticating: {icon: 'card-account-details-outline', tone: 'caution'},
  sending: {icon: 'send-clock-outline', tone: 'caution'},
  received: {icon: 'timer-sand', tone: 'caution'},
  accepted: {icon: 'check-circle', tone: 'good'},
  rejected: {icon: 'alert-circle', tone: 'bad'},
  undelivered: {icon: 'alert-circle', tone: 'bad'},
  unconfirmed: {icon: 'help-circle-outline', tone: 'caution'},
  marked: {icon: 'check-circle-outline', tone: 'good'},
};

/** What became of one submission. */
export function AttemptCard({submission}: {submission: Submission}): ReactElement {
  const {t} = useTranslation('filing');
  const say = useText();
  const {state, message, receiptNo, submittedAt, filedOn} = submission;
  return (
    <EmptyState {...STATE_LOOKS[state]} title={t(`state_${state}`)} message={t(`about_${state}`)}>
      {message ? <Notice tone="bad" message={message} /> : null}
      {receiptNo && <Fact label={t('receiptNo')} value={receiptNo} />}
      {submittedAt && (
        <Fact label={t(filedOn ? 'receivedAt' : 'sentAt')} value={say(dateAndTime(submittedAt))} />
      )}
      {!submittedAt && filedOn && <Fact label={t('filedOn')} value={say(longDate(filedOn))} />}
      {(state === 'authenticating' || state === 'marked') && <Withdraw submission={submission} />}
    </EmptyState>
  );
}

function Fact({label, value}: {label: string; value: string}) {
  return (
    <View role="group" aria-label={label}>
      <Txt kind="caption" tone="muted" centred>
        {label}
      </Txt>
      <Txt kind="strong" centred selectable>
        {value}
      </Txt>
    </View>
  );
}

function Withdraw({submission: {id, state}}: {submission: Submission}) {
  const {t} = useTranslation('filing');
  const confirm = useConfirm();
  const call = useSyncedCall();
  const isMark = state === 'marked';
  const withdraw = useAction(async () => {
    const question = {title: t('unmarkTitle'), message: t('unmarkMessage'), yes: t('unmarkYes')};
    if (!isMark || (await confirm({...question, danger: true}))) {
      await call(api => api.request({method: 'delete', url: `/submissions/${id}`}));
    }
  });
  return (
    <>
      <Failure of={withdraw} />
      <Button
        look={isMark ? 'clear' : 'outline'}
        title={t(isMark ? 'unmark' : 'cancelCard')}
        onPress={withdraw.run}
        busy={withdraw.busy}
        disabled={!useOnline()}
      />
    </>
  );
}

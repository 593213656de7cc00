import type {SendResult, SubmissionStart, SubmitRequest} from '@choba/core/api/filing';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConsentBrowser} from '../../components/ConsentBrowser';
import {type Action, useAction} from '../../hooks/useAction';
import {useSyncedCall} from '../../hooks/useSyncedCall';
import type {Api} from '../../services/api';
import {asRefusal} from '../../services/failures';
import {useProfile} from '../../store/hooks';

type Sending = Action<[]> & {cancelled: boolean; cardPage: ReactElement | null};

/** Frees the return. True if it is too late for that, because the return has been sent. */
function withdrawUnlessSent(api: Api, submissionId: string): Promise<boolean> {
  return api.request({method: 'delete', url: `/submissions/${submissionId}`}).then(
    () => false,
    error => asRefusal(error).code === 'conflict',
  );
}

/** Freezes the previewed return, takes the user through the card authentication, and sends it. */
export function useSending(request: SubmitRequest, onSent: () => void): Sending {
  const {t} = useTranslation('filing');
  const {taxYear} = useProfile();
  const call = useSyncedCall();
  const browser = useConsentBrowser();
  const [cancelled, setCancelled] = useState(false);

  async function send(api: Api): Promise<boolean> {
    const start = await api.post<SubmissionStart>(`/returns/${taxYear}/submit`, request);
    const {submissionId} = start;
    const result = await browser.open(t('cardTitle'), start);
    if (!result) {
      return withdrawUnlessSent(api, submissionId);
    }
    try {
      const {submission} = await api.post<SendResult>(`/submissions/${submissionId}/send`, result);
      return submission !== null;
    } catch (error) {
      // It may be only the reply that was lost.
      return (await withdrawUnlessSent(api, submissionId)) || Promise.reject(error);
    }
  }

  const action = useAction(async () => {
    setCancelled(false);
    return (await call(send)) ? onSent() : setCancelled(true);
  });
  return {...action, cancelled, cardPage: browser.element};
}

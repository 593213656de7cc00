import type {LinkRequest, LinkResult, SyncResult} from '@choba/core/api/connections';
import type {ConsentStart} from '@choba/core/api/consent';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConsentBrowser} from '../../components/ConsentBrowser';
import {toast} from '../../components/Toasts';
import {type Action, useAction} from '../../hooks/useAction';
import {useSyncedCall} from '../../hooks/useSyncedCall';
import {useWorkspace} from '../../store/hooks';

export type Linking = Action<[LinkRequest]> & {consentPage: ReactElement | null};

/** Links accounts, or one again. `onLinked` gets each account's first sync. */
export function useLinking(onLinked: (results: SyncResult[]) => void): Linking {
  const {t} = useTranslation('accounts');
  const {api} = useWorkspace();
  const synced = useSyncedCall();
  const browser = useConsentBrowser();
  const action = useAction(async (request: LinkRequest) => {
    const start = await api.post<ConsentStart>('/connections/link', request);
    const answer = await browser.open(t('consentTitle'), start);
    const result =
      answer && (await synced(() => api.post<LinkResult>('/connections/link/finish', answer)));
    if (result?.linked.length) {
      onLinked(result.linked);
    } else {
      toast(t('linkCancelled'));
    }
  });
  return {...action, consentPage: browser.element};
}

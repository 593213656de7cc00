import {useAppSelector, useDevice} from '../store/hooks';

/** The server that the user is signed in to, or will sign in to. */
export function useServerUrl(): string {
  const standard = useDevice().serverUrl;
  return useAppSelector(({session, preferences}) =>
    session.phase === 'signedIn' ? session.serverUrl : (preferences.serverUrl ?? standard),
  );
}

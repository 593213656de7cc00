import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Platform} from './device';

const DRAWING_MS = 150;

/** These libraries work alike on a phone and in a browser, so both entry points hand these in. */
export const watchers: Pick<Platform, 'watchConnection' | 'watchForeground' | 'afterDrawing'> = {
  watchConnection(probeUrl, listener) {
    // "Online" means that our own server answers; by default NetInfo would ask Google.
    NetInfo.configure({
      reachabilityUrl: probeUrl,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.status === 204,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false && state.isInternetReachable !== false),
    );
  },
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
  afterDrawing: work => setTimeout(work, DRAWING_MS),
};

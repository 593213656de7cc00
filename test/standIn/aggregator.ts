import {type OAuthProvider, oauthProvider} from './oauthProvider';

export type AggregatorStandIn = OAuthProvider;

export function aggregatorStandIn(): AggregatorStandIn {
  return oauthProvider('口座連携', {agree: '同意する / Agree'});
}

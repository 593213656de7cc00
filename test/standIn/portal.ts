import {type OAuthProvider, oauthProvider} from './oauthProvider';

export type PortalStandIn = OAuthProvider;

export function portalStandIn(): PortalStandIn {
  return oauthProvider('マイナポータル連携', {agree: '同意する / Agree'});
}

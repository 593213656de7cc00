import {type OAuthProvider, oauthProvider} from './oauthProvider';

export type GatewayStandIn = OAuthProvider;

export function gatewayStandIn(): GatewayStandIn {
  return oauthProvider('マイナンバーカード認証', {agree: '同意する / Agree'});
}

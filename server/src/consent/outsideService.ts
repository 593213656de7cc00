import type {ConsentResult} from '@choba/core/api/consent';
import * as oauth from 'oauth4webapi';

export type OutsideSettings = {
  url: string;
  clientId: string;
  clientSecret: string;
  timeoutMs?: number;
};

export type Grant = {accessToken: string; refreshToken: string | null};

/** The user must consent again: the service no longer honours the code or refresh token. */
export class ConsentEnded extends Error {}

/**
 * The HTTP client of the aggregator, the portal or the gateway. All three take consent by the
 * OAuth 2 code flow with PKCE; each feature builds its own contract's calls on `request`.
 */
export type OutsideService = {
  consentUrl(query: Record<string, string>): string;
  redeem(result: ConsentResult, redirectUri: string, verifier: string): Promise<Grant>;
  refresh(refreshToken: string): Promise<Grant>;
  revoke(token: string): Promise<void>;
  /** A token for calls that Choba makes as itself. */
  ownToken(): Promise<string>;
  /** Rejects on a time-out or a broken connection; any HTTP status resolves. */
  request(accessToken: string, path: string, init?: RequestInit): Promise<Response>;
};

/** Short enough that we can still answer before the app gives up at 20 seconds. */
const TIMEOUT_MS = 12_000;

export function outsideService(settings: OutsideSettings): OutsideService {
  const {url, timeoutMs = TIMEOUT_MS} = settings;
  const server = {
    issuer: url,
    token_endpoint: `${url}/oauth/token`,
    revocation_endpoint: `${url}/oauth/revoke`,
  };
  const client = {client_id: settings.clientId};
  const secret = oauth.ClientSecretPost(settings.clientSecret);
  const signal = () => AbortSignal.timeout(timeoutMs);
  // The settings admit plain HTTP for a loopback address only.
  const options = {signal, [oauth.allowInsecureRequests]: url.startsWith('http:')};

  async function grantFrom(reply: Promise<oauth.TokenEndpointResponse>): Promise<Grant> {
    const tokens = await reply.catch(error => {
      throw error instanceof oauth.ResponseBodyError && error.error === 'invalid_grant'
        ? new ConsentEnded()
        : new Error('The token request failed', {cause: error});
    });
    return {accessToken: tokens.access_token, refreshToken: tokens.refresh_token ?? null};
  }

  return {
    consentUrl: query =>
      `${url}/oauth/authorize?${new URLSearchParams({...client, response_type: 'code', ...query})}`,
    async redeem(result, redirectUri, verifier) {
      const answer = oauth.validateAuthResponse(
        server,
        client,
        new URLSearchParams(result),
        result.state,
      );
      const reply = await oauth.authorizationCodeGrantRequest(
        server,
        client,
        secret,
        answer,
        redirectUri,
        verifier,
        options,
      );
      return grantFrom(oauth.processAuthorizationCodeResponse(server, client, reply));
    },
    async refresh(refreshToken) {
      const reply = await oauth.refreshTokenGrantRequest(
        server,
        client,
        secret,
        refreshToken,
        options,
      );
      const grant = await grantFrom(oauth.processRefreshTokenResponse(server, client, reply));
      return {...grant, refreshToken: grant.refreshToken ?? refreshToken};
    },
    async revoke(token) {
      await oauth.processRevocationResponse(
        await oauth.revocationRequest(server, client, secret, token, options),
      );
    },
    async ownToken() {
      const reply = await oauth.clientCredentialsGrantRequest(server, client, secret, {}, options);
      return (await grantFrom(oauth.processClientCredentialsResponse(server, client, reply)))
        .accessToken;
    },
    request(accessToken, path, init) {
      const headers = new Headers(init?.headers);
      headers.set('Authorization', `Bearer ${accessToken}`);
      return fetch(url + path, {signal: signal(), redirect: 'error', ...init, headers});
    },
  };
}

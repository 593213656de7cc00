import {jwtVerify, SignJWT} from 'jose';
import {signedOut} from '../http/errors';
import type {Services} from '../services';

export const TOKEN_SECONDS = {access: 15 * 60, refresh: 90 * 24 * 60 * 60};
type TokenKind = keyof typeof TOKEN_SECONDS;

export type Claims = {sessionId: string; generation: number};

export async function signToken(
  {now, secrets}: Services,
  kind: TokenKind,
  claims: Claims,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({alg: 'HS256'})
    .setAudience(kind)
    .setExpirationTime(new Date(now().getTime() + TOKEN_SECONDS[kind] * 1000))
    .sign(await secrets.tokenKey);
}

export async function readToken(
  {now, secrets}: Services,
  kind: TokenKind,
  token: string,
): Promise<Claims> {
  const options = {algorithms: ['HS256'], audience: kind, currentDate: now()};
  const {payload} = await jwtVerify<Claims>(token, await secrets.tokenKey, options).catch(() => {
    throw signedOut();
  });
  return payload;
}

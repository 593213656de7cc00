import {type Session, sessionSchema} from '@choba/core/api/auth';
import type {Language} from '@choba/core/text';
import {z} from 'zod';
import type {Keychain} from './device';
import {send} from './http';

/** Tokens are kept with their server's address, so that they can never be sent to another. */
const credentialsSchema = sessionSchema.extend({serverUrl: z.string()});
export type Credentials = z.infer<typeof credentialsSchema>;

export async function readCredentials(keychain: Keychain): Promise<Credentials | null> {
  const held = await keychain.read();
  return held === null ? null : credentialsSchema.parse(JSON.parse(held));
}

export function keepCredentials(keychain: Keychain, credentials: Credentials): Promise<void> {
  return keychain.write(JSON.stringify(credentials));
}

export function requestCode(serverUrl: string, email: string, language: Language): Promise<void> {
  return send(serverUrl, {method: 'post', url: '/auth/code', data: {email, language}});
}

async function obtain(serverUrl: string, url: string, data: object): Promise<Credentials> {
  return {...(await send<Session>(serverUrl, {method: 'post', url, data})), serverUrl};
}

export function redeemCode(serverUrl: string, email: string, code: string): Promise<Credentials> {
  return obtain(serverUrl, '/auth/signin', {email, code});
}

export function renewCredentials({serverUrl, refreshToken}: Credentials): Promise<Credentials> {
  return obtain(serverUrl, '/auth/refresh', {refreshToken});
}

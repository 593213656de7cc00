import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {mayBrowse} from './consentUrls';
import {send} from './http';

const NOT_HTTPS = text(
  'https:// で始まるアドレスを入力してください',
  'Enter an address that starts with https://',
);
const NO_ANSWER = text(
  'このアドレスから帳場サーバーの応答がありません',
  'No Choba server answered at this address',
);

/** The typed address in its standard form, once a server has answered there. */
export async function provenServerUrl(typed: string, allowsPlainHttp: boolean): Promise<string> {
  const plain = typed.normalize('NFKC').trim().replace(/\/+$/, '');
  const url = plain.includes('://') ? plain : `https://${plain}`;
  if (!mayBrowse(url, allowsPlainHttp) || !/:\/\/[^\s@?#]+$/.test(url)) {
    throw refuseField('url', NOT_HTTPS);
  }
  await send(url, {url: '/health'}).catch(() => Promise.reject(refuseField('url', NO_ANSWER)));
  return url;
}

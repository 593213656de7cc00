import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  webcrypto,
} from 'node:crypto';

export type Secrets = {
  /** Imported once. Given bytes, jose would import them again for every request. */
  tokenKey: Promise<webcrypto.CryptoKey>;
  /** A keyed hash, for matching a value without storing it. */
  digest(...parts: string[]): string;
  /** Encrypts for storage. The result opens only for the same `userId`. */
  seal(userId: string, plain: Uint8Array | string): Buffer;
  open(userId: string, sealed: Buffer): Buffer;
};

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(secret: string, use: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, 'choba', use, 32));
}

function openWith(key: Uint8Array, userId: string, sealed: Buffer): Buffer {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(userId))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  const body = sealed.subarray(NONCE_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(body), decipher.final()]);
}

/** Changing `tokenSecret` signs everyone out. `spareDataSecret` opens data, and never seals it. */
export function createSecrets(
  tokenSecret: string,
  dataSecret: string,
  spareDataSecret = dataSecret,
): Secrets {
  const digestKey = deriveKey(tokenSecret, 'digest');
  const sealKey = deriveKey(dataSecret, 'seal');
  const spareKey = deriveKey(spareDataSecret, 'seal');
  return {
    tokenKey: webcrypto.subtle.importKey(
      'raw',
      deriveKey(tokenSecret, 'token'),
      {name: 'HMAC', hash: 'SHA-256'},
      false,
      ['sign', 'verify'],
    ),
    digest: (...parts) =>
      createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest('base64url'),
    seal(userId, plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce).setAAD(Buffer.from(userId));
      return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    open(userId, sealed) {
      try {
        return openWith(sealKey, userId, sealed);
      } catch {
        return openWith(spareKey, userId, sealed);
      }
    },
  };
}

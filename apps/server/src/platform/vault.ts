import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const FORMAT = Buffer.of(1);
const NONCE_END = 13;
const TAG_END = 29;

export const newToken = (): string => randomBytes(32).toString('base64url');

export type Vault = ReturnType<typeof createVault>;

/** Encrypts with the owner's key, as: format byte, 12-byte nonce, 16-byte tag, AES-256-GCM data. */
export function createVault(secret: string) {
  const derive = (use: string) => Buffer.from(hkdfSync('sha256', secret, '', use, 32));
  const sealKey = derive('seal');
  const digestKey = derive('digest');

  function seal(data: Buffer): Buffer {
    const nonce = randomBytes(NONCE_END - FORMAT.length);
    const cipher = createCipheriv('aes-256-gcm', sealKey, nonce);
    const encrypted = Buffer.concat([cipher.update(data), cipher.final()]);
    return Buffer.concat([FORMAT, nonce, cipher.getAuthTag(), encrypted]);
  }

  function open(sealed: Buffer): Buffer {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      sealKey,
      sealed.subarray(FORMAT.length, NONCE_END),
    );
    decipher.setAuthTag(sealed.subarray(NONCE_END, TAG_END));
    return Buffer.concat([decipher.update(sealed.subarray(TAG_END)), decipher.final()]);
  }

  return {
    seal,
    open,
    sealJson: <T>(value: T) =>
      seal(Buffer.from(JSON.stringify(value))).toString('base64') as Sealed<T>,
    openJson: <T>(sealed: Sealed<T>) =>
      JSON.parse(open(Buffer.from(sealed, 'base64')).toString()) as T,
    /** A keyed hash, for matching a value without storing it. */
    digest: (text: string) => createHmac('sha256', digestKey).update(text).digest('base64url'),
  };
}

/** The encrypted form of a `T`, for a text column. */
export type Sealed<T> = string & { readonly sealed?: T };

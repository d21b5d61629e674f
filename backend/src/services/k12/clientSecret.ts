import { hkdfSync } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Config } from '../../config.js';

const KEY_BYTES = 32;

function deriveKey({ encryptionSecret }: Config): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', encryptionSecret, '', 'k12ClientSecret', KEY_BYTES));
}

export function encryptClientSecret(config: Config, clientSecret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(clientSecret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(config));
}

/** @throws JWEDecryptionFailed if `config.encryptionSecret` has changed since encryption. */
export async function decryptClientSecret(
  config: Config,
  encryptedSecret: string,
): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedSecret, deriveKey(config));
  return Buffer.from(plaintext).toString();
}

import { hkdfSync } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

const KEY_BYTE_COUNT = 32;

function deriveKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'apple-credentials', KEY_BYTE_COUNT));
}

export function encryptCredential(secret: string, credential: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(credential))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

/** Rejects with jose's `JWEDecryptionFailed` when `secret` has changed. */
export async function decryptCredential(secret: string, encryptedCredential: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedCredential, deriveKey(secret));
  return Buffer.from(plaintext).toString();
}

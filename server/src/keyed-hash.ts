import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC of `parts`. Pass the purpose first, so that a hash is valid for that purpose only. */
export function computeKeyedHash(secret: string, ...parts: (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

/** Compares in constant time. */
export function areHashesEqual(firstHash: string, secondHash: string): boolean {
  const firstBytes = Buffer.from(firstHash);
  const secondBytes = Buffer.from(secondHash);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}

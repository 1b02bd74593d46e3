import { createHash } from 'node:crypto';

/** SHA-256, as 43 characters that are safe in a URL or a header. */
export function digest(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('base64url');
}

import { hash } from 'node:crypto';

/** SHA-256, as 43 characters that are safe in a URL or a header. */
export function digest(content: string | Uint8Array): string {
  return hash('sha256', content, 'base64url');
}

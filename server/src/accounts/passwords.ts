import { hash, verify } from '@node-rs/argon2';

// A Japanese keyboard types the same password full-width or half-width, by a mode that is easy to miss.
const FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(FORM));
}

/** Takes as long with no hash as with one, so that timing does not tell which accounts exist. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize(FORM));
  await hashPassword(password);
  return false;
}

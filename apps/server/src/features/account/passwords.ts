import { hash, verify } from '@node-rs/argon2';

/** The same letters, typed on another keyboard, may be other bytes. */
const canonical = (password: string) => password.normalize('NFKC');

/** Argon2id, at the library's default cost. */
export const hashPassword = (password: string) => hash(canonical(password));

/** With no account the same work is done, so that the time taken does not tell who has one. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, canonical(password));
  await hashPassword(password);
  return false;
}

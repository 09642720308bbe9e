import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';

// Argon2id with 19 MiB and 2 passes.
export const HASH_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

/** Keyboards differ in how they encode the same accented letter. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(normalizePassword(password), HASH_OPTIONS);
}

let dummyHash: Promise<string> | undefined;

/** Verifies against a dummy hash when `passwordHash` is absent, so timing does not reveal unknown accounts. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  dummyHash ??= hashPassword(randomUUID());
  return argon2.verify(passwordHash ?? (await dummyHash), normalizePassword(password));
}

import {createHash, randomUUID} from 'node:crypto';
import argon2 from 'argon2';

// OWASP's first recommended Argon2id configuration.
const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 47_104,
  timeCost: 1,
  parallelism: 1,
};

let decoyHash;

/** A slow hash, for passwords and reset codes. */
export function hashSecret(secret) {
  // Keyboards differ in how they compose accented letters.
  return argon2.hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without `hash` as with one, so timing does not reveal an account. */
export async function verifySecret(hash, secret) {
  decoyHash ??= hashSecret(randomUUID());
  const isMatch = await argon2.verify(
    hash ?? (await decoyHash),
    secret.normalize('NFKC'),
  );
  return isMatch && Boolean(hash);
}

/** A fast hash, for random tokens and lookup keys. */
export function hashKey(key) {
  return createHash('sha256').update(key).digest('base64url');
}

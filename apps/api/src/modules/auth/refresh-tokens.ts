import { createHash, randomBytes } from 'node:crypto';
import type { Work } from '../../common/database/database';

/** A token is 256 random bits, so a fast hash protects it as well as a slow one would. */
export function fingerprint(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

export async function issueRefreshToken(work: Work, signInId: string, generation = 0): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await work
    .insertInto('refresh_tokens')
    .values({ hash: fingerprint(token), sign_in_id: signInId, generation })
    .execute();
  return token;
}

/**
 * Gives a token a successor, or nothing if it is no longer valid. Its use proves that the phone received it,
 * so the tokens before and beside it are retired. It stays valid itself, since this answer may be lost.
 */
export async function rotateRefreshToken(work: Work, refreshToken: string): Promise<string | undefined> {
  const used = await work
    .selectFrom('refresh_tokens')
    .selectAll()
    .where('hash', '=', fingerprint(refreshToken))
    .executeTakeFirst();
  if (!used) return undefined;

  await work
    .deleteFrom('refresh_tokens')
    .where('sign_in_id', '=', used.sign_in_id)
    .where('generation', '<=', used.generation)
    .where('hash', '!=', used.hash)
    .execute();
  return issueRefreshToken(work, used.sign_in_id, used.generation + 1);
}

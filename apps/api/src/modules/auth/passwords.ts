import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';

// The library's algorithm is argon2id unless told otherwise.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether "é" is one character or two.
const canonical = (password: string): string => password.normalize('NFKC');

// Files and new database connections need Node's four worker threads too, so hashing gets only two of them.
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function inTurn<Result>(run: () => Promise<Result>): Promise<Result> {
  const result = Promise.resolve(lanes.shift()).then(run);
  lanes.push(result.catch(() => undefined));
  return result;
}

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(canonical(password), COST));
}

const decoyHash = hashPassword(randomUUID());

/** Without a hash it checks a decoy, so that an unknown email takes as long to refuse as a wrong password. */
export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  const stored = passwordHash ?? (await decoyHash);
  return inTurn(() => verify(stored, canonical(password)));
}

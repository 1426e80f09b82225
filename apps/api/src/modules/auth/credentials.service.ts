import type { Account, Credentials } from '@baker/domain';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Database } from '../../common/database/database';
import { Failure } from '../../common/http/failures';
import { hashPassword, passwordMatches } from './passwords';

/** An account, and the stored hash that its caller's password matched. */
export interface ProvenAccount {
  account: Account;
  passwordHash: string;
}

@Injectable()
export class CredentialsService {
  constructor(private readonly database: Database) {}

  async createAccount({ email, password }: Credentials): Promise<ProvenAccount> {
    const passwordHash = await hashPassword(password);
    const account = await this.database
      .insertInto('accounts')
      .values({
        id: randomUUID(),
        email,
        password_hash: passwordHash,
        created_at: new Date().toISOString(),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning(['id', 'email'])
      .executeTakeFirst();
    if (!account) throw new Failure('email_taken');
    return { account, passwordHash };
  }

  /** Undefined for a wrong password and an unknown email alike. */
  async identify({ email, password }: Credentials): Promise<ProvenAccount | undefined> {
    const row = await this.database
      .selectFrom('accounts')
      .select(['id', 'password_hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    const matches = await passwordMatches(password, row?.password_hash);
    return row && matches ? { account: { id: row.id, email }, passwordHash: row.password_hash } : undefined;
  }
}

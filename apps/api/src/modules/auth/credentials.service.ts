import type { Account, Credentials } from '@baker/domain';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Database } from '../../common/database/database';
import { Failure } from '../../common/http/failures';
import { hashPassword, passwordMatches } from './passwords';

@Injectable()
export class CredentialsService {
  /** Checked when the email is unknown, so that the refusal takes as long as for a wrong password. */
  private readonly decoyHash = hashPassword(randomUUID());

  constructor(private readonly database: Database) {}

  async createAccount({ email, password }: Credentials): Promise<Account> {
    const account = await this.database
      .insertInto('accounts')
      .values({
        id: randomUUID(),
        email,
        password_hash: await hashPassword(password),
        created_at: new Date().toISOString(),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning(['id', 'email'])
      .executeTakeFirst();
    if (!account) throw new Failure('email_taken');
    return account;
  }

  async identify({ email, password }: Credentials): Promise<Account> {
    const account = await this.database
      .selectFrom('accounts')
      .select(['id', 'password_hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    const matches = await passwordMatches(password, account?.password_hash ?? (await this.decoyHash));
    if (!account || !matches) throw new Failure('wrong_credentials');
    return { id: account.id, email };
  }
}

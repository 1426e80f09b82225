import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Database } from '../../common/database/database';
import { Failure } from '../../common/http/failures';
import { CredentialsService } from '../auth/credentials.service';
import { type Caller, SignInsService } from '../auth/sign-ins.service';
import { Mailer } from '../mail/mailer';
import { MediaFolder } from '../media/media-folder';

@Injectable()
export class DeletionService implements OnApplicationBootstrap {
  constructor(
    private readonly database: Database,
    private readonly credentials: CredentialsService,
    private readonly signIns: SignInsService,
    private readonly media: MediaFolder,
    private readonly mailer: Mailer,
  ) {}

  async deleteAccount(caller: Caller, password: string): Promise<void> {
    const { id, email } = caller.account;
    const proven = await this.credentials.identify({ email, password });
    await this.signIns.whileOpen(caller, async (work) => {
      if (!proven) throw new Failure('wrong_password');
      await work.deleteFrom('accounts').where('id', '=', id).execute();
      await work.insertInto('deleted_accounts').values({ id }).execute();
    });
    await this.removeFiles(id);
  }

  /** Finishes the deletions that a crash cut short. */
  async onApplicationBootstrap(): Promise<void> {
    for (const { id } of await this.database.selectFrom('deleted_accounts').select('id').execute()) {
      await this.removeFiles(id);
    }
  }

  private async removeFiles(accountId: string): Promise<void> {
    await this.media.removeAll(accountId);
    await this.mailer.removeAll(accountId);
    await this.database.deleteFrom('deleted_accounts').where('id', '=', accountId).execute();
  }
}

import { Inject, Injectable } from '@nestjs/common';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from '../../common/durable-file';
import { Failure } from '../../common/http/failures';
import { SETTINGS, type Settings } from '../../common/settings';

/** Photos on disk, in a folder for each account. A key must be a uuid. */
@Injectable()
export class MediaFolder {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  async read(accountId: string, key: string): Promise<Buffer | undefined> {
    try {
      return await readFile(this.pathOf(accountId, key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
      throw error;
    }
  }

  /** A key's photo never changes, since phones keep their copies. Needs the account's lock. */
  async keep(accountId: string, key: string, content: Buffer): Promise<void> {
    const stored = await this.read(accountId, key);
    if (stored && !stored.equals(content)) throw new Failure('key_taken');
    // Written even if it is there: the call that put it there may have died before it reached the disk.
    await writeDurably(this.pathOf(accountId, key), content);
  }

  removeAll(accountId: string): Promise<void> {
    return rm(this.pathOf(accountId), { recursive: true, force: true });
  }

  private pathOf(accountId: string, key = ''): string {
    return join(this.settings.dataDir, 'media', accountId, key.toLowerCase());
  }
}

import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { sql } from 'kysely';
import { Database } from '../../common/database/database';
import { MayFailWith } from '../../common/http/api-reference';
import { Failure } from '../../common/http/failures';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @ApiOperation({ summary: 'Check that the API and its database answer' })
  @ApiOkResponse({ example: { status: 'ok' } })
  @MayFailWith('unavailable')
  async probe(): Promise<{ status: 'ok' }> {
    try {
      await sql`select 1`.execute(this.database);
    } catch {
      throw new Failure('unavailable');
    }
    return { status: 'ok' };
  }
}

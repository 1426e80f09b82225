import { type Account, accountSchema, deleteAccountSchema, seriesAnswerSchema } from '@baker/domain';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { z } from 'zod';
import { MayFailWith } from '../../common/http/api-reference';
import { Failure } from '../../common/http/failures';
import { Admitted, BearerGuard } from '../auth/bearer.guard';
import { takePlainSeries } from '../auth/number-series';
import { type Caller, SignInsService } from '../auth/sign-ins.service';
import { DeletionService } from './deletion.service';

@Controller('account')
@UseGuards(BearerGuard)
@ApiBearerAuth()
export class AccountController {
  constructor(
    private readonly deletions: DeletionService,
    private readonly signIns: SignInsService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'Read the signed-in account' })
  @ApiOkResponse({ standardSchema: accountSchema })
  @MayFailWith('invalid_token')
  read(@Admitted() { account }: Caller): Account {
    return account;
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @UseGuards(ThrottlerGuard)
  @ApiOperation({ summary: 'Delete the account with its records, photos and sign-ins' })
  @ApiNoContentResponse()
  @MayFailWith('invalid_request', 'invalid_token', 'wrong_password', 'too_many_tries')
  delete(
    @Admitted() caller: Caller,
    @Body({ schema: deleteAccountSchema }) { password }: z.infer<typeof deleteAccountSchema>,
  ): Promise<void> {
    return this.deletions.deleteAccount(caller, password);
  }

  @Post('series')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Give this device the plain number series' })
  @ApiOkResponse({ standardSchema: seriesAnswerSchema })
  @MayFailWith('invalid_request', 'invalid_token')
  async takeOverSeries(@Admitted() caller: Caller): Promise<z.infer<typeof seriesAnswerSchema>> {
    const { account, deviceId } = caller;
    if (deviceId === null)
      throw new Failure('invalid_request', 'This sign-in names no device. Sign in again.');
    await this.signIns.whileOpen(caller, (work) => takePlainSeries(work, account.id, deviceId));
    return { series: '' };
  }
}

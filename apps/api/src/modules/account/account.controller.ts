import { type Account, accountSchema } from '@baker/domain';
import { Controller, Get, UseGuards } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { MayFailWith } from '../../common/http/api-reference';
import { BearerGuard, Owner } from '../auth/bearer.guard';

@Controller('account')
@UseGuards(BearerGuard)
@ApiBearerAuth()
export class AccountController {
  @Get()
  @ApiOperation({ summary: 'Read the signed-in account' })
  @ApiOkResponse({ standardSchema: accountSchema })
  @MayFailWith('invalid_token')
  read(@Owner() account: Account): Account {
    return account;
  }
}

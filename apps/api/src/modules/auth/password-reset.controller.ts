import { newPasswordSchema, resetRequestSchema } from '@baker/domain';
import { Body, Controller, HttpStatus, Post, Res, UseGuards } from '@nestjs/common';
import { ApiAcceptedResponse, ApiNoContentResponse, ApiOperation } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { Response } from 'express';
import { setTimeout as pause } from 'node:timers/promises';
import type { z } from 'zod';
import { MayFailWith } from '../../common/http/api-reference';
import { parseBody } from '../../common/http/body-validation';
import { PasswordResetService } from './password-reset.service';

// Long enough for most mail to have left, and the same whether or not there is any.
const ANSWER_AFTER_MS = 250;

const eitherStepSchema = resetRequestSchema.extend({
  code: newPasswordSchema.shape.code.optional(),
  password: newPasswordSchema.shape.password.optional(),
});

@Controller('auth/reset')
export class PasswordResetController {
  constructor(private readonly resets: PasswordResetService) {}

  @Post()
  @UseGuards(ThrottlerGuard)
  @ApiOperation({ summary: 'Mail a code, or set a new password with one' })
  @ApiAcceptedResponse({ description: 'For an email alone, whether or not it has an account.' })
  @ApiNoContentResponse({ description: 'The password has changed, and every sign-in has ended.' })
  @MayFailWith('invalid_request', 'wrong_code', 'too_many_tries')
  async reset(
    @Body({ schema: eitherStepSchema }) body: z.infer<typeof eitherStepSchema>,
    @Res() response: Response,
  ): Promise<void> {
    if (body.code === undefined && body.password === undefined) {
      this.resets.mailCodeLater(body.email, (err) => response.log.error({ err }, 'reset mail failed'));
      await pause(ANSWER_AFTER_MS);
      response.status(HttpStatus.ACCEPTED).json({});
    } else {
      await this.resets.redeem(parseBody(newPasswordSchema, body));
      response.status(HttpStatus.NO_CONTENT).end();
    }
  }
}

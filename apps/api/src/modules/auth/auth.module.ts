import { Module } from '@nestjs/common';
import { AccessTokens } from './access-tokens';
import { AuthController } from './auth.controller';
import { CredentialsService } from './credentials.service';
import { SignInsService } from './sign-ins.service';

@Module({
  controllers: [AuthController],
  providers: [AccessTokens, CredentialsService, SignInsService],
  exports: [SignInsService],
})
export class AuthModule {}

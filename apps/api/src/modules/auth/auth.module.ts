import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { AccessTokens } from './access-tokens';
import { AuthController } from './auth.controller';
import { CredentialsService } from './credentials.service';
import { PasswordResetController } from './password-reset.controller';
import { PasswordResetService } from './password-reset.service';
import { SignInsService } from './sign-ins.service';

@Module({
  imports: [MailModule],
  controllers: [AuthController, PasswordResetController],
  providers: [AccessTokens, CredentialsService, PasswordResetService, SignInsService],
  exports: [CredentialsService, SignInsService],
})
export class AuthModule {}

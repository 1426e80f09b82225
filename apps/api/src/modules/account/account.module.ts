import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { MailModule } from '../mail/mail.module';
import { MediaModule } from '../media/media.module';
import { AccountController } from './account.controller';
import { DeletionService } from './deletion.service';

@Module({
  imports: [AuthModule, MailModule, MediaModule],
  controllers: [AccountController],
  providers: [DeletionService],
})
export class AccountModule {}

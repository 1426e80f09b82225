import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { MediaController } from './media.controller';
import { MediaFolder } from './media-folder';

@Module({
  imports: [AuthModule],
  controllers: [MediaController],
  providers: [MediaFolder],
  exports: [MediaFolder],
})
export class MediaModule {}

import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { PullService } from './pull.service';
import { PushService } from './push.service';
import { SyncController } from './sync.controller';

@Module({ imports: [AuthModule], controllers: [SyncController], providers: [PullService, PushService] })
export class SyncModule {}

import { type DynamicModule, Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import type { Database } from './common/database/database';
import { DatabaseModule } from './common/database/database.module';
import { AccountModule } from './modules/account/account.module';
import { AuthModule } from './modules/auth/auth.module';
import { HealthModule } from './modules/health/health.module';

interface AppOptions {
  database: Database;
  signingSecret: string;
  triesPerMinute: number;
}

@Module({ imports: [AuthModule, AccountModule, HealthModule] })
export class AppModule {
  static register({ database, signingSecret, triesPerMinute }: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        DatabaseModule.register(database),
        JwtModule.register({ global: true, secret: signingSecret }),
        ThrottlerModule.forRoot([{ ttl: minutes(1), limit: triesPerMinute }]),
      ],
    };
  }
}

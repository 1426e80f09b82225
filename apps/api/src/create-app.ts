import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { openDatabase } from './common/database/open-database';
import { serveApiReference } from './common/http/api-reference';
import { bodyValidation } from './common/http/body-validation';
import { ErrorAnswerFilter } from './common/http/error-answer.filter';
import { noStore } from './common/http/no-store';
import { requestLog } from './common/http/request-log';
import type { Settings } from './common/settings';
import { loadSigningSecret } from './common/signing-secret';

const BODY_LIMIT = '16kb';
const PREFLIGHT_CACHE_SECONDS = 7200;

/** The whole API, ready to listen. Closing it closes its database. */
export async function createApp(settings: Settings): Promise<NestExpressApplication> {
  const signingSecret = settings.jwtSecret ?? loadSigningSecret(settings.dataDir);
  const database = await openDatabase(settings);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register({ database, signingSecret, triesPerMinute: settings.signInTriesPerMinute }),
    { logger: false, abortOnError: false, bodyParser: false },
  );

  app.set('trust proxy', settings.trustedProxies);
  app.use(requestLog(settings.logLevel));
  // On a home network the API is plain http, where upgraded requests would leave /docs blank.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(noStore);
  // Any origin may call: there are no cookies, so a page gets nothing without a token of its own.
  app.enableCors({ exposedHeaders: ['Retry-After'], maxAge: PREFLIGHT_CACHE_SECONDS });
  // After CORS, so that a browser may read the refusal of a bad body.
  app.useBodyParser('json', { limit: BODY_LIMIT });
  app.useGlobalPipes(bodyValidation());
  app.useGlobalFilters(new ErrorAnswerFilter());
  serveApiReference(app);

  return app.init();
}

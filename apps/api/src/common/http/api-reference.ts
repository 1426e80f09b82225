import { apiErrorSchema } from '@baker/domain';
import { applyDecorators, type INestApplication } from '@nestjs/common';
import { ApiResponse, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { type FailureCode, FAILURES } from './failures';

/** A bundle names the folder that holds its copy of the page's scripts. */
export function serveApiReference(app: INestApplication, scriptFolder?: string): void {
  const outline = new DocumentBuilder()
    .setTitle('Home baker API')
    .setDescription('Accounts, sync and photos for the phone app. Every error is `{ code, message }`.')
    .addBearerAuth()
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, outline), {
    customSiteTitle: outline.info.title,
    customSwaggerUiPath: scriptFolder,
  });
}

/** Lists a call's errors in the reference. */
export function MayFailWith(...codes: FailureCode[]): MethodDecorator {
  return applyDecorators(
    ...codes.map((code) =>
      ApiResponse(
        {
          status: FAILURES[code].status,
          description: `\`${code}\`: ${FAILURES[code].message}`,
          standardSchema: apiErrorSchema,
        },
        { overrideExisting: false },
      ),
    ),
  );
}

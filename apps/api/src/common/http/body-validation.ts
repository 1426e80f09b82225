import { type PipeTransform, StandardSchemaValidationPipe } from '@nestjs/common';
import type { z } from 'zod';
import { Failure } from './failures';

function failureFor(issues: readonly { path?: readonly unknown[]; message: string }[]): Failure {
  return new Failure('invalid_request', issues.find(({ path }) => path?.length)?.message);
}

/** Refuses a body with the message of its first bad field, the same that the app's form shows. */
export function bodyValidation(): PipeTransform {
  return new StandardSchemaValidationPipe({ exceptionFactory: failureFor });
}

/** The same check, for a call that has to choose its schema or keep its body as it was sent. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const { data, error } = schema.safeParse(body);
  if (error) throw failureFor(error.issues);
  return data;
}

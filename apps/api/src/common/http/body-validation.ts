import { type PipeTransform, StandardSchemaValidationPipe } from '@nestjs/common';
import { Failure } from './failures';

/** Refuses a body with the message of its first bad field, the same that the app's form shows. */
export function bodyValidation(): PipeTransform {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) =>
      new Failure('invalid_request', issues.find(({ path }) => path?.length)?.message),
  });
}

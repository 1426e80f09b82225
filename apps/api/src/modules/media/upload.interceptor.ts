import { SYNC_LIMITS } from '@baker/domain';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Observable } from 'rxjs';
import { Failure } from '../../common/http/failures';

export const NOT_AN_UPLOAD = 'Send one photo as the form field "file".';

const limits = { fileSize: SYNC_LIMITS.imageBytes, files: 1, fields: 4, fieldSize: 1024 };

/** Reads the form into memory, so whatever goes wrong is the form's fault. */
@Injectable()
export class UploadInterceptor extends FileInterceptor('file', { limits }) {
  override async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new Failure('too_large', 'A photo has at most 1 MB.')
        : new Failure('invalid_request', NOT_AN_UPLOAD);
    }
  }
}

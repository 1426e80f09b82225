import { type CanActivate, createParamDecorator, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { Failure } from '../../common/http/failures';
import { type Caller, SignInsService } from './sign-ins.service';

type AdmittedRequest = Request & { caller: Caller };

const requestOf = (context: ExecutionContext): AdmittedRequest => context.switchToHttp().getRequest();

/** Admits a call that carries the access token of an open sign-in. */
@Injectable()
export class BearerGuard implements CanActivate {
  constructor(private readonly signIns: SignInsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = requestOf(context);
    const accessToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (accessToken === undefined) throw new Failure('invalid_token');
    request.caller = await this.signIns.callerWith(accessToken);
    return true;
  }
}

/** The caller that `BearerGuard` admitted. */
export const Admitted = createParamDecorator((_: unknown, context) => requestOf(context).caller);

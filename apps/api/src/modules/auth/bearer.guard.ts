import type { Account } from '@baker/domain';
import { type CanActivate, createParamDecorator, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { Failure } from '../../common/http/failures';
import { SignInsService } from './sign-ins.service';

type OwnedRequest = Request & { owner: Account };

const requestOf = (context: ExecutionContext): OwnedRequest => context.switchToHttp().getRequest();

/** Admits a call that carries the access token of an open sign-in. */
@Injectable()
export class BearerGuard implements CanActivate {
  constructor(private readonly signIns: SignInsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = requestOf(context);
    const accessToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (accessToken === undefined) throw new Failure('invalid_token');
    request.owner = await this.signIns.ownerOf(accessToken);
    return true;
  }
}

/** The account that `BearerGuard` admitted. */
export const Owner = createParamDecorator((_: unknown, context) => requestOf(context).owner);

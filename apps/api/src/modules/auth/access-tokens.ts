import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { randomUUID } from 'node:crypto';
import { Failure } from '../../common/http/failures';

const LIFETIME = '15m';
const ALGORITHM = 'HS256';

@Injectable()
export class AccessTokens {
  constructor(private readonly jwt: JwtService) {}

  issue(accountId: string, signInId: string): string {
    return this.jwt.sign(
      { sid: signInId },
      { subject: accountId, jwtid: randomUUID(), algorithm: ALGORITHM, expiresIn: LIFETIME },
    );
  }

  signInIdOf(accessToken: string): string {
    try {
      return this.jwt.verify<{ sid: string }>(accessToken, { algorithms: [ALGORITHM] }).sid;
    } catch {
      throw new Failure('invalid_token');
    }
  }
}

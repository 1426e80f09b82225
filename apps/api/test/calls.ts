import { type SignIn, signInSchema } from '@baker/domain';
import { randomUUID } from 'node:crypto';
import request from 'supertest';

export const PASSWORD = 'lemon drizzle 12';

export const newEmail = () => `${randomUUID()}@example.com`;

export function callsTo(url: string) {
  const http = request(url);
  const signup = (body: object) => http.post('/auth/signup').send(body);
  const login = (body: object) => http.post('/auth/login').send(body);
  const refresh = ({ refreshToken }: { refreshToken: string }) =>
    http.post('/auth/refresh').send({ refreshToken });
  const accepted = async (call: request.Test, status: number) =>
    signInSchema.parse((await call.expect(status)).body);

  return {
    http,
    signup,
    login,
    refresh,
    logout: ({ refreshToken }: { refreshToken: string }) => http.post('/auth/logout').send({ refreshToken }),
    account: ({ accessToken }: { accessToken: string }) =>
      http.get('/account').auth(accessToken, { type: 'bearer' }),
    signedUp: (deviceId?: string) =>
      accepted(signup({ email: newEmail(), password: PASSWORD, deviceId }), 201),
    loggedIn: ({ account }: SignIn, deviceId?: string) =>
      accepted(login({ email: account.email, password: PASSWORD, deviceId }), 200),
    refreshed: (signIn: SignIn) => accepted(refresh(signIn), 200),
  };
}

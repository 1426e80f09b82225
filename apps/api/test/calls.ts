import { pullAnswerSchema, pushAnswerSchema, type SignIn, signInSchema } from '@baker/domain';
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
  const as = ({ accessToken }: { accessToken: string }, call: request.Test) =>
    call.auth(accessToken, { type: 'bearer' });
  const push = (signIn: SignIn, records: object) => as(signIn, http.post('/sync')).send({ records });
  const pull = (signIn: SignIn, since: number | string = 0) => as(signIn, http.get('/sync')).query({ since });
  const pulled = async (signIn: SignIn, since = 0) =>
    pullAnswerSchema.parse((await pull(signIn, since).expect(200)).body);

  return {
    http,
    as,
    push,
    pull,
    pulled,
    pushed: async (signIn: SignIn, records: object) =>
      pushAnswerSchema.parse((await push(signIn, records).expect(200)).body),
    /** Every page after `since`, as one list. */
    async pulledAll(signIn: SignIn, since = 0) {
      const records = [];
      for (let hasMore = true; hasMore;) {
        const page = await pulled(signIn, since);
        records.push(...Object.values(page.records).flat());
        ({ until: since, hasMore } = page);
      }
      return { records, until: since };
    },
    upload(signIn: SignIn, content: Buffer, key?: string) {
      const call = as(signIn, http.post('/media')).attach('file', content, 'photo.jpg');
      return key === undefined ? call : call.field('key', key);
    },
    download: (signIn: SignIn, key: string) => as(signIn, http.get(`/media/${key}`)),
    reset: (body: object) => http.post('/auth/reset').send(body),
    deleteAccount: (signIn: SignIn, password = PASSWORD) =>
      as(signIn, http.delete('/account')).send({ password }),
    takeSeries: (signIn: SignIn) => as(signIn, http.post('/account/series')),
    signup,
    login,
    refresh,
    logout: ({ refreshToken }: { refreshToken: string }) => http.post('/auth/logout').send({ refreshToken }),
    account: (signIn: { accessToken: string }) => as(signIn, http.get('/account')),
    signedUp: (deviceId?: string) =>
      accepted(signup({ email: newEmail(), password: PASSWORD, deviceId }), 201),
    loggedIn: ({ account }: SignIn, deviceId?: string) =>
      accepted(login({ email: account.email, password: PASSWORD, deviceId }), 200),
    refreshed: (signIn: SignIn) => accepted(refresh(signIn), 200),
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { ApiError, createApiClient } from '../src';
import { ACCOUNT_ID } from './phone';

const account = { id: ACCOUNT_ID, email: 'ada@example.com' };
const SIGN_IN = { accessToken: 'access-1', refreshToken: 'refresh-1', account, series: '' };
const REFRESHED = { ...SIGN_IN, accessToken: 'access-2', refreshToken: 'refresh-2' };

const answer = (status: number, type: string, body: string) => (response) =>
  response.writeHead(status, { 'content-type': type }).end(body);
const json = (status: number, body: object) => answer(status, 'application/json', JSON.stringify(body));
const unauthorised = json(401, { code: 'unauthorised', message: 'Sign in again.' });

async function serve(routes, timeoutMs?: number) {
  const requests: string[] = [];
  const server = createServer(async (request, response) => {
    requests.push(`${request.url} ${request.headers.authorization ?? (await text(request))}`);
    routes[request.url](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { api: createApiClient(`http://127.0.0.1:${server.address().port}`, timeoutMs), requests };
}

test('a sign-in that the server knows is kept without a refresh', async () => {
  const { api, requests } = await serve({ '/account': json(200, account) });
  expect(await api.confirm(SIGN_IN)).toEqual(SIGN_IN);
  expect(requests).toEqual(['/account Bearer access-1']);
});

test('an expired token is refreshed once, however many ask at the same time', async () => {
  const { api, requests } = await serve({ '/account': unauthorised, '/auth/refresh': json(200, REFRESHED) });
  expect(await Promise.all([api.confirm(SIGN_IN), api.confirm(SIGN_IN)])).toEqual([REFRESHED, REFRESHED]);
  expect(requests).toEqual(['/account Bearer access-1', '/auth/refresh {"refreshToken":"refresh-1"}']);
});

test("the API's own 401 to a refresh ends the sign-in", async () => {
  const { api } = await serve({ '/account': unauthorised, '/auth/refresh': unauthorised });
  expect(await api.confirm(SIGN_IN)).toBeNull();
});

const stall = (response) => response.writeHead(401, { 'content-type': 'application/json' }).write('{');

test.each([
  ['a 500', json(500, { code: 'internal', message: 'Try later.' }), 'Try later.'],
  ['a 429', json(429, { code: 'too-many', message: 'Wait a minute.' }), 'Wait a minute.'],
  ["a gateway's 502", answer(502, 'text/html', '<h1>Bad gateway</h1>'), 'unexpected answer (502)'],
  ["a portal's 401", answer(401, 'text/html', '<h1>Hotel Wi-Fi</h1>'), 'unexpected answer (401)'],
  ["a proxy's 401", json(401, { error: 'Unauthorized' }), 'unexpected answer (401)'],
  ["a portal's 200", answer(200, 'text/html', '<h1>Hotel Wi-Fi</h1>'), 'unexpected answer (200)'],
  ['a dropped connection', (response) => response.destroy(), 'cannot be reached'],
  ['silence', () => undefined, 'took too long', 200],
  ['an answer that stalls', stall, 'took too long', 200],
])('%s never ends a sign-in', async (_, trouble, message, timeoutMs = 5000) => {
  for (const routes of [{ '/account': trouble }, { '/account': unauthorised, '/auth/refresh': trouble }]) {
    const { api } = await serve(routes, timeoutMs);
    await expect(api.confirm(SIGN_IN)).rejects.toThrow(message);
  }
});

test('a refresh that failed can be tried again', async () => {
  const routes = { '/account': unauthorised, '/auth/refresh': answer(503, 'text/plain', 'Restarting') };
  const { api } = await serve(routes);
  await expect(api.confirm(SIGN_IN)).rejects.toThrow(ApiError);
  routes['/auth/refresh'] = json(200, REFRESHED);
  expect(await api.confirm(SIGN_IN)).toEqual(REFRESHED);
});

test("a wrong password gives the API's message and status", async () => {
  const { api } = await serve({ '/auth/login': json(401, { code: 'wrong', message: 'Wrong password.' }) });
  const refusal = { message: 'Wrong password.', status: 401 };
  await expect(api.logIn({ email: account.email, password: 'not the one' })).rejects.toMatchObject(refusal);
});

test('signing out needs no body in its answer', async () => {
  const { api, requests } = await serve({ '/auth/logout': (response) => response.writeHead(204).end() });
  await api.logOut(SIGN_IN);
  expect(requests).toEqual(['/auth/logout {"refreshToken":"refresh-1"}']);
});

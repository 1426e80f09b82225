// The phone's own client against the real API, so that the two cannot drift apart.
import { createApiClient } from '@baker/store';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { FAILURES } from '../src/common/http/failures';
import { newEmail, PASSWORD } from './calls';
import { openApp } from './open-app';
import { startApi } from './start-api';
import { emptyStorage } from './storage';

async function signedUpPhone(url: string) {
  const client = createApiClient(url);
  const credentials = { email: newEmail(), password: PASSWORD, deviceId: 'phone' };
  return { client, credentials, signIn: await client.signUp(credentials) };
}

const expireAccessTokens = () => vi.setSystemTime(Date.now() + 16 * 60_000);
afterEach(() => vi.useRealTimers());

test('signs up, and logs in on a second device', async () => {
  const { client, credentials, signIn } = await signedUpPhone((await openApp()).url);

  expect(signIn).toMatchObject({ account: { email: credentials.email }, series: '' });
  expect(await client.logIn({ ...credentials, deviceId: 'tablet' })).toMatchObject({
    account: signIn.account,
    series: 'B',
  });
});

test("rejects with the server's own words", async () => {
  const api = await openApp({ SIGN_IN_TRIES_PER_MINUTE: '2' });
  const { client, credentials } = await signedUpPhone(api.url);

  await expect(client.logIn({ ...credentials, password: 'wrong' })).rejects.toMatchObject(
    FAILURES.wrong_credentials,
  );
  await expect(client.signUp(credentials)).rejects.toMatchObject(FAILURES.email_taken);
  await expect(client.signUp(credentials)).rejects.toMatchObject(FAILURES.too_many_tries);
});

test('confirms a fresh sign-in as it is, and refreshes an expired one even if the first answer is lost', async () => {
  const { client, signIn } = await signedUpPhone((await openApp()).url);
  expect(await client.confirm(signIn)).toEqual(signIn);

  expireAccessTokens();
  await client.confirm(signIn);
  const refreshed = await client.confirm(signIn);

  expect(refreshed).toMatchObject({ account: signIn.account, series: '' });
  expect(refreshed.accessToken).not.toBe(signIn.accessToken);
  expect(await client.confirm(refreshed)).toEqual(refreshed);
});

test('learns that a sign-in has ended', async () => {
  const { client, signIn } = await signedUpPhone((await openApp()).url);
  await client.logOut(signIn);

  expect(await client.confirm(signIn)).toBeNull();
});

test('does not take a fault on the server for a sign-out', async () => {
  const api = await openApp();
  const { client, signIn } = await signedUpPhone(api.url);
  expireAccessTokens();
  await api.database.destroy();

  await expect(client.confirm(signIn)).rejects.toMatchObject(FAILURES.server_error);
});

test('stays signed in while the server is away', async () => {
  const server = await startApi({ env: await emptyStorage() });
  onTestFinished(async () => void (await server.stop()));
  const { client, signIn } = await signedUpPhone(server.url);

  await server.stop();
  await expect(client.confirm(signIn)).rejects.toMatchObject({ name: 'ApiError', status: undefined });
  await server.restart();
  expect(await client.confirm(signIn)).toEqual(signIn);
});

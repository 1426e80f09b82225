import { expect, test, vi } from 'vitest';
import { passwordMatches } from '../src/modules/auth/passwords';
import { newEmail } from './calls';
import { openApp } from './open-app';

vi.mock('../src/modules/auth/passwords', { spy: true });

// Compares the work done, since a stopwatch is unreliable on a busy machine.
test('an unknown email costs the same hashing as a wrong password', async () => {
  const api = await openApp();
  const { email } = (await api.signedUp()).account;

  await api.login({ email, password: 'not the password' });
  await api.login({ email: newEmail(), password: 'not the password' });

  const costs = vi.mocked(passwordMatches).mock.calls.map(([, hash]) => hash.split('$').slice(1, 4));
  expect(costs).toHaveLength(2);
  expect(costs[1]).toEqual(costs[0]);
});

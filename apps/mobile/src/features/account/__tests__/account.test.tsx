import { databaseFileName } from '@baker/store';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { readDeviceId } from '@/platform/device-id';
import {
  ACCOUNT,
  addInvoice,
  launch,
  openBooks,
  see,
  serve,
  SIGN_IN,
  tap,
  type,
} from '../../../../test/phone';
import { keychain } from '../../../../test/stand-ins/secure-store';
import { fileNamed } from '../../../../test/stand-ins/sqlite';

test('signing up keeps the tokens in the keychain, and setup guesses the currency', async () => {
  serve({ 'POST /auth/signup': () => [201, SIGN_IN] });
  await launch({ signedIn: false });
  await tap('I am new', 'radio');
  await type('Email', ' Rosa@Example.com ');
  await type('Password', 'short');
  await tap('Create account');
  await see('A password has at least 8 characters.');
  await type('Password', 'sourdough starter');
  await tap('Create account');

  await see('GBP · Pound Sterling');
  expect(JSON.parse(fetch.mock.calls[0][1].body)).toEqual({
    email: 'rosa@example.com',
    password: 'sourdough starter',
    deviceId: readDeviceId(),
  });
  expect(JSON.parse(keychain.get('sign-in'))).toEqual(SIGN_IN);
  await type('Business name', 'Rosa’s Bakes');
  await tap('Start baking');
  await see('Start something');
});

test('offline, a remembered sign-in opens Home under the banner', async () => {
  await addInvoice(await openBooks(), '100.00');
  await launch();
  await see('1 open');
  expect(screen.getByText('Offline. Your work is saved on this phone.')).toBeOnTheScreen();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://127.0.0.1:4000/health' }),
  );
});

test('data from a newer version is refused with a message', async () => {
  const { sqlite } = fileNamed(databaseFileName(ACCOUNT.id));
  sqlite.pragma('user_version = 999');
  await launch();
  await see(/saved by a newer version of this app/);
  expect(sqlite.prepare('select name from sqlite_master').all()).toEqual([]);
});

test('a sign-in that outlived a reinstall in the keychain is dropped, so its numbers are not used again', async () => {
  keychain.set('sign-in', JSON.stringify(SIGN_IN));
  await launch({ signedIn: false });
  await see('I have an account');
  expect(keychain.has('sign-in')).toBe(false);
});

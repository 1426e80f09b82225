import { type Account, type Credentials, type SignIn, signInSchema } from '@baker/domain';
import { type ApiClient, createApiClient, databaseFileName, type SignedInApi } from '@baker/store';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { apiAddress } from '@/platform/api-address';
import { deleteDatabaseFile } from '@/platform/database';
import { keepDeviceId, readDeviceId } from '@/platform/device-id';
import { newId } from '@/platform/ids';
import { deleteLeftovers } from '@/platform/leftovers';
import { deletePhotoFolder } from '@/platform/photo-folder';
import { deleteSecret, readSecret, writeSecret } from '@/platform/secrets';

const SIGN_IN_KEY = 'sign-in';
/** Names an account while its data is being wiped, so that a wipe which was cut short is finished later. */
const WIPING_KEY = 'wiping';

/** One sign-in, from its start to its end. Its tokens and its series change on the way. */
export interface SignedIn {
  state: 'signedIn';
  by: 'launch' | 'logIn' | 'signUp';
  account: Account;
  api: SignedInApi;
  series: () => string;
  signOut: () => Promise<void>;
  /** For once the server has deleted the account. */
  wipe: () => Promise<void>;
}

export type Session = { state: 'restoring' } | { state: 'signedOut'; ended?: Account } | SignedIn;

export const useSession = create<Session>(() => ({ state: 'restoring' }));

export const SignedInContext = createContext<SignedIn | null>(null);

export function useSignedIn(): SignedIn {
  const session = use(SignedInContext);
  if (!session) throw new Error('This screen needs a signed-in account.');
  return session;
}

export function publicApi(): ApiClient {
  return createApiClient(apiAddress());
}

function keep(signIn: SignIn): Promise<void> {
  return writeSecret(SIGN_IN_KEY, JSON.stringify(signIn));
}

/** The account's database stays on the phone, for its next sign-in. */
async function forget(ended?: Account): Promise<void> {
  await deleteSecret(SIGN_IN_KEY);
  useSession.setState({ state: 'signedOut', ended }, true);
}

function begin(first: SignIn, by: SignedIn['by']): void {
  const { account } = first;
  let signIn = first;
  // Set before the tokens are deleted, so that a late answer can neither write them back nor end the next sign-in.
  let isOver = false;
  const api = publicApi().signedIn({
    current: () => (isOver ? undefined : signIn),
    replace: (next) => keep((signIn = next)),
    end: () => {
      isOver = true;
      return forget(account);
    },
  });
  const signOut = async (): Promise<void> => {
    isOver = true;
    await forget();
    // Signing out works offline too. The tokens are gone from the phone either way.
    publicApi()
      .logOut(signIn)
      .catch(() => undefined);
  };
  const wipe = (): Promise<void> => {
    isOver = true;
    return wipeAccount(account);
  };
  const series = (): string => signIn.series ?? '';
  useSession.setState({ state: 'signedIn', by, account, api, series, signOut, wipe }, true);
}

async function finishWiping(): Promise<void> {
  const accountId = await readSecret(WIPING_KEY);
  if (accountId === null) return;
  await forget();
  await deleteDatabaseFile(databaseFileName(accountId));
  await deletePhotoFolder(accountId);
  deleteLeftovers();
  await deleteSecret(WIPING_KEY);
}

export async function resumeSignIn(): Promise<void> {
  try {
    await finishWiping();
    // After a reinstall the old sign-in would number an empty database from 1 again, in the old series.
    if (!readDeviceId()) return await forget();
    begin(signInSchema.parse(JSON.parse((await readSecret(SIGN_IN_KEY)) ?? 'null')), 'launch');
  } catch {
    useSession.setState({ state: 'signedOut' }, true);
  }
}

export async function enter(how: 'signUp' | 'logIn', credentials: Credentials): Promise<void> {
  await finishWiping();
  const deviceId = readDeviceId() || newId();
  keepDeviceId(deviceId);
  const signIn = await publicApi()[how]({ ...credentials, deviceId });
  await keep(signIn);
  begin(signIn, how);
}

/** Deletes the account's database, its photos and the tokens from this phone. */
async function wipeAccount({ id }: Account): Promise<void> {
  await writeSecret(WIPING_KEY, id);
  await finishWiping();
}

/** For an account that may still exist. Its numbers go with its data, so the phone signs in next as a new one. */
export function removeAccountData(account: Account): Promise<void> {
  keepDeviceId(newId());
  return wipeAccount(account);
}

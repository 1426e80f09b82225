import { type Credentials, type SignIn, signInSchema } from '@baker/domain';
import { type ApiClient, createApiClient } from '@baker/store';
import { create } from 'zustand';
import { apiAddress } from '@/platform/api-address';
import { keepDeviceId, readDeviceId } from '@/platform/device-id';
import { newId } from '@/platform/ids';
import { deleteSecret, readSecret, writeSecret } from '@/platform/secrets';

const SIGN_IN_KEY = 'sign-in';

export type Session =
  | { state: 'restoring' }
  | { state: 'signedOut'; endedFor?: string }
  /** `restored` tells a launch from a sign-in that has just been typed. */
  | { state: 'signedIn'; signIn: SignIn; restored: boolean };

export const useSession = create<Session>(() => ({ state: 'restoring' }));

let client: ApiClient | undefined;

/** One for the whole app, since it is the client that keeps to one refresh at a time. */
function api(): ApiClient {
  return (client ??= createApiClient(apiAddress()));
}

function currentSignIn(): SignIn | undefined {
  const session = useSession.getState();
  return session.state === 'signedIn' ? session.signIn : undefined;
}

async function keep(signIn: SignIn): Promise<void> {
  await writeSecret(SIGN_IN_KEY, JSON.stringify(signIn));
}

/** The account's database stays on the phone, for its next sign-in. */
async function forget(endedFor?: string): Promise<void> {
  await deleteSecret(SIGN_IN_KEY);
  useSession.setState({ state: 'signedOut', endedFor }, true);
}

export async function restoreSession(): Promise<void> {
  try {
    // After a reinstall the old sign-in would number an empty database from 1 again, in the old series.
    if (!readDeviceId()) return await forget();
    const signIn = signInSchema.parse(JSON.parse((await readSecret(SIGN_IN_KEY)) ?? 'null'));
    useSession.setState({ state: 'signedIn', signIn, restored: true }, true);
  } catch {
    useSession.setState({ state: 'signedOut' }, true);
  }
}

export async function enter(how: 'signUp' | 'logIn', credentials: Credentials): Promise<void> {
  const deviceId = readDeviceId() || newId();
  keepDeviceId(deviceId);
  const signIn = await api()[how]({ ...credentials, deviceId });
  await keep(signIn);
  useSession.setState({ state: 'signedIn', signIn, restored: false }, true);
}

export async function signOut(): Promise<void> {
  const signIn = currentSignIn();
  await forget();
  // Signing out works offline too. The tokens are gone from the phone either way.
  if (signIn)
    api()
      .logOut(signIn)
      .catch(() => undefined);
}

/** Asks the server whether this sign-in still stands. Only its definite no signs the baker out. */
export async function confirmSession(): Promise<void> {
  const asked = currentSignIn();
  if (!asked) return;
  try {
    const answer = await api().confirm(asked);
    if (currentSignIn() !== asked || answer === asked) return;
    if (!answer) return await forget(asked.account.email);
    useSession.setState({ signIn: answer });
    await keep(answer);
  } catch {
    // No answer. The next reconnection asks again.
  }
}

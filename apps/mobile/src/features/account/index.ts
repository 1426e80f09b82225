export { confirmSession, restoreSession, signOut, useSession } from './session';
export { SignInScreen } from './SignInScreen';

export { ACCOUNT_SCREENS } from './screens';
export { resumeSignIn, type SignedIn, SignedInContext, useSession, useSignedIn } from './session';
export { SignInScreen } from './SignInScreen';
export { SignOutButton, useSignOut } from './sign-out';

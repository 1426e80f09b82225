import Constants from 'expo-constants';

/** The computer that serves the app during development. A store build has none. */
export function appHost(): string | undefined {
  const { hostUri } = Constants.expoConfig ?? {};
  return hostUri ? new URL(`http://${hostUri}`).hostname : undefined;
}

/** An API serves only the web app. */
export function servingApi(): string | undefined {
  return undefined;
}

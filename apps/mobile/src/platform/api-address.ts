import { appHost, servingApi } from './app-host';

export function apiAddress(): string {
  const configured = servingApi() ?? process.env.EXPO_PUBLIC_API_URL?.trim();
  if (configured) return configured.replace(/\/+$/, '');
  const host = appHost();
  if (!host) throw new Error('This build has no server address. Build it with EXPO_PUBLIC_API_URL set.');
  return `http://${host}:4000`;
}

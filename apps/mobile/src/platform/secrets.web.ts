// A browser has no keychain.

export function readSecret(key: string): Promise<string | null> {
  return Promise.resolve(localStorage.getItem(key));
}

export function writeSecret(key: string, value: string): Promise<void> {
  return Promise.resolve(localStorage.setItem(key, value));
}

export function deleteSecret(key: string): Promise<void> {
  return Promise.resolve(localStorage.removeItem(key));
}

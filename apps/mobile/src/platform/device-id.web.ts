const KEY = 'device-id';

export function readDeviceId(): string | null {
  return localStorage.getItem(KEY);
}

export function keepDeviceId(id: string): void {
  localStorage.setItem(KEY, id);
}

import { expect, onTestFinished, vi } from 'vitest';

/** Moves this process to a time zone until the test ends. */
export function moveTo(timeZone: string) {
  vi.stubEnv('TZ', timeZone);
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}

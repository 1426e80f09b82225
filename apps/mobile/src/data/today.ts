import { type Day, dayOf } from '@baker/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;
const listeners = new Set<() => void>();

function announce(): void {
  listeners.forEach((listener) => listener());
}

/** Looks at the clock on each minute and on waking, which covers midnight and a change of time zone. */
export function watchClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    announce();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const waking = AppState.addEventListener('change', announce);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useToday(): Day {
  return useSyncExternalStore(subscribe, () => dayOf(new Date()));
}

export function useHour(): number {
  return useSyncExternalStore(subscribe, () => new Date().getHours());
}

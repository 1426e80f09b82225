import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { ARRIVE, LEAVE } from './timing';

/** Rises from 0 to 1 on mounting, and falls back while leaving. */
export function useShown(leaving: boolean): SharedValue<number> {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(leaving ? 0 : 1, leaving ? LEAVE : ARRIVE)), [leaving, shown]);
  return shown;
}

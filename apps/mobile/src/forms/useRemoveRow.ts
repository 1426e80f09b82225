import { useCallback, useRef } from 'react';
import { DOUBLE_TAP_MS } from '@/components/TapShield';

/** The next row moves up under the thumb, so a double tap would remove that one too. */
export function useRemoveRow(remove: (position: number) => void): (position: number) => void {
  const lastRemoved = useRef(-Infinity);
  return useCallback(
    (position) => {
      if (performance.now() - lastRemoved.current < DOUBLE_TAP_MS) return;
      lastRemoved.current = performance.now();
      remove(position);
    },
    [remove],
  );
}

import { useEffect, useRef } from 'react';
import { newId } from '@/platform/ids';

/**
 * For "New client" and the like inside a form. The returned function gives the id to open the other form with,
 * and `onCreated` runs once that record shows up in `records`.
 */
export function useCreated<Item extends { id: string }>(
  records: readonly Item[],
  onCreated: (record: Item) => void,
): () => string {
  const awaited = useRef<string>(undefined);
  useEffect(() => {
    const created = records.find(({ id }) => id === awaited.current);
    if (!created) return;
    awaited.current = undefined;
    onCreated(created);
  }, [records, onCreated]);
  return () => (awaited.current = newId());
}

import { createContext, use, useEffect, useMemo, useState } from 'react';
import { photoFolder } from '@/platform/photo-folder';
import { type PhotoShelf, usePhotoArrivals } from '@/platform/photo-shelf';

/** The id of the account whose photos the screens show. */
export const PhotoOwnerContext = createContext<string | null>(null);

export function usePhotoShelf(): PhotoShelf {
  const accountId = use(PhotoOwnerContext);
  if (accountId === null) throw new Error('Photos need a signed-in account.');
  return useMemo(() => photoFolder(accountId), [accountId]);
}

/** Undefined until the photo is on this phone. */
export function usePhotoUri(key: string): string | undefined {
  const shelf = usePhotoShelf();
  const hasArrived = usePhotoArrivals((arrivals) => arrivals[key]);
  const [found, setFound] = useState<{ key: string; uri?: string }>();
  useEffect(() => {
    let isWanted = true;
    void shelf.uriOf(key).then((uri) => isWanted && setFound({ key, uri }));
    return () => void (isWanted = false);
  }, [shelf, key, hasArrived]);
  return found?.key === key ? found.uri : undefined;
}

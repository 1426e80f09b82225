import type { PhotoFolder } from '@baker/store';
import { create } from 'zustand';

/** The folder that sync fills, as the screens use it too. */
export interface PhotoShelf extends PhotoFolder {
  /** An address for an image view. Undefined when the photo is not here. */
  uriOf: (key: string) => Promise<string | undefined>;
}

/** The keys written since the app started, so that a screen waiting for one looks again. */
export const usePhotoArrivals = create<Partial<Record<string, true>>>(() => ({}));

export function announcePhoto(key: string): void {
  usePhotoArrivals.setState({ [key]: true });
}

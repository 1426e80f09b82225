import type { Business } from './records/business';

export const PHOTO_LIMITS = { pixels: 1600, bytes: 500_000 } as const;

/** A logo is a photo like any other, so its address is its path on our API. */
export function logoUrlFor(photoKey: string): string {
  return `/media/${photoKey}`;
}

export function logoKeyOf({ logoUrl }: Pick<Business, 'logoUrl'>): string | undefined {
  return logoUrl?.match(/^\/media\/([\da-f-]{36})$/i)?.[1];
}

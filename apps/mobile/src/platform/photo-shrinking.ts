import { type PhotoAttempt, photoAttempts, type PhotoLimits } from '@baker/domain';
import { ImageManipulator, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import { drawAt, PHOTO_FORMAT } from './photo-format';

export interface ShrunkPhoto {
  mediaType: string;
  base64: string;
}

/** Releases the pixels at once: the garbage collector does not see how large they are. */
async function rendered<Result>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  return work(image).finally(() => image.release());
}

function encode(original: ImageRef, { size, quality }: PhotoAttempt): Promise<string | undefined> {
  return rendered(drawAt(ImageManipulator.manipulate(original), size), async (image) => {
    const saved = await image.saveAsync({ format: PHOTO_FORMAT, compress: quality, base64: true });
    return saved.base64;
  });
}

/** Only the upright pixels are written anew, so no place, date or camera comes along. */
export function shrinkPhoto(uri: string, limits: PhotoLimits): Promise<ShrunkPhoto> {
  return rendered(ImageManipulator.manipulate(uri), async (original) => {
    for (const attempt of photoAttempts(original, limits.pixels)) {
      const base64 = await encode(original, attempt);
      // Four letters of base64 hold three bytes.
      if (base64 && base64.length * 3 <= limits.bytes * 4)
        return { mediaType: `image/${PHOTO_FORMAT}`, base64 };
    }
    throw new Error('The photo could not be made small enough.');
  });
}

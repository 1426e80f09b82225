import type { PixelSize } from '@baker/domain';
import { type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

/** Safari cannot write WebP. */
export const PHOTO_FORMAT: SaveFormat = SaveFormat.JPEG;

/** On white, like the paper, because JPEG turns transparency black. */
export function drawAt(context: ImageManipulatorContext, size: PixelSize): ImageManipulatorContext {
  return context.resize(size).extent({ ...size, backgroundColor: 'white' });
}

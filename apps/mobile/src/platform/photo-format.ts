import type { PixelSize } from '@baker/domain';
import { type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

/** It keeps a logo's transparency, which JPEG on Android turns black. */
export const PHOTO_FORMAT: SaveFormat = SaveFormat.WEBP;

export function drawAt(context: ImageManipulatorContext, size: PixelSize): ImageManipulatorContext {
  return context.resize(size);
}

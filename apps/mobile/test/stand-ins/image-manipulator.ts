import { Buffer } from 'node:buffer';
import { disk } from './file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** A picture here is a line of text, "webp 1600x1200", padded to the size that noise would have. */
export function pictureIn(content) {
  const [, format, width, height] = /^(\w+) (\d+)x(\d+)/.exec(Buffer.from(content).toString());
  return { format, width: Number(width), height: Number(height) };
}

function imageOf({ width, height }) {
  const image = {
    width,
    height,
    isReleased: false,
    release: () => (image.isReleased = true),
    saveAsync: async ({ format, compress }) => ({
      base64: Buffer.from(`${format} ${width}x${height}`.padEnd(width * height * compress)).toString(
        'base64',
      ),
    }),
  };
  return image;
}

export const ImageManipulator = {
  manipulate(source) {
    if (source.isReleased) throw new Error('The image has been released');
    let size;
    const context = {
      resize: (wanted) => ((size = wanted), context),
      renderAsync: async () => imageOf(size ?? pictureIn(disk.get(source))),
      release: () => undefined,
    };
    return context;
  },
};

import { extractImages, getResolvedPDFJS } from 'unpdf';
import type { Baker } from './baker';

// Node 20 lacks this, and PDF.js stops listing a page's images at the first font without it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

export const RED = [220, 20, 20];
export const BLUE = [20, 20, 220];
export const WHITE = [255, 255, 255];

/** The nearest of the three colours, or the colour itself when none is near. */
function named(colour: number[]) {
  return (
    [RED, BLUE, WHITE].find((known) => known.every((part, at) => Math.abs(part - colour[at]) < 30)) ?? colour
  );
}

/** A file drawn in the browser: one colour, noise, or with the right half left transparent. */
export async function picture(
  { page }: Baker,
  { width, height, colour = RED, noise = false, half = false, type = 'png' },
) {
  const base64 = await page.evaluate(
    (drawn) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: drawn.width,
        height: drawn.height,
      });
      const pen = canvas.getContext('2d');
      pen.fillStyle = `rgb(${drawn.colour})`;
      pen.fillRect(0, 0, drawn.half ? drawn.width / 2 : drawn.width, drawn.height);
      if (drawn.noise) {
        const pixels = pen.getImageData(0, 0, drawn.width, drawn.height);
        for (let at = 0; at < pixels.data.length; at++)
          if (at % 4 < 3) pixels.data[at] = Math.random() < 0.5 ? 0 : 255;
        pen.putImageData(pixels, 0, 0);
      }
      return canvas.toDataURL(`image/${drawn.type}`).split(',')[1];
    },
    { width, height, colour, noise, half, type },
  );
  return { name: `picture.${type}`, mimeType: `image/${type}`, buffer: Buffer.from(base64, 'base64') };
}

/** The JPEG as a phone held upright saves it: lying on its side, with Exif that says so and holds a GPS block. */
export function withExif(file: { buffer: Buffer }) {
  const tiff = [
    '4d4d002a00000008',
    '0002 0112000300000001 00060000 8825000400000001 00000026 00000000',
    '0001 0001000200000002 4e000000 00000000',
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
  ]);
  const segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0, exif.length + 2]), exif]);
  return { ...file, buffer: Buffer.concat([file.buffer.subarray(0, 2), segment, file.buffer.subarray(2)]) };
}

/** From a photo field's open sheet. */
export async function chooseFile(baker: Baker, file) {
  const chooser = baker.page.waitForEvent('filechooser');
  await baker.tap('Choose from library');
  await (await chooser).setFiles(file);
}

export async function addPhoto(baker: Baker, button: string, file) {
  await baker.tap(button);
  await chooseFile(baker, file);
  await baker.page.getByRole('dialog').waitFor({ state: 'detached', timeout: 60_000 });
}

/** The file behind a thumbnail. */
export async function keptPhoto(baker: Baker, label: string) {
  const { bytes, ...size } = await baker
    .button(label)
    .locator('img')
    .last()
    .evaluate(async ({ src }: HTMLImageElement) => {
      const blob = await (await fetch(src)).blob();
      const { width, height } = await createImageBitmap(blob);
      const bytes = Array.from(new Uint8Array(await blob.arrayBuffer()), (byte) => String.fromCharCode(byte));
      return { width, height, bytes: bytes.join('') };
    });
  return { size, bytes };
}

/** The images on a page, in the order drawn: their box in points, and the colour of each half. */
export async function imagesOn(pdf, pageNumber: number) {
  const { OPS, Util } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await (await pdf.getPage(pageNumber)).getOperatorList();
  const matrices = [[1, 0, 0, 1, 0, 0]];
  const boxes = [];
  fnArray.forEach((operator, at) => {
    if (operator === OPS.save) matrices.push(matrices.at(-1));
    if (operator === OPS.restore) matrices.pop();
    if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), argsArray[at]));
    if (operator !== OPS.paintImageXObject) return;
    const [width, , , height, left, bottom] = matrices.at(-1);
    boxes.push({ right: left + width, bottom, top: bottom + height });
  });
  return (await extractImages(pdf, pageNumber)).map(({ data, width, height, channels }, at) => {
    const colourAt = (share) => {
      const start = (Math.floor(height / 2) * width + Math.floor(width * share)) * channels;
      return named([...data.subarray(start, start + 3)]);
    };
    return { ...boxes[at], colours: [colourAt(0.25), colourAt(0.75)] };
  });
}

/** Where some words start on the first page, in points. */
export async function placeOf(pdf, words: string) {
  const { items } = await (await pdf.getPage(1)).getTextContent();
  const [, , , , x, y] = items.find(({ str }) => str.startsWith(words)).transform;
  return { x, y };
}

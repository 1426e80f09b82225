import { tourOnEachPhone } from './support/look';
import { sharedPdf } from './support/paper';
import { join, test } from './support/phones';
import {
  addPhoto,
  BLUE,
  chooseFile,
  imagesOn,
  keptPhoto,
  picture,
  placeOf,
  RED,
  WHITE,
  withExif,
} from './support/photos';
import { expect } from './support/test';

test('acceptance check 11: the shared PDF shows a line’s photo beside it', async ({ baker, page }) => {
  await baker.signUp();
  await baker.fill({ 'Business name': 'Rosa’s Bakes' });
  await addPhoto(
    baker,
    'Add logo',
    await picture(baker, { width: 400, height: 200, colour: BLUE, half: true }),
  );
  await baker.tap('Start baking');
  await expect(baker.part('tile-owed')).toBeVisible();
  await baker.openEditor('invoice', 'Corner Café');
  await baker.tap('Add an item');
  await baker.fill({
    'Item 1': 'Scones',
    'Unit price of item 1': '12',
    'Item 2': 'Cherry cake',
    'Unit price of item 2': '40',
  });
  await addPhoto(baker, 'Add photo of item 2', await picture(baker, { width: 800, height: 600 }));
  await baker.tap('Save invoice');
  await expect(baker.button('Photo of Cherry cake')).toBeVisible();
  await page.reload();
  await expect(baker.button('Photo of Cherry cake')).toBeVisible();
  await page.context().setOffline(true);

  const { pdf } = await sharedPdf(baker);
  const [logo, photo, ...others] = await imagesOn(pdf, 1);
  expect([logo.colours, photo.colours, others]).toEqual([[BLUE, WHITE], [RED, RED], []]);
  const words = await placeOf(pdf, 'Cherry');
  expect(words.x - photo.right).toBeGreaterThan(0);
  expect(words.x - photo.right).toBeLessThan(20);
  expect(words.y).toBeGreaterThan(photo.bottom);
  expect(words.y).toBeLessThan(photo.top);
});

test('a photo is kept upright, within the limits, not enlarged and without its Exif', async ({ baker }) => {
  await baker.start();
  await baker.tap(/^Invoice a client/);
  await baker.tap('Add photo of item 1');
  for (const mimeType of ['image/jpeg', 'application/pdf']) {
    await chooseFile(baker, { name: 'cake.jpg', mimeType, buffer: Buffer.from('not a picture') });
    await expect(baker.text(/^That file could not be read as a picture/)).toBeVisible();
  }
  await chooseFile(baker, await picture(baker, { width: 120, height: 90 }));
  await baker.sheetGone();
  expect((await keptPhoto(baker, 'Photo of item 1')).size).toEqual({ width: 120, height: 90 });

  await baker.tap('Add an item');
  await addPhoto(
    baker,
    'Add photo of item 2',
    withExif(await picture(baker, { width: 2000, height: 1500, type: 'jpeg' })),
  );
  const turned = await keptPhoto(baker, 'Photo of item 2');
  expect(turned.size).toEqual({ width: 1200, height: 1600 });
  expect(turned.bytes).not.toContain('Exif');

  await baker.tap('Add an item');
  await addPhoto(
    baker,
    'Add photo of item 3',
    await picture(baker, { width: 1600, height: 1600, noise: true }),
  );
  expect((await keptPhoto(baker, 'Photo of item 3')).bytes.length).toBeLessThanOrEqual(500_000);
});

test('a photo reaches a second phone, and shows there by itself', async ({ baker, other }) => {
  await baker.start();
  await baker.openEditor('invoice', 'Corner Café');
  await baker.fill({ 'Item 1': 'Cherry cake', 'Unit price of item 1': '40' });
  await addPhoto(baker, 'Add photo of item 1', await picture(baker, { width: 800, height: 600 }));
  await baker.tap('Save invoice');
  const sent = await keptPhoto(baker, 'Photo of Cherry cake');

  await other.page.route('**/media/*', (route) => route.abort());
  await join(other, baker);
  await other.openDocument('INV-0001');
  await expect(other.button('Photo of Cherry cake, not here yet')).toBeVisible();
  await other.page.unroute('**/media/*');
  await expect(other.button('Photo of Cherry cake')).toBeVisible({ timeout: 70_000 });
  expect(await keptPhoto(other, 'Photo of Cherry cake')).toEqual(sent);
  expect(await imagesOn((await sharedPdf(other)).pdf, 1)).toMatchObject([{ colours: [RED, RED] }]);
});

tourOnEachPhone('a photo is added, viewed full size and previewed', async ({ baker, page, look }) => {
  await baker.start();
  await baker.openEditor('quote', 'Amelia');
  await baker.fill({ 'Item 1': 'Three-tier cherry cake with sugar flowers', 'Unit price of item 1': '240' });
  await baker.tap('Add photo of item 1');
  await look('photo-sheet');
  await chooseFile(baker, await picture(baker, { width: 600, height: 800 }));
  await baker.sheetGone();
  await look('photo-line');
  await baker.tap('Save quote');
  await baker.tap(/^Photo of Three-tier/);
  await expect(page.getByRole('dialog').getByRole('img')).toBeVisible();
  await look('photo-full');
  await baker.tap('Close photo');
  await look('photo-detail');
  await baker.tap('Preview PDF');
  await expect(page.frameLocator('iframe').locator('td img')).toHaveJSProperty('naturalHeight', 200);
  await look('photo-preview');
});

import { fillBrowser } from '../bench/browser-books';
import { expect, test } from './support/test';

test('a recipe in cups asks for the cup weight once, and its invoice line keeps its price', async ({
  baker,
}) => {
  await baker.start();
  await baker.tap(/^Price a recipe/);
  await baker.tap('New stock item');
  await baker.pick('Kept in', 'kg');
  await baker.fill({ Name: 'Flour', 'Pack size': '1', 'Pack price': '2,00' });
  await baker.tap('Save item');
  await baker.fill({ 'Recipe name': 'Scones', 'Quantity of Flour': '2 1/4' });
  await baker.pick('Unit of Flour', 'US cup');
  await expect(baker.part('price-card')).toContainText('Flour needs its grams per US cup.');
  await baker.tap('Edit Flour');
  await baker.fill({ 'Grams per US cup': '120' });
  await baker.tap('Save item');
  await expect(baker.figure('Sell price a batch')).toContainText('$0.81');
  await baker.tap('Save recipe');

  await baker.openEditor('invoice', 'Corner Café');
  await baker.pick('Recipe', 'Scones');
  await expect(baker.field('Unit price of item 1')).toHaveValue('0.81');
  await baker.tap('Save invoice');
  await expect(baker.part('balance-card')).toBeVisible();

  await baker.tab('Costing');
  await baker.choose('Stock');
  await baker.tap(/^Flour/);
  await baker.tap('Delete item');
  await baker.tap('Delete');
  await expect(baker.part('toast')).toContainText('Flour is used in Scones.');
  await baker.tap('Dismiss');
  await baker.fill({ 'Pack price': '4' });
  await baker.tap('Save item');
  await baker.choose('Recipes');
  await expect(baker.part('recipe-card')).toContainText('$1.62');
  await baker.part('recipe-card').click();
  await expect(baker.field('Quantity of Flour')).toHaveValue('2 1/4');
  await baker.openDocument('INV-0001');
  await expect(baker.figure('Balance', 'balance-card')).toContainText('$0.81');
});

test('changing an item’s unit converts what is on hand, or asks for it again', async ({ baker }) => {
  await baker.start();
  await baker.tab('Costing');
  await baker.choose('Stock');
  await baker.tap('New stock item');
  await baker.fill({
    Name: 'Flour',
    'Pack size': '1000',
    'Pack price': '2',
    'On hand': '5250',
    'Low at': '500',
  });
  await baker.tap('Save item');
  await baker.tap(/^Flour/);
  await baker.pick('Kept in', 'kg');
  await expect(baker.field('Low at')).toHaveValue('0.5');
  await baker.tap('Save item');
  await expect(baker.part('stock-card')).toHaveText('FlourPack of 1000 g$2.00On hand5.25 kg');

  await baker.tap(/^Flour/);
  await baker.pick('Kept in', 'ml');
  await baker.tap('Save item');
  await expect(baker.text('Enter a number.')).toHaveCount(2);
  await baker.tap('Back');
  await expect(baker.text('Discard your changes?')).toBeVisible();
});

test('a long list scrolls to its oldest invoice, and a long picker is searched', async ({ baker, page }) => {
  await baker.start();
  await fillBrowser(page, 100);
  await page.goto('/invoices');
  await baker.part('document-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(baker.text('INV-0001')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });

  await baker.tap('New invoice');
  await baker.tap(/^Client: /);
  await baker.fill({ Search: 'zoe m' });

  await page.locator('[aria-modal]').getByRole('button').click();
  await expect(baker.button('Client: Zoë Müller')).toBeVisible();
});

import { tourOnEachPhone } from './support/look';
import { sharedPdf } from './support/paper';
import { expect } from './support/test';

tourOnEachPhone('the editor shows the profit, and the client’s copy does not', async ({ baker, look }) => {
  await baker.start();
  await baker.tap(/^Price a recipe/);
  await baker.tap('New stock item');
  await baker.fill({ Name: 'Flour', 'Pack size': '1000', 'Pack price': '20' });
  await baker.tap('Save item');
  await baker.fill({ 'Recipe name': 'Scones', 'Quantity of Flour': '500', Servings: '30' });
  await baker.tap('Save recipe');

  await baker.openEditor('invoice', 'Corner Café');
  const card = baker.part('profit-card');
  await expect(card).toContainText('No item has a known cost.');
  const addServing = async () => {
    await baker.tap('Add from recipes and designs');
    await baker.tap(/^Add a serving of Scones/);
    await baker.sheetGone();
  };
  await addServing();
  await baker.tap('Remove item 1');
  await expect(card).toContainText('No item has a known cost.');
  await addServing();
  await expect(baker.field('Unit price of item 1')).toHaveValue('0.50');
  await baker.fill({ 'Quantity of item 1': '90', Discount: '10', Tax: '20', Shipping: '4' });
  await expect(card).toContainText('Price after discount$40.50Your cost$30.00Profit$10.5025.9% of the price');
  await baker.field('Item 1').scrollIntoViewIfNeeded();
  await look('profit-line');

  await baker.fill({ Discount: '40' });
  await expect(card).toContainText('This sells for $3.00 less than it costs you.');
  await baker.fill({ Discount: '4.0.' });
  await expect(card).not.toContainText('$');
  await baker.tap('Add an item');
  await baker.fill({ Discount: '40', 'Item 2': 'Topper', 'Unit price of item 2': '50' });
  await expect(card).toContainText('Item 1 sells below cost.');
  await expect(card).toContainText('Loss on items with a cost$3.00');
  await expect(card).toContainText('Item 2 has no known cost, so it is left out.');
  await card.scrollIntoViewIfNeeded();
  await look('profit-card');

  await baker.tap('Save invoice');
  const { text } = await sharedPdf(baker);
  expect(text).toContain('Scones, per serving 90 $0.50 $45.00');
  expect(text).not.toMatch(/cost|profit|loss|0\.33|\$30\.00|\$3\.00/i);
});

import { tourOnEachPhone } from './support/look';
import { expect, test } from './support/test';

tourOnEachPhone(
  'every screen passes an accessibility scan and fits the phone',
  async ({ baker, page, look }) => {
    const close = async () => {
      await baker.tap('Close');
      await baker.sheetGone();
    };
    await page.clock.setSystemTime('2027-03-10T10:00:00-05:00');

    await page.goto('/');
    await expect(baker.field('Email')).toBeVisible();
    await look('sign-in');
    await baker.signUp();
    await baker.fill({
      'Business name': 'Rosa’s Bakes',
      'Hourly rate': '18',
      'How to pay': 'Zelle to rosa@example.com',
    });
    await look('setup');
    await baker.tap('Start baking');
    await expect(baker.part('tile-owed')).toBeVisible();
    await look('home-empty');
    await baker.tab('Invoices');
    await look('invoices-empty');

    await baker.tab('Home');
    await baker.tap(/^Price a recipe/);
    await baker.fill({
      'Recipe name': 'Lemon drizzle',
      Servings: '12',
      Margin: '40',
      Labour: '50',
      Overhead: '2',
    });
    await baker.tap('New stock item');
    await baker.fill({
      Name: 'Plain flour',
      'Pack size': '1000',
      'Pack price': '2',
      'On hand': '200',
      'Low at': '250',
    });
    await look('stock-form');
    await baker.tap('Save item');
    await baker.fill({ 'Quantity of Plain flour': '500' });
    await look('recipe-ingredients');
    await baker.figure('Sell price a batch').scrollIntoViewIfNeeded();
    await look('recipe');
    await baker.tap('Save recipe');
    await baker.tab('Costing');
    await look('recipes');
    await baker.choose('Stock');
    await look('stock');

    await baker.write('invoice', 'Corner Café', '100', { 'Issue date': '2027-01-20' });
    await baker.pay('40', { Date: '2027-02-01' });
    await look('invoice-overdue');
    await baker.write('invoice', { known: 'Corner Café' }, '68.50');
    await baker.openEditor('quote', 'Amelia and Tom Featherstonehaugh');
    await look('editor');
    await baker.fill({
      'Item 1': 'Three-tier wedding cake',
      'Unit price of item 1': '549.89',
      Deposit: '50',
      Tax: '8',
    });
    await look('editor-total');
    await baker.tap('Save quote');
    await expect(baker.part('balance-card')).toBeVisible();
    await look('quote');
    await baker.tap('Take deposit');
    await look('deposit-sheet');
    await baker.tap('Record $296.94');
    await baker.tap('Convert to invoice');
    await expect(page.getByRole('heading', { name: 'INV-0003' })).toBeVisible();
    await baker.pay('100');
    await baker.tap('Dismiss');
    await look('invoice');

    await baker.tap('Record payment');
    await look('payment-sheet');
    await baker.fill({ Amount: '200' });
    await look('payment-above-balance');
    await baker.tap('Close');
    await look('discard-question');
    await baker.tap('Discard');
    await baker.sheetGone();
    await baker.part('entry').last().click();
    await look('entry-sheet');
    await baker.tap(/^Correct/);
    await baker.fill({ Amount: '90' });
    await look('correct-sheet');
    await baker.tap('Save correction');
    await baker.tap('Remind');
    await look('reminder');
    await close();
    await baker.tap('More actions');
    await look('menu');
    await baker.tap(/^Refund/);
    await look('refund-sheet');
    await close();
    await baker.menu('Void');
    await baker.choose('Refund it');
    await look('void-sheet');
    await close();
    await baker.tap('Preview PDF');
    await expect(page.frameLocator('iframe').getByRole('main')).toBeVisible();
    await look('preview');

    await baker.tab('Home');
    await look('home');
    await baker.part('tile-owed').click();
    await look('owed');
    await baker.tab('Invoices');
    await look('invoices');
    await baker.tab('More');
    await look('more');
    await baker.more('Payments');
    await look('payments');
    await baker.more('Business settings');
    await look('settings');
    await baker.more('Clients');
    await look('clients');
    await baker.tap(/^Corner Café/);
    await look('client');
    await baker.tap('Record payment');
    await baker.fill({ Amount: '75' });
    await look('spread-sheet');
    await baker.tap('Record $75.00');
    await baker.tap('Edit client');
    await look('client-form');
  },
);

test('fields follow a change to dark while the app is open', async ({ baker, page }) => {
  await baker.start();
  await baker.tap(/^Price a recipe/);
  await expect(baker.field('Margin')).toHaveCSS('color', 'rgb(30, 26, 27)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(baker.field('Margin')).toHaveCSS('color', 'rgb(225, 223, 211)');
});

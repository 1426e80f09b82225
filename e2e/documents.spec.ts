import { sharedPdf } from './support/paper';
import { join, setOffline, sync, test } from './support/phones';
import { expect } from './support/test';

async function typeQuote(baker, client) {
  await baker.openEditor('quote', client);
  await baker.tap('Add an item');
  await baker.fill({ 'Item 1': 'Lemon cake', 'Quantity of item 1': '2', 'Unit price of item 1': '30.00' });
  await baker.fill({
    'Item 2': 'Cupcakes',
    'Unit price of item 2': '15.00',
    Discount: '10',
    Tax: '8',
    Shipping: '5.00',
  });
}

test('acceptance check 4: 2 × 30.00 and 15.00, less 10%, with 8% tax and 5.00 shipping, total 77.90', async ({
  baker,
}) => {
  await baker.start();
  await typeQuote(baker, 'Corner Café');
  await expect(baker.part('pill-figure')).toHaveText('Total$77.90');
  await baker.tap('Save quote');
  await expect(baker.part('items-card')).toContainText(
    'Subtotal$75.00Discount-$7.50Tax 8%$5.40Shipping$5.00Total$77.90',
  );
});

test('acceptance check 5: an accepted quote converts to the next invoice, with the same lines', async ({
  baker,
}) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '10');
  await typeQuote(baker, { known: 'Corner Café' });
  await baker.tap('Save quote');
  // The second half of a double tap must not convert it.
  await baker.button('Mark accepted').dblclick({ delay: 80 });
  await expect(baker.part('balance-card')).toContainText('Accepted');
  await baker.tap('Convert to invoice');

  await expect(baker.page.getByRole('heading', { name: 'INV-0002' })).toBeVisible();
  await expect(baker.part('items-card')).toContainText('Lemon cake2 × $30.00$60.00Cupcakes1 × $15.00$15.00');
  await expect(baker.figure('Balance', 'balance-card')).toContainText('$77.90');
  await baker.tap(/^Q-0001/);
  await expect(baker.part('balance-card')).toContainText('Converted');
});

test('acceptance check 6: 40.00 on an invoice of 100.00 leaves 60.00, and 70.00 is refused', async ({
  baker,
  page,
}) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100.00');
  await baker.pay('40.00');
  await expect(baker.part('balance-card')).toContainText('Partial');
  await baker.tap('Record payment');
  await baker.fill({ Amount: '70.00' });
  await baker.tap('Record $70.00');
  await expect(baker.text(/more than the balance of \$60\.00/).first()).toBeVisible();
  await page.reload();
  await expect(baker.figure('Balance', 'balance-card')).toContainText('$60.00');
  await expect(baker.part('entry')).toHaveCount(1);
});

test('a draft is owed only once it is shared', async ({ baker }) => {
  await baker.start();
  await baker.openEditor('invoice', 'Corner Café');
  await baker.fill({ 'Item 1': 'Scones', 'Unit price of item 1': '24' });
  await baker.tap('Save as draft');
  await expect(baker.part('balance-card')).toContainText('Draft');
  await baker.tab('Home');
  await expect(baker.part('tile-owed')).toContainText('$0.00');
  await baker.openDocument('INV-0001');
  expect((await sharedPdf(baker)).text).not.toMatch(/draft/i);
  await baker.tab('Home');
  await expect(baker.part('tile-owed')).toContainText('$24.00');
});

test('a deleted invoice’s number does not come back', async ({ baker, page }) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '10');
  await baker.menu('Delete');
  await baker.tap('Delete');
  await expect(baker.part('tile-owed')).toContainText('$0.00');
  await page.reload();
  await baker.write('invoice', { known: 'Corner Café' }, '10');
  await expect(page.getByRole('heading', { name: 'INV-0002' })).toBeVisible();
});

test('the editor names what is wrong, keeps what was typed, and asks before it is left', async ({
  baker,
}) => {
  await baker.start();
  await baker.tap(/^Invoice a client/);
  await baker.fill({ 'Unit price of item 1': '12.5.0', Tax: '101' });
  await baker.tap('Save invoice');
  await expect(baker.page.getByRole('alert')).toHaveText([
    'Choose a client.',
    'Describe this item.',
    'That is not a clear number. Type it like 12.50.',
    'Use 0 to 100%.',
    'Check the marked fields.',
  ]);
  await baker.page.goBack();
  await baker.tap('Keep editing');
  await expect(baker.field('Unit price of item 1')).toHaveValue('12.5.0');
  await baker.tap('Back');
  await baker.tap('Discard');
  await expect(baker.part('tile-owed')).toBeVisible();
});

test('the editor rechecks a discount’s kind, says when it is capped, and removes one line for a double tap', async ({
  baker,
}) => {
  await baker.start();
  await baker.tap(/^Invoice a client/);
  await baker.tap('Add an item');
  await baker.tap('Add an item');
  await baker.fill({ 'Item 2': 'Second', 'Unit price of item 2': '100', Discount: '150', Tax: '0' });
  await expect(baker.text('Use 0 to 100%.')).toBeVisible();
  await baker.field('Discount as').getByRole('radio', { name: 'Amount' }).click();
  await expect(baker.text('Use 0 to 100%.')).toBeHidden();
  await expect(
    baker.text('The discount is more than the subtotal, so only $100.00 comes off.'),
  ).toBeVisible();
  await baker.button('Remove item 1').dblclick({ delay: 20 });
  await expect(baker.field('Item 1')).toHaveValue('Second');
});

test('what is typed stays when another phone’s edit arrives, and both versions are kept', async ({
  baker,
  other,
}) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100');
  await join(other, baker);
  await baker.openDocument('INV-0001');
  await baker.menu('Edit');
  await baker.fill({ 'Item 1': 'Typed here' });
  await setOffline(true, baker);
  await expect(baker.text(/^Offline/)).toBeVisible();

  await other.openDocument('INV-0001');
  await other.menu('Edit');
  await other.fill({ 'Item 1': 'Typed there', 'Unit price of item 1': '120' });
  await other.tap('Save invoice');
  await expect(other.figure('Balance', 'balance-card')).toContainText('$120.00');
  await sync(other);
  await setOffline(false, baker);
  // The document's own screen lies under the editor.
  await expect(baker.page.getByTestId('items-card')).toContainText('Typed there', { timeout: 40_000 });
  await expect(baker.field('Item 1')).toHaveValue('Typed here');
  await expect(baker.part('pill-figure')).toHaveText('Total$100.00');

  const pushed = baker.page.waitForResponse((response) => response.request().method() === 'POST');
  await baker.tap('Save invoice');
  await expect(baker.part('items-card')).toContainText('Typed here');
  expect((await (await pushed).json()).results).toMatchObject([{ outcome: 'conflict' }]);
});

test('the largest amount is stored and summed to the cent', async ({ baker }) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '999,999,999.99');
  await baker.pay('21,474,836.49');
  await baker.tab('Home');
  await expect(baker.part('tile-owed')).toContainText('$978,525,163.50');
  await expect(baker.part('tile-payments')).toContainText('$21,474,836.49');
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });

  test('a long invoice prints whole on A4, with the client’s name as typed', async ({ baker }) => {
    await baker.start();
    await baker.openEditor('invoice', '<b>Zoë & Co');
    for (let nth = 1; nth <= 30; nth++) {
      if (nth > 1) await baker.tap('Add an item');
      await baker.fill({ [`Item ${nth}`]: `Bake number ${nth}.`, [`Unit price of item ${nth}`]: '2' });
    }
    await baker.tap('Save invoice');
    for (const amount of ['11', '12', '13']) await baker.pay(amount);

    const { pages, text, size } = await sharedPdf(baker);
    expect(size).toEqual({ width: 595, height: 842 });
    expect(pages.length).toBeGreaterThan(1);
    expect(pages[0]).toContain('<b>Zoë & Co');
    expect(pages[1]).toMatch(/description/i);
    expect(text.match(/Bake number \d+\./g)).toHaveLength(30);
    for (const words of ['£11.00', '£12.00', '£13.00', 'Balance due £24.00']) expect(text).toContain(words);
  });
});

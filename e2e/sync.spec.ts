import { Baker } from './support/baker';
import { tourOnEachPhone } from './support/look';
import { addClient, answer, expectVersions, join, setOffline, signIn, sync, test } from './support/phones';
import { expect } from './support/test';

test('acceptance check 10: a client made in airplane mode shows at once, and reaches a second phone on reconnecting', async ({
  baker,
  other,
}) => {
  await baker.start();
  await join(other, baker);
  await other.more('Clients');
  await setOffline(true, baker, other);
  await addClient(baker, 'Corner Café');
  await expect(baker.text('Offline. Your work is saved on this phone.')).toBeVisible();
  await baker.more('Settings');
  await expect(baker.figure('Waiting to be sent')).toContainText('1 change');

  // Nobody taps anything from here on.
  await setOffline(false, baker);
  await expect(baker.figure('Waiting to be sent')).toContainText('Nothing');
  await expect(other.part('client-card')).toHaveCount(0);
  await setOffline(false, other);
  await expect(other.part('client-card')).toContainText('Corner Café');
});

test('two offline phones take 40.00 and 70.00 on 100.00, and both end with 10.00 to refund', async ({
  baker,
  other,
}) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100');
  await join(other, baker);
  await setOffline(true, baker, other);
  await baker.openDocument('INV-0001');
  await baker.pay('40');
  await other.openDocument('INV-0001');
  await other.pay('70');
  await sync(baker, other, baker);

  for (const phone of [baker, other]) {
    await expect(phone.part('problems-card')).toHaveCount(0);
    await phone.openDocument('INV-0001');
    await expect(phone.part('entry')).toHaveText([/\$40\.00/, /\$70\.00/]);
    await expect(phone.part('balance-card')).toContainText('$10.00 to refund');
  }
});

test('two offline phones each issue an invoice, with different numbers', async ({ baker, other }) => {
  await baker.start();
  await join(other, baker);
  await setOffline(true, baker, other);
  await baker.write('invoice', 'Corner Café', '100');
  await other.write('invoice', 'Bob', '10');
  await sync(baker, other, baker);

  for (const phone of [baker, other]) {
    await phone.tab('Invoices');
    await expect(phone.part('document-card')).toHaveText([/INV-B-0001/, /INV-0001/]);
  }
});

test('two offline phones convert one quote, and get one invoice', async ({ baker, other }) => {
  await baker.start();
  await baker.write('quote', 'Corner Café', '100');
  await baker.tap('Mark accepted');
  await expect(baker.button('Convert to invoice')).toBeVisible();
  await join(other, baker);
  await setOffline(true, baker, other);
  for (const phone of [baker, other]) {
    await phone.openDocument('Q-0001');
    await phone.tap('Convert to invoice');
    await expect(phone.button('Record payment')).toBeVisible();
  }
  await sync(baker, other, baker);

  for (const phone of [baker, other]) {
    await phone.tab('Home');
    await expect(phone.part('tile-owed')).toContainText('$100.00');
    await phone.openDocument('INV-B-0001');
    await phone.tap('Compare the versions');
    await expectVersions(phone, 'Number', 'INV-B-0001', 'INV-0001');
    await phone.tab('Invoices');
    await expect(phone.part('document-card')).toHaveCount(1);
  }
});

test('a new phone takes over the plain numbers, and a number that the old one repeats offline is flagged', async ({
  baker,
  other,
}) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100');
  await sync(baker);
  await setOffline(true, baker);
  await other.page.goto('/');
  await signIn(other, baker.email);
  await other.tap('This phone replaces my old one');
  await answer(other, 'Take over');
  await expect(other.text('This phone now has the plain numbers')).toBeVisible();
  await other.page.reload();
  await other.write('invoice', 'Bob', '10');
  await expect(other.page.getByRole('heading', { name: 'INV-0002' })).toBeVisible();

  await baker.write('invoice', 'Ann', '20');
  await sync(other, baker);
  await expect(baker.part('series-card')).toContainText(/INV-[A-Z]-0001/);
  await baker.tap(/^INV-0002 · Ann/);
  await expect(baker.text('Another invoice is also numbered INV-0002.')).toBeVisible();
  await baker.write('invoice', 'Cy', '30');
  await expect(baker.page.getByRole('heading', { name: /INV-[A-Z]-0001/ })).toBeVisible();
});

tourOnEachPhone('accounts and sync are accessible and fit', async ({ baker, page, look }) => {
  const other = new Baker(await page.context().browser().newPage());
  await other.start();
  await other.write('invoice', 'The Corner Café on Long Street', '100');
  await sync(other);
  await page.route('**/sync?*', (route) => route.abort());
  await page.goto('/');
  await signIn(baker, other.email);
  await expect(baker.text('Your work has not arrived yet')).toBeVisible();
  await look('first-sync-failed');
  await page.unrouteAll();
  await expect(baker.button('Keep the letter')).toBeVisible({ timeout: 30_000 });
  await look('takeover-offer');
  await sync(baker);
  await look('settings');
  await baker.tap(/^Delete account/);
  await look('delete-account');

  await other.openDocument('INV-0001');
  await setOffline(true, baker);
  await baker.openDocument('INV-0001');
  for (const [phone, values] of [
    [other, { 'Unit price of item 1': '1250', Notes: 'No nuts. Leave it with the neighbour at number 12.' }],
    [baker, { 'Item 1': 'Three-tier celebration cake' }],
  ] as const) {
    await phone.menu('Edit');
    await phone.fill(values);
    await phone.tap('Save invoice');
    await expect(phone.part('balance-card')).toBeVisible();
  }
  await sync(other);
  await other.page.close();
  await baker.more('Sign out');
  await look('sign-out-unsynced');
  await answer(baker, 'Cancel');
  await sync(baker);
  await look('settings-conflict');
  await baker.tab('More');
  await look('more-conflict');
  await baker.openDocument('INV-0001');
  await look('flagged-invoice');
  await baker.tap('Compare the versions');
  await look('conflict');
  await page.goto('/settings/conflicts');
  await expect(baker.button(/^Invoice INV-0001/)).toBeVisible();
  await look('to-check');

  await baker.more('Sign out');
  await answer(baker, 'Sign out');
  await baker.tap('Forgot your password?');
  await baker.fill({ Email: baker.email });
  await look('reset');
  await baker.tap('Email me a code');
  await expect(baker.field('Code')).toBeVisible();
  await look('reset-code');
});

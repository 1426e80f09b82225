import {
  addClient,
  answer,
  editClient,
  expectVersions,
  join,
  openClient,
  setOffline,
  sync,
  test,
} from './support/phones';
import { expect } from './support/test';

test('two phones edit one client, and both versions can be read and either kept', async ({
  baker,
  other,
}) => {
  await baker.start();
  await addClient(baker, 'Corner Café');
  await join(other, baker);
  await setOffline(true, baker, other);
  await editClient(baker, 'Corner Café', { Phone: '555 0100' });
  await editClient(other, 'Corner Café', { Notes: 'No nuts' });
  await sync(baker, other, baker);

  for (const phone of [baker, other]) {
    await openClient(phone, 'Corner Café');
    await expect(phone.text('Client Corner Café was changed on two phones.')).toBeVisible();
    await phone.tap('Compare the versions');
    await expectVersions(phone, 'Phone', 'None', '555 0100');
    await expectVersions(phone, 'Notes', 'No nuts', 'None');
  }
  await other.tap('Keep this version');
  await answer(other, 'Keep it');
  await expect(other.figure('Notes')).toContainText('No nuts');
  await expect(other.button('Compare the versions')).toHaveCount(0);
  await sync(other, baker);
  await expect(baker.part('problems-card')).toHaveCount(0);
});

test('one phone deletes what the other edits, and the edit can be recovered', async ({ baker, other }) => {
  await baker.start();
  await addClient(baker, 'Corner Café');
  await join(other, baker);
  await setOffline(true, baker, other);
  await editClient(baker, 'Corner Café', { Notes: 'No nuts' });
  await openClient(other, 'Corner Café');
  await other.tap('Delete client');
  await answer(other, 'Delete');
  await sync(baker, other, baker);

  await baker.more('Clients');
  await expect(baker.text('No clients yet')).toBeVisible();
  await baker.tab('More');
  await baker.tap(/^Settings.*1 thing to check/);
  await baker.tap(/^Client Corner Café/);
  await expectVersions(baker, 'Deleted or archived', 'Yes', 'No');
  await baker.tap('Restore this version');
  await answer(baker, 'Restore it');
  await expect(baker.text('Restored the other version')).toBeVisible();
  await sync(baker, other);
  await openClient(other, 'Corner Café');
  await expect(other.figure('Notes')).toContainText('No nuts');
});

test('a payment corrected elsewhere while its sheet is open keeps both corrections', async ({
  baker,
  other,
}) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100');
  await baker.pay('40');
  await join(other, baker);
  await setOffline(true, baker);
  for (const [phone, amount] of [
    [baker, '45'],
    [other, '50'],
  ] as const) {
    await phone.openDocument('INV-0001');
    await phone.part('entry').click();
    await phone.tap(/^Correct/);
    await phone.fill({ Amount: amount });
  }
  await other.tap('Save correction');
  await sync(other);
  await setOffline(false, baker);
  await expect(baker.page.getByTestId('entry')).toContainText('to $50.00');
  await expect(baker.field('Amount')).toHaveValue('45');
  await baker.tap('Save correction');
  await baker.tap('Compare the versions');
  await expectVersions(baker, 'Amount', '$45.00', '$50.00');
});

test('a conflict on the business is flagged on its form, which does not outlive a restore', async ({
  baker,
  other,
}) => {
  await baker.start();
  await join(other, baker);
  await setOffline(true, baker, other);
  for (const [phone, margin] of [
    [baker, '60'],
    [other, '70'],
  ] as const) {
    await phone.more('Business settings');
    await phone.fill({ 'Usual margin': margin });
    await phone.tap('Save');
    await expect(phone.button('Sync now')).toBeVisible();
  }
  await sync(baker, other);
  await other.tap(/^Business settings/);
  await other.tap('Compare the versions');
  await expectVersions(other, 'Usual margin', '70%', '60%');
  await other.tap('Restore this version');
  await answer(other, 'Restore it');
  await other.tap(/^Business settings/);
  await expect(other.field('Usual margin')).toHaveValue('60');
});

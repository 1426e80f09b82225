import { expectEverywhere } from './support/agreement';
import { sharedPdf } from './support/paper';
import { expect, test } from './support/test';

test.beforeEach(async ({ baker }) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100');
  await baker.pay('40');
});

function showing(status, paid, balance, total = '$100.00') {
  return { status, total, paid, balance, onPdf: balance === '$0.00' ? [] : [`Balance due ${balance}`] };
}

test('a payment is corrected, removed and brought back, and its history says so', async ({ baker }) => {
  await baker.part('entry').click();
  await baker.tap(/^Correct/);
  await baker.fill({ Amount: '100.01' });
  await expect(baker.text('This payment can be at most $100.00')).toBeVisible();
  await baker.fill({ Amount: '45' });
  await baker.pick('Method', 'Card');
  await baker.tap('Save correction');
  await expect(baker.part('entry')).toContainText('amount from $40.00 to $45.00, method from Cash to Card');
  await expectEverywhere(baker, 'INV-0001', showing('Partial', '$45.00', '$55.00'));

  await baker.part('entry').click();
  await baker.tap(/^Remove/);
  await expect(baker.figure('Balance', 'balance-card')).toContainText('$100.00');
  await baker.tap('Undo');
  await expect(baker.part('entry')).toContainText(/\$55\.00 left.*Corrected.*Removed.*Restored/);

  await baker.part('entry').click();
  await baker.tap(/^Remove/);
  await expectEverywhere(baker, 'INV-0001', showing('Unpaid', '$0.00', '$100.00'));
  await expect(baker.part('entry')).toContainText('$45.00Removed');
});

test('a refund reopens the balance, unless it is goodwill', async ({ baker }) => {
  await baker.menu('Refund');
  await baker.fill({ Amount: '15' });
  await baker.tap('Refund $15.00');
  await expect(baker.part('toast')).toContainText('Choose Still owed or Goodwill first.');
  await baker.choose(/^Still owed/);
  await baker.tap('Refund $15.00');
  await expectEverywhere(baker, 'INV-0001', showing('Partial', '$25.00', '$75.00'));

  await baker.menu('Refund');
  await baker.fill({ Amount: '5' });
  await baker.choose(/^Goodwill/);
  await expect(baker.figure('Balance after')).toContainText('$75.00');
  await baker.tap('Refund $5.00');
  await expectEverywhere(baker, 'INV-0001', showing('Partial', '$20.00', '$75.00'));
});

test('a shortfall is written off without counting as revenue', async ({ baker }) => {
  await baker.menu('Write off');
  await baker.tap('Write off $60.00');
  await expectEverywhere(baker, 'INV-0001', showing('Paid', '$40.00', '$0.00'));
  await expect(baker.figure('Written off')).toContainText('$60.00');

  await baker.menu('Edit');
  await baker.fill({ 'Unit price of item 1': '50' });
  await baker.tap('Save invoice');
  await expect(baker.figure('Written off')).toContainText('$10.00');
  expect((await sharedPdf(baker)).text).toContain('Paid $40.00 Amount waived $10.00 Balance $0.00');
});

test('saving a note leaves a part-paid invoice part paid, and still owed', async ({ baker }) => {
  await baker.menu('Edit');
  await baker.fill({ Notes: 'No nuts' });
  await baker.tap('Save invoice');
  await expect(baker.figure('Notes')).toContainText('No nuts');
  await expectEverywhere(baker, 'INV-0001', showing('Partial', '$40.00', '$60.00'));
});

test('a total below what was paid asks first, then shows what to refund', async ({ baker }) => {
  await baker.menu('Edit');
  await baker.fill({ 'Unit price of item 1': '30' });
  await baker.tap('Save invoice');
  await expect(baker.text('Leave $10.00 to refund?')).toBeVisible();
  await baker.tap('Cancel');
  await baker.tap('Save invoice');
  await baker.tap('Save the new total');
  await expect(baker.part('balance-card')).toContainText('$10.00 to refund');
  await expectEverywhere(baker, 'INV-0001', showing('Paid', '$40.00', '$0.00', '$30.00'));

  await baker.tab('Home');
  await baker.tap('Refund on INV-0001');
  await baker.tap('Refund $10.00');
  await baker.openDocument('INV-0001');
  await expect(baker.part('balance-card')).not.toContainText('to refund');
  await expectEverywhere(baker, 'INV-0001', showing('Paid', '$30.00', '$0.00', '$30.00'));
});

test('changing the client asks before the payments move with the invoice', async ({ baker }) => {
  await baker.menu('Edit');
  await baker.tap('New client');
  await baker.fill({ Name: 'Bob' });
  await baker.tap('Save client');
  await expect(baker.button('Client: Bob')).toBeVisible();
  await baker.tap('Save invoice');
  await expect(
    baker.text('The $40.00 paid by Corner Café will count as paid by the new client'),
  ).toBeVisible();
  await baker.tap('Change the client');
  await expectEverywhere(baker, 'INV-0001', showing('Partial', '$40.00', '$60.00'));
});

test('an archived client still owes, and can be restored', async ({ baker }) => {
  await baker.tap(/Client$/);
  await baker.tap('Archive client');
  await expect(baker.text('they still owe $60.00')).toBeVisible();
  await baker.tap('Archive');
  await expect(baker.part('balance-card')).toBeVisible();
  await baker.more('Clients');
  await expect(baker.text('No clients yet')).toBeVisible();
  await baker.openDocument('INV-0001');
  await baker.tap(/Client$/);
  await baker.tap('Restore');
  await baker.more('Clients');
  await expect(baker.part('client-card')).toContainText('Owes$60.00');
});

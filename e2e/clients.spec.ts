import type { Baker } from './support/baker';
import { tourOnEachPhone } from './support/look';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-03-25T10:00:00-04:00') }));

async function sell(baker: Baker, client, item, price, paid, day) {
  await baker.write('invoice', client, price, { 'Item 1': item, 'Issue date': day });
  await baker.pay(paid, { Date: day });
}

/** A list reuses its rows, so their order in the page is not their order on the screen. */
function downTheList(cards) {
  return cards.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((card) => card.textContent),
  );
}

async function chooseDates(baker: Baker, From, To) {
  await baker.choose('Custom');
  await baker.fill({ From, To });
}

test('acceptance check 12: a custom range with no invoices shows the empty state, and a dash for the rate', async ({
  baker,
}) => {
  await baker.start();
  await baker.write('invoice', 'Corner Café', '100.00', { 'Issue date': '2027-03-02' });
  await baker.pay('40.00');
  await baker.more('Insights');
  await expect(baker.figure('Revenue')).toHaveText('Revenue$40.00');
  await expect(baker.figure('Collection rate')).toHaveText('Collection rate40%');
  await expect(baker.part('top-clients')).toContainText('Corner Café$40.00');
  await expect(baker.part('top-products')).toContainText('Celebration cake1 invoice$100.00');

  await chooseDates(baker, '2026-01-01', '2026-12-31');
  await expect(baker.figure('Revenue')).toHaveText('Revenue$0.00');
  await expect(baker.text('No invoices in this period')).toBeVisible();
  await expect(baker.figure('Collection rate')).toHaveText('Collection rate—');

  await chooseDates(baker, '2027-03-10', '2027-03-31');
  await expect(baker.figure('Revenue')).toHaveText('Revenue$40.00');
  await expect(baker.text('No invoices in this period')).toBeVisible();
  await expect(baker.figure('Collection rate')).toHaveText('Collection rate—');

  await baker.fill({ To: '2027-03-01' });
  await expect(baker.text('The first date is after the last.')).toBeVisible();
});

test('a client added by hand takes an order, and is then active, archived and restored', async ({
  baker,
}) => {
  const cards = baker.part('client-card');
  await baker.start();
  await sell(baker, 'Zoë Müller', 'Tart', '30', '30', '2027-03-25');
  await baker.more('Clients');
  await baker.tap('Import from contacts');
  await expect(baker.text('A browser has no contacts')).toBeVisible();
  await baker.tap('Add a client by hand');
  await baker.fill({ Name: 'Ada' });
  await baker.tap('Save client');
  await expect
    .poll(() => downTheList(cards))
    .toEqual([expect.stringMatching(/^AdaTotal/), expect.stringMatching(/^Zoë.*Top client/)]);
  await baker.choose('By total spend');
  await expect.poll(async () => (await downTheList(cards))[0]).toMatch(/^Zoë/);

  await baker.tap(/^Ada/);
  await expect(baker.button('Delete client')).toBeVisible();
  await baker.tap('New order');
  await baker.fill({ Title: 'Birthday cake', 'Due date': '2027-03-26' });
  await baker.tap('Save order');
  await expect(baker.part('stage-card')).toBeVisible();
  await baker.tab('Home');
  await baker.tap(/Active clients/);
  await expect(cards).toHaveText([/^Ada/]);
  await cards.click();
  await expect(baker.part('order-card')).toContainText('Birthday cake');

  await baker.tap('Archive client');
  await baker.tap('Archive');
  await expect(baker.text('No active clients')).toBeVisible();
  await baker.choose('Archived');
  await cards.click();
  await baker.tap('Restore');
  await baker.tap('Back');
  await expect(baker.text('Nobody is archived')).toBeVisible();
  await baker.choose('All');
  await expect(cards).toHaveCount(2);
});

tourOnEachPhone('clients and insights are clear', async ({ baker, look }) => {
  await baker.start();
  await baker.more('Insights');
  await look('insights-empty');
  await baker.more('Clients');
  await look('clients-empty');
  await baker.button('Import from contacts').first().click();
  await look('import-in-a-browser');

  await sell(baker, 'Corner Café', 'Scones', '240', '180', '2027-03-04');
  await sell(
    baker,
    'Maximiliana Featherstonehaugh-Okafor',
    'Three-tier wedding cake with sugar flowers',
    '1250',
    '1250',
    '2027-01-20',
  );
  await baker.menu('Refund');
  await baker.fill({ Amount: '75' });
  await baker.choose(/^Goodwill/);
  await baker.tap('Refund $75.00');

  await baker.more('Clients');
  await look('clients-starred');
  await baker.tap(/^Maximiliana/);
  await look('client-starred');
  await baker.more('Insights');
  await look('insights-month');
  await baker.choose('Quarter');
  await baker.tap('Show the figures');
  await expect(baker.figure('Jan 15 to Jan 21')).toContainText('$1,250.00');
  await baker.part('top-products').scrollIntoViewIfNeeded();
  await look('insights-top');
  for (const [name, from] of Object.entries({
    'one-day': '2027-03-25',
    months: '2025-06-01',
    years: '2001-01-01',
  })) {
    await chooseDates(baker, from, '2027-03-25');
    await baker.part('revenue-chart').scrollIntoViewIfNeeded();
    await look(`insights-${name}`);
  }
});

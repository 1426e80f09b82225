import { fillBrowser } from '../bench/browser-books';
import { expect, test } from './support/test';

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

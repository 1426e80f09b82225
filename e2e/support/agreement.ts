import { expect } from '@playwright/test';
import type { Baker } from './baker';
import { sharedPdf } from './paper';

/** For a bakery with one client and one invoice: every place that shows its figures, with no reload between. */
export async function expectEverywhere(baker: Baker, number, { status, total, paid, balance, onPdf }) {
  await expect(baker.part('balance-card')).toContainText(status);
  await expect(baker.figure('Balance', 'balance-card')).toHaveText(`Balance${balance}`);
  await expect(baker.figure(status === 'Void' ? 'Kept' : 'Paid', 'balance-card')).toContainText(paid);
  await expect(baker.figure('Total', 'balance-card')).toContainText(total);
  const { text } = await sharedPdf(baker);
  for (const words of [`Total ${total}`, ...onPdf]) expect(text).toContain(words);

  await baker.tap(/Client$/);
  await expect(baker.figure('Owes', 'client-figures')).toHaveText(`Owes${balance}`);
  await expect(baker.figure('Total spend', 'client-figures')).toContainText(paid);

  await baker.tab('Home');
  await expect(baker.part('tile-owed')).toContainText(balance);
  await expect(baker.part('tile-payments')).toContainText(`Revenue this month${paid}`);

  await baker.tab('Invoices');
  await baker.choose('Invoices');
  const row = baker.part('document-card').filter({ hasText: number });
  await expect(row).toContainText(status);
  await expect(row).toContainText(
    `Total${total}${status === 'Void' ? 'Kept' : 'Paid'}${paid}Balance${balance}`,
  );
  await row.click();
}

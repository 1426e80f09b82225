import type { Baker } from './baker';
import { expect } from './test';

export async function openStock(baker: Baker) {
  await baker.tab('Costing');
  await baker.choose('Stock');
}

export function stockCard(baker: Baker, name: string) {
  return baker.part('stock-card').filter({ hasText: name });
}

/** From the stock list. Unless `fields` say otherwise, it comes in packs of 1000 g and is low at 250 g. */
export async function addStock(baker: Baker, Name: string, onHand: string, fields = {}) {
  await baker.tap('New stock item');
  await baker.fill({
    Name,
    'Pack size': '1000',
    'Pack price': '2',
    'On hand': onHand,
    'Low at': '250',
    ...fields,
  });
  await baker.tap('Save item');
  await expect(stockCard(baker, Name)).toBeVisible();
}

export function shoppingLine(baker: Baker, name: string) {
  return baker.page.getByRole('checkbox', { name });
}

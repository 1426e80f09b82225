import { randomUUID } from 'node:crypto';
import { tap } from './phone';

/** An item in packs of 1000 g that is low at 250 g. */
export async function addStock(books, name, onHand, changes = {}) {
  const item = {
    id: randomUUID(),
    name,
    kind: 'ingredient',
    unit: 'g',
    packSize: '1000',
    lowThreshold: '250',
  };
  await books.run('saveStockItem', { item: { ...item, ...changes }, onHand });
}

export async function openStock() {
  await tap('Costing', 'tab');
  await tap('Stock', 'radio');
}

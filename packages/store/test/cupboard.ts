import { randomUUID } from 'node:crypto';
import { openBakery } from './phone';

export const FLOUR = {
  id: '0f0f0f0f-0000-4000-8000-000000000001',
  name: 'Flour',
  kind: 'ingredient',
  unit: 'g',
  packSize: '1000',
  lowThreshold: '250',
} as const;

/** A phone with a baker's stock chores. Its clock moves on a minute with each. */
export async function openCupboard(settings = {}) {
  const phone = await openBakery(settings);
  const run = (name, input?) => {
    phone.clock.now = new Date(phone.clock.now.getTime() + 60_000);
    return phone.run(name, input);
  };
  const lines = async () => (await phone.query('shoppingList')).map(({ line }) => line);
  return {
    ...phone,
    run,
    lines,
    stock: (onHand?: string, changes = {}) =>
      run('saveStockItem', { item: { ...FLOUR, ...changes }, onHand }),
    adjust: (way, quantity, changes = {}) =>
      run('adjustStock', { id: randomUUID(), stockItemId: FLOUR.id, way, quantity, unit: 'g', ...changes }),
    onHand: async () => (await phone.query('stockLevels'))[0].onHand,
    listed: async () =>
      (await lines()).map(({ label, quantity, unit }) => [label, quantity, unit].join(' ').trim()),
    async tick(changes = {}) {
      await run('saveShoppingLine', { ...(await lines())[0], checked: true, ...changes });
    },
    /** Takes another phone's records of these types, as a pull would. */
    async receive(other, ...types) {
      for (const type of types) {
        const bodies = other.sqlite.prepare('select body from records where type = ?').pluck().all(type);
        for (const body of bodies) await phone.arrive(type, { deletedAt: undefined, ...JSON.parse(body) });
      }
    },
  };
}

export async function twoCupboards(onHand: string) {
  const [first, second] = [await openCupboard(), await openCupboard({ now: '2027-03-15T13:00' })];
  await first.stock(onHand);
  await second.receive(first, 'stockMoves', 'stockItems');
  return [first, second];
}

import { createHash } from 'node:crypto';

/** The same seed gives the same choices and the same ids. */
export function chanceOf(seed: number) {
  let draws = 0;
  const hex = () => createHash('md5').update(`${seed}:${draws++}`).digest('hex');
  const below = (count: number) => parseInt(hex().slice(0, 12), 16) % count;
  return {
    below,
    oneIn: (count: number) => below(count) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(Math.max(items.length, 1))],
    id: () => hex().replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
}

export type Chance = ReturnType<typeof chanceOf>;

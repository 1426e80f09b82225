import type { CostPart } from '@baker/domain';

export const PART_NAMES: Record<CostPart, string> = {
  ingredients: 'Ingredients',
  base: 'Base recipe',
  decor: 'Decor',
  topper: 'Topper',
  icing: 'Icing',
  board: 'Board',
  box: 'Box',
  other: 'Other',
  labour: 'Labour',
  overhead: 'Overhead',
};

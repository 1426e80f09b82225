import { exact } from '../numbers/exact';
import type { StockItem, StockMove } from '../records/stock';

/** The latest count plus the adjustments after it. Undefined for an item that has never been counted. */
export function stockOnHand(moves: readonly StockMove[]): string | undefined {
  const inOrder = moves
    .filter((move) => move.deletedAt === undefined)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1));
  if (inOrder.length === 0) return undefined;
  const level = inOrder.reduce(
    (sum, move) => (move.kind === 'count' ? exact(move.quantity) : sum.add(move.quantity)),
    exact(0),
  );
  const isShortDecimal = level.mul(1_000_000).d === 1n;
  return isShortDecimal ? level.toString() : level.toFraction();
}

export function isLowStock({ lowThreshold }: StockItem, onHand: string | undefined): boolean {
  return lowThreshold !== undefined && exact(onHand ?? 0).lte(lowThreshold);
}

import { exact, fixedText } from '../numbers/exact';
import type { StockItem, StockMove } from '../records/stock';
import { convert, type StockUnit } from '../costing/units';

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

/** A level in another unit, to the six decimals that a quantity has. Undefined between weight, volume and count. */
export function levelIn(level: string, from: StockUnit, to: StockUnit): string | undefined {
  const converted = convert(exact(level), from, to, {});
  return typeof converted === 'string' ? undefined : exact(fixedText(converted, 6)).toString();
}

import { convert, type Measure, measuresLike } from '../costing/units';
import { exact } from '../numbers/exact';
import type { StockItem } from '../records/stock';
import { Refusal } from '../refusal';
import { levelIn } from '../stock/stock-level';

/** Grams and kilograms are alike. Grams and millilitres are not. */
export function unitsAlike(first: Measure, second: Measure): boolean {
  return measuresLike(first).includes(second);
}

export interface UnitChange {
  earlier: StockItem;
  /** Fields left out keep their earlier meaning. */
  wanted: StockItem;
  /** The measures that recipes and designs use the item in. */
  usedIn: readonly Measure[];
  /** Something is on hand, and no fresh count comes with the change. */
  keepsCount: boolean;
}

/** The item to store under its new unit. Refuses a change that would alter a cost or what is on hand unasked. */
export function inNewUnit({ earlier, wanted, usedIn, keepsCount }: UnitChange): StockItem {
  const samePack = exact(wanted.packSize).equals(earlier.packSize);
  const item = {
    ...earlier,
    lowThreshold: earlier.lowThreshold && levelIn(earlier.lowThreshold, earlier.unit, wanted.unit),
    ...wanted,
    // A pack of 1000 g must not become one of 1000 kg.
    packUnit: wanted.packUnit ?? (samePack ? (earlier.packUnit ?? earlier.unit) : wanted.unit),
  };
  if (!unitsAlike(item.unit, item.packUnit)) throw new Refusal('pack-needed');
  if (keepsCount && !unitsAlike(earlier.unit, item.unit)) throw new Refusal('count-needed');
  for (const measure of usedIn) {
    const before = convert(exact(1), measure, earlier.unit, earlier);
    const after = convert(exact(1), measure, item.unit, item);
    if (typeof before !== 'string' && typeof after === 'string') {
      throw new Refusal(after === 'gramsEach' ? 'grams-each-needed' : 'cup-weight-needed');
    }
  }
  return item;
}

import { type Exact, exact, sumExact } from '../numbers/exact';
import type { StockItem } from '../records/stock';
import { convert, type Measure, type MissingWeight } from './units';

export type PackedItem = Pick<
  StockItem,
  'unit' | 'packSize' | 'packUnit' | 'packPrice' | 'gramsPerCup' | 'gramsEach'
>;

/** Priced by its stock item, or else by a cost typed on the row. */
export interface CostRow {
  quantity: string;
  unit?: Measure;
  item?: PackedItem;
  unitCost?: string;
}

export interface Labour {
  labourMinutes?: string;
  hourlyRate?: string;
}

export interface RecipeInputs extends Labour {
  ingredients: readonly CostRow[];
  overhead: string;
  servings: number;
}

export interface DesignInputs extends Labour {
  components: readonly CostRow[];
  base?: RecipeInputs;
  baseServings?: number;
}

/** What has to be filled in before a cost can be known. It is never counted as 0. */
export type Gap = MissingWeight | 'packPrice' | 'item' | 'recipe' | 'hourlyRate';
export type Cost = Exact | Gap;

export function isGap(cost: Cost): cost is Gap {
  return typeof cost === 'string';
}

export function sumCosts(costs: readonly Cost[]): Cost {
  return costs.find(isGap) ?? sumExact(costs.flatMap((cost) => (isGap(cost) ? [] : [cost])));
}

export function rowCost({ quantity, unit, item, unitCost }: CostRow): Cost {
  if (!item) return unitCost === undefined ? 'item' : exact(quantity).mul(unitCost);
  if (item.packPrice === undefined) return 'packPrice';
  const used = convert(exact(quantity), unit ?? item.unit, item.packUnit ?? item.unit, item);
  return isGap(used) ? used : used.mul(item.packPrice).div(item.packSize);
}

export function labourCost({ labourMinutes = '0', hourlyRate }: Labour): Cost {
  if (exact(labourMinutes).equals(0)) return exact(0);
  return hourlyRate === undefined ? 'hourlyRate' : exact(labourMinutes).div(60).mul(hourlyRate);
}

export function recipeCost(recipe: RecipeInputs): Cost {
  return sumCosts([...recipe.ingredients.map(rowCost), exact(recipe.overhead), labourCost(recipe)]);
}

/** The base recipe adds its cost, never its margin. */
export function baseCost({ base, baseServings }: Pick<DesignInputs, 'base' | 'baseServings'>): Cost {
  if (!base) return exact(0);
  const batch = recipeCost(base);
  return isGap(batch) ? batch : batch.div(base.servings).mul(baseServings ?? base.servings);
}

export function designCost(design: DesignInputs): Cost {
  return sumCosts([...design.components.map(rowCost), baseCost(design), labourCost(design)]);
}

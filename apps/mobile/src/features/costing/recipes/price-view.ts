import {
  type Formatter,
  type Gap,
  isGap,
  priceFromStock,
  type Business,
  type RecipePrice,
  rowCost,
  type StockItem,
} from '@baker/domain';
import type { z } from 'zod';
import type { RecipeForm, RecipeNumbers, TypedRecipe } from './recipe-form';

const GAP_WORDS: Record<Gap, string> = {
  packPrice: 'needs a pack price',
  gramsPerCup: 'needs its grams per US cup',
  gramsEach: 'needs its grams each',
  item: 'is no longer in stock',
  recipe: 'has been deleted',
  hourlyRate: 'needs an hourly rate, in Business settings',
};

export function gapText(name: string | undefined, gap: Gap): string {
  return `${name ?? 'An ingredient'} ${GAP_WORDS[gap]}.`;
}

/** Says both readings of a margin, since many bakers take 50% to mean half of the price. */
function marginText(price: RecipePrice, { marginPct, ownPrice }: RecipeNumbers, format: Formatter): string {
  if (price.cost === 0 && price.charged === 0) return 'Add ingredients below to see what to charge.';
  const share = price.profitSharePct === null ? '—' : `${format.number(price.profitSharePct)}%`;
  const profit = `Profit ${format.money(price.profit)}, ${share} of the price.`;
  if (ownPrice === undefined) return `${format.number(marginPct)}% on top of cost. ${profit}`;
  return price.ownMarginPct === null
    ? profit
    : `Your price is ${format.number(price.ownMarginPct)}% on top of cost. ${profit}`;
}

const FIELD_NAMES: Record<string, string> = {
  servings: 'Servings',
  marginPct: 'Margin',
  ownPrice: 'Own price',
  overhead: 'Overhead',
  labourMinutes: 'Labour',
};

function issueText(
  { path: [name, position], message }: z.core.$ZodIssue,
  typed: TypedRecipe,
  stock: ReadonlyMap<string, StockItem>,
): string {
  const ingredient =
    typeof position === 'number' ? stock.get(typed.ingredients[position]?.stockItemId ?? '') : undefined;
  return `${ingredient?.name ?? FIELD_NAMES[String(name)] ?? 'Ingredients'}: ${message}`;
}

export type PriceView = { price: RecipePrice; explanation: string } | { waitingFor: string };

export function priceView(
  typed: TypedRecipe,
  schema: RecipeForm['numbers'],
  stock: ReadonlyMap<string, StockItem>,
  business: Business,
  format: Formatter,
): PriceView {
  const read = schema.safeParse(typed);
  if (!read.success)
    return {
      waitingFor: read.error.issues
        .slice(0, 1)
        .map((issue) => issueText(issue, typed, stock))
        .join(''),
    };
  const price = priceFromStock(read.data, stock, business);
  if (price === 'tooLarge') return { waitingFor: 'The price is too large. Check the quantities.' };
  if (price === 'hourlyRate') return { waitingFor: gapText('Labour', price) };
  if (typeof price !== 'string') return { price, explanation: marginText(price, read.data, format) };
  const items = read.data.ingredients.map((row) => ({ ...row, item: stock.get(row.stockItemId) }));
  return { waitingFor: gapText(items.find((row) => isGap(rowCost(row)))?.item?.name, price) };
}

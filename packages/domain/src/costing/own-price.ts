import { exact } from '../numbers/exact';
import { MAX_MONEY, type Money, moneyText, smallestCoin, toMoney } from '../numbers/money';
import type { Recipe } from '../records/recipe';

export type OwnPrice = Pick<Recipe, 'ownPrice' | 'ownPricePer'>;

/** The own price to store for one typed for a serving. Undefined when the batch would reach a billion. */
export function ownPriceByServing(perServing: string, servings: number): OwnPrice | undefined {
  const batch = exact(toMoney(perServing)).mul(servings);
  return batch.gt(MAX_MONEY) ? undefined : { ownPrice: moneyText(Number(batch.n)), ownPricePer: 'serving' };
}

/** The price that was typed for a serving. Undefined when it was typed for the batch, or no longer divides. */
export function ownServingPrice(
  { ownPrice, ownPricePer }: OwnPrice,
  servings: number | undefined,
): Money | undefined {
  if (ownPrice === undefined || ownPricePer !== 'serving' || servings === undefined) return undefined;
  const batch = toMoney(ownPrice);
  return batch % servings === 0 ? batch / servings : undefined;
}

const TIDY_STEPS: readonly Money[] = [50, 1_00, 5_00];

/**
 * The sell price, or that of one of its servings, taken up to the next 0.50, 1 and 5: in a currency such as yen, 50, 100
 * and 500. None of them is below margin.
 */
export function tidyPrices(sellPrice: Money, servings: number, currency: string): Money[] {
  const scale = smallestCoin(currency);
  const tidy = TIDY_STEPS.map((step) => step * scale).map(
    (step) => Number(exact(sellPrice).div(servings).div(step).ceil().n) * step,
  );
  return [...new Set(tidy)].filter((price) => price > 0 && price <= MAX_MONEY);
}

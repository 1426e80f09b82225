import { moneyText } from '../../src';

function asText(value) {
  if (Array.isArray(value)) return value.map(asText);
  return typeof value === 'number' ? moneyText(value) : value;
}

/** The rules answer in whole hundredths, and the case file is written in decimals. */
export function amountsAsText(figures: object) {
  return Object.fromEntries(Object.entries(figures).map(([name, value]) => [name, asText(value)]));
}

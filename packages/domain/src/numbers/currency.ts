import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
}

// ISO 4217 also lists metals, funds and test codes, in which nobody sells a cake.
const NOT_MONEY = /^(X(?!AF|OF|PF|CD|CG)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;
const spendable = data.filter(({ code }) => !NOT_MONEY.test(code));

export const CURRENCIES: readonly Currency[] = spendable.map(({ code, currency }) => ({
  code,
  name: currency,
}));

const wholeUnitCodes = new Set(spendable.filter(({ digits }) => digits === 0).map(({ code }) => code));

export function currencyDecimals(currency: string): 0 | 2 {
  return wholeUnitCodes.has(currency) ? 0 : 2;
}

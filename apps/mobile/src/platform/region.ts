import { CURRENCIES } from '@baker/domain';
import currencyByCountry from 'country-to-currency';
import { getLocales } from 'expo-localization';

const { languageTag, regionCode, currencyCode, decimalSeparator } = getLocales()[0];

// A browser names no currency, only a region.
const guess = currencyCode ?? (currencyByCountry as Record<string, string | undefined>)[regionCode ?? ''];

export const region = {
  locale: languageTag,
  code: regionCode,
  decimalSeparator,
  currency: CURRENCIES.find(({ code }) => code === guess)?.code ?? 'USD',
};

import { CURRENCIES } from '@baker/domain';
import currencyByCountry from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const { languageTag, regionCode, currencyCode, decimalSeparator } = getLocales()[0];
const { firstWeekday, uses24hourClock } = getCalendars()[0];

// A browser names no currency, only a region.
const guess = currencyCode ?? (currencyByCountry as Record<string, string | undefined>)[regionCode ?? ''];

export const region = {
  locale: languageTag,
  code: regionCode,
  decimalSeparator,
  /** 0 is Sunday. A browser does not say. */
  weekStartsOn: firstWeekday === null ? 1 : firstWeekday - 1,
  uses24hourClock: uses24hourClock ?? undefined,
  currency: CURRENCIES.find(({ code }) => code === guess)?.code ?? 'USD',
};

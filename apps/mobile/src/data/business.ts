import { type Business, createFormatter, type Formatter } from '@baker/domain';
import { createContext, use } from 'react';
import { region } from '@/platform/region';

export const BusinessContext = createContext<Business | null>(null);

export function useBusiness(): Business {
  const business = use(BusinessContext);
  if (!business) throw new Error('This screen needs the business to be set up.');
  return business;
}

// Making Intl formatters is slow on a phone, and a baker uses one currency.
const formatters = new Map<string, Formatter>();

export function formatterFor(currency: string): Formatter {
  const formatter =
    formatters.get(currency) ??
    createFormatter(region.locale, currency, region.decimalSeparator, region.uses24hourClock);
  formatters.set(currency, formatter);
  return formatter;
}

export function useFormat(): Formatter {
  return formatterFor(use(BusinessContext)?.currency ?? region.currency);
}

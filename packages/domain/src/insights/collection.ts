import { exact, percentText } from '../numbers/exact';
import type { Money } from '../numbers/money';

/**
 * What was received as a percentage of what was invoiced, to 1 decimal. It passes 100 when older invoices
 * are paid, and there is none when nothing was invoiced.
 */
export function collectionRate(received: Money, invoiced: Money): string | undefined {
  if (invoiced === 0) return undefined;
  return percentText(exact(received), invoiced).replace(/\.0$/, '');
}

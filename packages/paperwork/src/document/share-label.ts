import type { Formatter, ShareType } from '@baker/domain';

/** "Discount (12.5%)", or just "Discount" for a fixed amount. */
export function shareLabel(name: string, type: ShareType, value: string, format: Formatter): string {
  return type === 'pct' ? `${name} (${format.number(String(Number(value)))}%)` : name;
}

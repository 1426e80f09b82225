import type { ReactElement } from 'react';
import { Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { useCostView } from '../pricing/LivePricing';

/** What one row, the base recipe or the labour costs, and its share of the whole cost. */
export function LineCost({ id }: { id: string }): ReactElement {
  const line = useCostView().lines.get(id);
  return (
    <Stack gap="none" testID="line-cost">
      <Text figures type="label" align="right">
        {line?.cost}
      </Text>
      <Text figures type="caption" tone="muted" align="right">
        {line?.share || '\u00a0'}
      </Text>
    </Stack>
  );
}

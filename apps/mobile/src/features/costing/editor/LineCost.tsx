import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { useCostView } from '../pricing/LivePricing';

/** What one row, the base recipe or the labour costs, and its share of the whole cost. */
export function LineCost({ id }: { id: string }): ReactElement {
  const line = useCostView().lines.get(id);
  return (
    <Stack gap="none" style={styles.steady}>
      <Text figures type="label" align="right">
        {line?.cost}
      </Text>
      <Text figures type="caption" tone="muted" align="right">
        {line?.share || '\u00a0'}
      </Text>
    </Stack>
  );
}

// Wide enough for its figures, so that their arrival does not wrap the name beside them.
const styles = StyleSheet.create({ steady: { minWidth: 88 } });

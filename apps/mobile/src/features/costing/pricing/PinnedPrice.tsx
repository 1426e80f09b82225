import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FigureBlock } from '@/components/Figures';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { profitTone } from '../price-status';
import { usePriceView, useSources } from './LivePricing';

/** Keeps the card's figures in sight, beside Save, while the rest of the form is scrolled and typed in. */
export function PinnedPrice(): ReactElement {
  const { format } = useSources();
  const { price, sentence, status } = usePriceView();
  return (
    <Row grow apart gap="xs" testID="pill-figure" style={styles.pinned}>
      {price ? (
        <>
          <FigureBlock label="Price" value={format.money(price.charged)} />
          {price.chargedPerServing !== undefined && (
            <FigureBlock label="Serving" value={format.money(price.chargedPerServing)} />
          )}
          <FigureBlock
            label={price.profit < 0 ? 'Loss' : price.belowMargin ? 'Low profit' : 'Profit'}
            value={format.money(price.profit)}
            tone={profitTone(price)}
          />
        </>
      ) : (
        <Text type="tag" tone={status?.tone ?? 'bad'} numberOfLines={2}>
          {sentence}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ pinned: { paddingLeft: space.md, paddingRight: space.xs } });

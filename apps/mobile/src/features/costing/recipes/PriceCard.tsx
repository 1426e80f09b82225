import type { StockItem } from '@baker/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { FigureBlock, FigureStrip, PillFigure } from '@/components/Figures';
import { Pair, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useBusiness, useFormat } from '@/data/business';
import { MoneyEntry, NumberEntry } from '@/forms/TextEntry';
import { typeScale } from '@/theme';
import { type PriceView, priceView } from './price-view';
import type { RecipeForm, TypedRecipe } from './recipe-form';

export interface PricingProps {
  schemas: RecipeForm;
  stock: ReadonlyMap<string, StockItem>;
}

function usePriceView({ schemas, stock }: PricingProps): PriceView {
  return priceView(
    useWatch<TypedRecipe>() as TypedRecipe,
    schemas.numbers,
    stock,
    useBusiness(),
    useFormat(),
  );
}

function PriceFigures(props: PricingProps): ReactElement {
  const { money } = useFormat();
  const view = usePriceView(props);
  const price = 'price' in view ? view.price : undefined;
  const shown = (amount: number | undefined): string => (amount === undefined ? '—' : money(amount));
  return (
    <>
      <Row apart style={styles.onBaseline}>
        <FigureBlock type="hero" label="Sell price a batch" value={shown(price?.charged)} />
        <FigureBlock end type="figure" label="Sell price a serving" value={shown(price?.chargedPerServing)} />
      </Row>
      <FigureStrip
        figures={[
          { label: 'Cost a batch', value: shown(price?.cost) },
          { label: 'Cost a serving', value: shown(price?.costPerServing) },
        ]}
      />
      <Text tone={price ? 'second' : 'warning'} style={styles.twoLines}>
        {'price' in view ? view.explanation : view.waitingFor}
      </Text>
      {price?.belowMargin && (
        <Notice
          tone="warning"
          message={`Your own price is below the ${money(price.sellPrice)} that your margin gives.`}
        />
      )}
    </>
  );
}

export function PriceCard(props: PricingProps): ReactElement {
  return (
    <Card edge="accent" testID="price-card">
      <PriceFigures {...props} />
      <Pair narrow>
        <NumberEntry name="marginPct" label="Margin" after="%" />
        <MoneyEntry name="ownPrice" label="Own price" placeholder="Optional" />
      </Pair>
    </Card>
  );
}

/** Keeps the price in sight while the ingredients are scrolled. */
export function LivePrice(props: PricingProps): ReactElement {
  const { money } = useFormat();
  const view = usePriceView(props);
  return <PillFigure label="Sell price" value={'price' in view ? money(view.price.charged) : '—'} />;
}

const styles = StyleSheet.create({
  onBaseline: { alignItems: 'flex-end' },
  // So that the margin field does not move under the thumb as the sentence changes.
  twoLines: { minHeight: typeScale.body.lineHeight * 2 },
});

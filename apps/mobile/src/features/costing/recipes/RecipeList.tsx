import type { PricedRecipe } from '@baker/store';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CardButton } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { FigureStrip } from '@/components/Figures';
import { Row, Stack } from '@/components/layout';
import { NoMatches, NothingHere } from '@/components/NothingHere';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { countOf } from '@/components/words';
import { useFormat } from '@/data/business';
import { usePagedRead } from '@/data/store';
import { useGo } from '@/navigation/routes';

function RecipeCard({ recipe, pricing }: PricedRecipe): ReactElement {
  const go = useGo();
  const { money } = useFormat();
  const price = typeof pricing === 'string' ? undefined : pricing;
  return (
    <CardButton testID="recipe-card" onPress={() => go.navigate('RecipeForm', { id: recipe.id })}>
      <Row top>
        <Stack grow gap="none">
          <Text type="strong">{recipe.name}</Text>
          <Text type="caption" tone="muted">
            {countOf(recipe.servings, 'serving')}
          </Text>
        </Stack>
        {!price && <StatusPill label="Incomplete" icon="help-circle-outline" tone="warning" />}
        {price?.belowMargin && <StatusPill label="Below margin" icon="trending-down" tone="warning" />}
      </Row>
      {price && (
        <FigureStrip
          figures={[
            { label: 'Cost', value: money(price.cost) },
            { label: 'Sell a serving', value: money(price.chargedPerServing) },
            { label: 'Sell a batch', value: money(price.charged) },
          ]}
        />
      )}
    </CardButton>
  );
}

export function RecipeList({
  header,
  search,
  onCreate,
}: {
  header: ReactNode;
  search: string;
  onCreate: () => void;
}): ReactElement {
  return (
    <CardList
      query={usePagedRead('recipes', { search })}
      keyOf={({ recipe }) => recipe.id}
      header={header}
      render={(priced) => <RecipeCard {...priced} />}
      empty={
        search === '' ? (
          <NothingHere
            icon="calculator-outline"
            title="No recipes yet"
            message="List a recipe's ingredients to see what it costs and what to charge."
          >
            <Button label="Price your first recipe" onPress={onCreate} />
          </NothingHere>
        ) : (
          <NoMatches />
        )
      }
    />
  );
}

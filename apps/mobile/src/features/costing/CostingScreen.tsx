import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { RoundButton } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { StockList } from '@/features/stock';
import { type TabRoutes, useGo } from '@/navigation/routes';
import { newId } from '@/platform/ids';
import { RecipeList } from './recipes/RecipeList';

const LISTS = [
  { value: 'recipes', label: 'Recipes' },
  { value: 'stock', label: 'Stock' },
] as const;

export function CostingScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Costing'>): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState('');
  const { list = 'recipes', filter = 'all' } = route.params ?? {};
  const isStock = list === 'stock';
  const shared = {
    search,
    onCreate: () => go.navigate(isStock ? 'StockForm' : 'RecipeForm', { id: newId() }),
    header: (
      <>
        <Choices
          label="Show"
          choices={LISTS}
          value={list}
          onChange={(chosen) => navigation.setParams({ list: chosen })}
        />
        <SearchBox label="Search by name" value={search} onChange={setSearch} />
      </>
    ),
  };
  return (
    <Screen
      fixed
      title="Costing"
      tools={
        <RoundButton
          filled
          label={isStock ? 'New stock item' : 'New recipe'}
          icon="add"
          onPress={shared.onCreate}
        />
      }
    >
      {isStock ? (
        <StockList
          {...shared}
          filter={filter}
          onFilter={(chosen) => navigation.setParams({ filter: chosen })}
        />
      ) : (
        <RecipeList {...shared} />
      )}
    </Screen>
  );
}

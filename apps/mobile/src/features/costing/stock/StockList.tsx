import { measureName } from '@baker/domain';
import { searchKey, type StockLevel } from '@baker/store';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CardButton } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { Choices } from '@/components/Choices';
import { FigureStrip } from '@/components/Figures';
import { Row } from '@/components/layout';
import { NoMatches, NothingHere } from '@/components/NothingHere';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useFormat } from '@/data/business';
import { useRead } from '@/data/store';
import { useGo } from '@/navigation/routes';

const FILTERS: { value: string; label: string; keeps: (level: StockLevel) => boolean }[] = [
  { value: 'all', label: 'All', keeps: () => true },
  { value: 'ingredient', label: 'Ingredients', keeps: ({ item }) => item.kind === 'ingredient' },
  { value: 'supply', label: 'Supplies', keeps: ({ item }) => item.kind === 'supply' },
  { value: 'low', label: 'Low', keeps: ({ low }) => low },
];

function StockCard({ level: { item, onHand, low } }: { level: StockLevel }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const pack = `${format.number(item.packSize)} ${measureName(item.packUnit ?? item.unit)}`;
  return (
    <CardButton testID="stock-card" onPress={() => go.navigate('StockForm', { id: item.id })}>
      <Row top>
        <Text grow type="strong">
          {item.name}
        </Text>
        {low && <StatusPill label="Low" icon="warning-outline" tone="warning" />}
      </Row>
      <FigureStrip
        figures={[
          {
            label: `Pack of ${pack}`,
            value: item.packPrice === undefined ? 'No price yet' : format.finePrice(item.packPrice),
          },
          {
            label: 'On hand',
            value: onHand === undefined ? 'Not counted' : `${format.number(onHand)} ${item.unit}`,
          },
        ]}
      />
    </CardButton>
  );
}

interface Props {
  header: ReactNode;
  search: string;
  filter: string;
  onFilter: (filter: string) => void;
  onCreate: () => void;
}

export function StockList({ header, search, filter, onFilter, onCreate }: Props): ReactElement {
  const { data, error, refetch } = useRead('stockLevels');
  const keeps = FILTERS.find(({ value }) => value === filter)?.keeps;
  const wanted = searchKey(search);
  const shown = data?.filter(
    (level) => (keeps?.(level) ?? true) && searchKey(level.item.name).includes(wanted),
  );
  return (
    <CardList
      query={{ data: shown, error, refetch }}
      keyOf={({ item }) => item.id}
      header={
        <>
          {header}
          <Choices look="chips" label="Kind of stock" choices={FILTERS} value={filter} onChange={onFilter} />
        </>
      }
      render={(level) => <StockCard level={level} />}
      empty={
        data?.length === 0 ? (
          <NothingHere
            icon="basket-outline"
            title="No stock yet"
            message="Add what you bake with and what a pack costs. Recipes take their cost from here."
          >
            <Button label="Add your first item" onPress={onCreate} />
          </NothingHere>
        ) : (
          <NoMatches />
        )
      }
    />
  );
}

import { measureName } from '@baker/domain';
import type { StockFilter, StockLevel } from '@baker/store';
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
import { usePagedRead } from '@/data/store';
import { useGo } from '@/navigation/routes';

const FILTERS: { value: string; label: string; only?: StockFilter }[] = [
  { value: 'all', label: 'All' },
  { value: 'ingredient', label: 'Ingredients', only: 'ingredient' },
  { value: 'supply', label: 'Supplies', only: 'supply' },
  { value: 'low', label: 'Low', only: 'low' },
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
  const only = FILTERS.find(({ value }) => value === filter)?.only;
  return (
    <CardList
      query={usePagedRead('stockLevels', { search, only })}
      keyOf={({ item }) => item.id}
      header={
        <>
          {header}
          <Choices look="chips" label="Kind of stock" choices={FILTERS} value={filter} onChange={onFilter} />
        </>
      }
      render={(level) => <StockCard level={level} />}
      empty={
        search === '' && !only ? (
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

import type { DocumentRow } from '@baker/store';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, CardButton } from '@/components/Card';
import { IconBadge } from '@/components/Icon';
import { Row, Stack } from '@/components/layout';
import { LinkRow } from '@/components/LinkRow';
import { both, Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { dotted } from '@/components/words';
import { useBusiness, useFormat } from '@/data/business';
import { useRead } from '@/data/store';
import { useHour, useToday } from '@/data/today';
import { OwedLine } from '@/features/payments';
import { useGo } from '@/navigation/routes';
import { newId } from '@/platform/ids';
import { space, typeScale } from '@/theme';
import { greeting, type Tile, tiles } from './home-view';

// A digit of Rubik is about this share of its size wide.
const FIGURE_WIDTH = typeScale.figure.fontSize * 0.6;

function FigureTile({ tile, minWidth }: { tile: Tile; minWidth: number }): ReactElement {
  const go = useGo();
  const open: Record<Tile['opens'], () => void> = {
    owed: () => go.navigate('Owed'),
    payments: () => go.navigate('Payments'),
    quotes: () => go.navigate('Tabs', { screen: 'Invoices', params: { kind: 'quote' } }),
    lowStock: () => go.navigate('Tabs', { screen: 'Costing', params: { list: 'stock', filter: 'low' } }),
  };
  return (
    <View style={[styles.tile, { minWidth }]}>
      <CardButton testID={`tile-${tile.opens}`} onPress={open[tile.opens]}>
        <IconBadge name={tile.icon} tone={tile.needsAttention ? 'bad' : 'accent'} />
        <Stack gap="none">
          <Text type="tag" tone="second">
            {tile.label}
          </Text>
          <Text figures type="figure">
            {tile.value}
          </Text>
          <Text type="caption" tone={tile.needsAttention ? 'bad' : 'muted'}>
            {tile.detail}
          </Text>
        </Stack>
      </CardButton>
    </View>
  );
}

/** Two to a row, unless a long amount or large text needs the whole width. */
function TileGrid({ shown }: { shown: Tile[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(...shown.map(({ value }) => value.length));
  const minWidth = Math.min(longest * FIGURE_WIDTH * fontScale + space.xxl, width - space.xxl);
  return (
    <Row style={styles.grid}>
      {shown.map((tile) => (
        <FigureTile key={tile.opens} tile={tile} minWidth={minWidth} />
      ))}
    </Row>
  );
}

function MoneyCard({
  title,
  rows,
  aside,
}: {
  title: string;
  rows: DocumentRow[];
  aside?: ReactNode;
}): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Card title={title} aside={aside}>
      {rows.map((row) => (
        <OwedLine key={row.id} row={row} />
      ))}
    </Card>
  );
}

function Shortcuts(): ReactElement {
  const go = useGo();
  return (
    <Card title="Start something">
      <LinkRow
        icon="calculator-outline"
        label="Price a recipe"
        detail="See its cost and what to charge"
        onPress={() => go.navigate('RecipeForm', { id: newId() })}
      />
      <LinkRow
        icon="document-text-outline"
        label="Invoice a client"
        detail="Then record each payment as it comes"
        onPress={() => go.navigate('DocumentForm', { id: newId(), kind: 'invoice' })}
      />
      <LinkRow
        icon="pricetag-outline"
        label="Write a quote"
        detail="With a deposit to hold the date"
        onPress={() => go.navigate('DocumentForm', { id: newId(), kind: 'quote' })}
      />
    </Card>
  );
}

export function HomeScreen(): ReactElement {
  const go = useGo();
  const format = useFormat();
  const today = useToday();
  return (
    <Screen title={greeting(useHour())} subtitle={dotted(useBusiness().name, format.weekday(today))}>
      <Loaded query={both(useRead('dashboard', today), useRead('lowStockCount'))}>
        {([dashboard, lowStock]) => (
          <>
            <TileGrid shown={tiles(dashboard, lowStock, format)} />
            <MoneyCard
              title="Owed to you"
              rows={dashboard.waiting}
              aside={<Button kind="quiet" label="See all" onPress={() => go.navigate('Owed')} />}
            />
            <MoneyCard title="Deposits to come" rows={dashboard.depositsAwaited} />
            <MoneyCard title="To refund" rows={dashboard.toRefund} />
            <Shortcuts />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%' },
});

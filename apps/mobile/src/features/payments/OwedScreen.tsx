import { type ReactElement, useMemo } from 'react';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { FigureBlock } from '@/components/Figures';
import { Row } from '@/components/layout';
import { NothingHere } from '@/components/NothingHere';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { countOf } from '@/components/words';
import { useFormat } from '@/data/business';
import { useRead } from '@/data/store';
import { useToday } from '@/data/today';
import { OwedLine } from './components/OwedLine';
import { owedItems, totalOwed } from './owed-view';

export function OwedScreen(): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { data: rows, error, refetch } = useRead('openInvoices', {});
  const items = useMemo(() => rows && owedItems(rows, today), [rows, today]);
  return (
    <Screen fixed title="Owed to you">
      <CardList
        query={{ data: items, error, refetch }}
        keyOf={(item) => item.id}
        typeOf={(item) => item.type}
        header={
          rows && (
            <Card edge="accent">
              <FigureBlock type="hero" label="Total owed" value={format.money(totalOwed(rows))} />
              <Text tone="second">{countOf(rows.length, 'open invoice')}</Text>
            </Card>
          )
        }
        render={(item) =>
          item.type === 'invoice' ? (
            <Card>
              <OwedLine row={item.row} />
            </Card>
          ) : (
            <Row apart testID="age-group">
              <Text type="heading" role="heading" aria-level={2}>
                {item.name}
              </Text>
              <Text figures type="label" tone="second">
                {format.money(item.total)}
              </Text>
            </Row>
          )
        }
        empty={
          <NothingHere
            icon="checkmark-done-outline"
            title="Nobody owes you"
            message="Invoices with a balance show here, overdue first."
          />
        }
      />
    </Screen>
  );
}

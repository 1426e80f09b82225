import { type ReactElement, useState } from 'react';
import { Button, RoundButton } from '@/components/Button';
import { CardButton } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { FigureStrip } from '@/components/Figures';
import { NoMatches, NothingHere } from '@/components/NothingHere';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { Text } from '@/components/Text';
import { useFormat } from '@/data/business';
import { usePagedRead } from '@/data/store';
import { ONCE, useGo } from '@/navigation/routes';
import { newId } from '@/platform/ids';

export function ClientsScreen(): ReactElement {
  const go = useGo();
  const { money } = useFormat();
  const [search, setSearch] = useState('');
  const create = (): void => go.navigate('ClientForm', { id: newId() });
  return (
    <Screen
      fixed
      title="Clients"
      tools={<RoundButton filled label="New client" icon="add" onPress={create} />}
    >
      <CardList
        query={usePagedRead('clients', { search })}
        keyOf={({ client }) => client.id}
        header={<SearchBox label="Search by name" value={search} onChange={setSearch} />}
        render={({ client, spent, owed }) => (
          <CardButton testID="client-card" onPress={() => go.navigate('Client', { id: client.id }, ONCE)}>
            <Text type="strong">{client.name}</Text>
            <FigureStrip
              figures={[
                { label: 'Total spend', value: money(spent) },
                { label: 'Owes', value: money(owed), tone: owed > 0 ? 'warning' : 'text' },
              ]}
            />
          </CardButton>
        )}
        empty={
          search === '' ? (
            <NothingHere icon="people-outline" title="No clients yet" message="A name is enough to start.">
              <Button label="Add your first client" onPress={create} />
            </NothingHere>
          ) : (
            <NoMatches />
          )
        }
      />
    </Screen>
  );
}

import type { DocumentKind } from '@baker/domain';
import type { ClientAccount } from '@baker/store';
import type { ReactElement } from 'react';
import { Button, PillAction, RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { FigureBlock, FigureLine } from '@/components/Figures';
import { NothingHere } from '@/components/NothingHere';
import { confirm } from '@/components/overlays';
import { Screen, ScreenOf } from '@/components/Screen';
import { useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { usePagedRead, useRead, useRun } from '@/data/store';
import { DocumentCard } from '@/features/documents';
import { openPayment, openSpread } from '@/features/payments';
import { type RouteProps, useGo } from '@/navigation/routes';
import { newId } from '@/platform/ids';

function AccountCards({
  account: { client, owed, spent, toRefund },
}: {
  account: ClientAccount;
}): ReactElement {
  const { money } = useFormat();
  const contact = Object.entries({
    Phone: client.phone,
    Email: client.email,
    Address: client.address,
    Notes: client.notes,
  });
  return (
    <>
      <Card edge="accent" testID="client-figures">
        <FigureBlock type="hero" label="Owes" value={money(owed)} />
        <FigureLine label="Total spend" value={money(spent)} />
        {toRefund > 0 && <FigureLine label="To refund" value={money(toRefund)} tone="warning" />}
      </Card>
      {contact.some(([, value]) => value !== undefined) && (
        <Card>
          {contact.map(
            ([label, value]) => value && <FigureBlock key={label} type="body" label={label} value={value} />,
          )}
        </Card>
      )}
    </>
  );
}

function ClientCards({ account }: { account: ClientAccount }): ReactElement {
  const go = useGo();
  const run = useRun();
  const attempt = useAttempt();
  const { money } = useFormat();
  const { client } = account;
  const documents = usePagedRead('documents', { clientId: client.id });
  const [firstOpen, secondOpen] = useRead('openInvoices', { clientId: client.id, limit: 2 }).data ?? [];
  const write = (kind: DocumentKind) => () =>
    go.navigate('DocumentForm', { id: newId(), kind, clientId: client.id });

  const hasDocuments = documents.data?.length !== 0;

  const remove = async (): Promise<void> => {
    const question = hasDocuments
      ? {
          title: `Archive ${client.name}?`,
          message: `They leave your client list. Their invoices stay${account.owed > 0 ? `, and they still owe ${money(account.owed)}` : ''}. Open one to restore them.`,
          yes: 'Archive',
        }
      : { title: `Delete ${client.name}?`, message: 'This cannot be undone.', yes: 'Delete' };
    if (!(await confirm({ ...question, danger: true }))) return;
    await run('deleteClient', client.id);
    go.goBack();
  };

  return (
    <Screen
      fixed
      title={client.name}
      subtitle={client.deletedAt === undefined ? undefined : 'Archived'}
      tools={
        <>
          <RoundButton
            label="Edit client"
            icon="create-outline"
            onPress={() => go.navigate('ClientForm', { id: client.id })}
          />
          {client.deletedAt === undefined ? (
            <RoundButton
              label={hasDocuments ? 'Archive client' : 'Delete client'}
              icon={hasDocuments ? 'archive-outline' : 'trash-outline'}
              onPress={() => attempt(remove)}
            />
          ) : (
            <Button
              kind="quiet"
              label="Restore"
              onPress={() => attempt(() => run('saveClient', { ...client, deletedAt: undefined }))}
            />
          )}
        </>
      }
      actions={
        <>
          <PillAction icon="pricetag-outline" label="Quote" onPress={write('quote')} />
          {firstOpen && (
            <PillAction icon="document-text-outline" label="Invoice" onPress={write('invoice')} />
          )}
          {firstOpen ? (
            <Button
              grow
              label="Record payment"
              onPress={() => (secondOpen ? openSpread(client) : openPayment(firstOpen.id))}
            />
          ) : (
            <Button grow label="New invoice" onPress={write('invoice')} />
          )}
        </>
      }
    >
      <CardList
        query={documents}
        keyOf={(row) => row.id}
        header={<AccountCards account={account} />}
        render={(row) => <DocumentCard row={row} />}
        empty={
          <NothingHere
            icon="document-text-outline"
            title="No quotes or invoices yet"
            message="Write the first one below."
          />
        }
      />
    </Screen>
  );
}

export function ClientScreen({ route: { params } }: RouteProps<'Client'>): ReactElement {
  return (
    <ScreenOf title="Client" query={useRead('client', params.id)}>
      {(account) =>
        account ? (
          <ClientCards account={account} />
        ) : (
          <Screen title="Not found">
            <NothingHere
              icon="person-outline"
              title="This client is not on this phone"
              message="Go back to choose another."
            />
          </Screen>
        )
      }
    </ScreenOf>
  );
}

import type { DocumentDetail } from '@baker/store';
import type { ReactElement } from 'react';
import { Button, RoundButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { openSheet } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { Sheet, SheetLinks } from '@/components/Sheet';
import { BalanceCard, EntriesCard } from '@/features/payments';
import { type RouteProps, useGo } from '@/navigation/routes';
import { actionPlan } from './action-plan';
import { ActionPill } from './components/ActionPill';
import { ItemsCard, ParticularsCard } from './components/DetailCards';
import { DocumentScreenOf } from './components/DocumentScreenOf';
import { useDocumentActions } from './useDocumentActions';

function DocumentCards({ detail }: { detail: DocumentDetail }): ReactElement {
  const go = useGo();
  const { statement, client, partner } = detail;
  const { id, number } = statement.document;
  const plan = actionPlan(statement);
  const actions = useDocumentActions(detail);
  const openMenu = (): void =>
    openSheet(
      <Sheet title={number} subtitle={client.name}>
        <SheetLinks links={plan.menu.map((name) => actions[name])} />
      </Sheet>,
    );

  return (
    <Screen
      title={number}
      subtitle={client.name}
      tools={
        <>
          <RoundButton
            label="Preview PDF"
            icon="eye-outline"
            onPress={() => go.navigate('Preview', { id })}
          />
          {plan.menu.length > 0 && (
            <RoundButton label="More actions" icon="ellipsis-horizontal" onPress={openMenu} />
          )}
        </>
      }
      actions={<ActionPill plan={plan} actions={actions} />}
    >
      <BalanceCard statement={statement} />
      {statement.status === 'converted' ? (
        <Notice
          tone="second"
          message={`This quote became ${partner?.document.number ?? 'an invoice'}. Any deposit counts there.`}
        />
      ) : (
        <EntriesCard statement={statement}>
          {plan.underPayments && <Button kind="secondary" {...actions[plan.underPayments]} />}
        </EntriesCard>
      )}
      <ItemsCard statement={statement} />
      <ParticularsCard detail={detail} />
    </Screen>
  );
}

export function DocumentScreen({ route }: RouteProps<'Document'>): ReactElement {
  return (
    <DocumentScreenOf id={route.params.id}>{(detail) => <DocumentCards detail={detail} />}</DocumentScreenOf>
  );
}

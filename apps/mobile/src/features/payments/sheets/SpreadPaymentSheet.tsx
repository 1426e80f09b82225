import { checkNotFuture, type Client, type PaymentMethod, spreadShares, trial } from '@baker/domain';
import type { DocumentRow } from '@baker/store';
import { type ReactElement, useState } from 'react';
import { AmountRow } from '@/components/AmountRow';
import { Button } from '@/components/Button';
import { FigureLine } from '@/components/Figures';
import { both, dataOf, NotLoaded } from '@/components/Loaded';
import { closeSheet } from '@/components/overlays';
import { Sheet } from '@/components/Sheet';
import { toastDone } from '@/components/toast';
import { useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { useRead, useRun } from '@/data/store';
import { MoneyEntry } from '@/forms/TextEntry';
import { HandoverDetails, HandoverSheet } from '../components/HandoverSheet';
import { spreadView, totalOwed } from '../spread-view';
import { type TippedHandover, useHandover } from '../useHandover';

const TITLE = 'Spread a payment';

function SpreadForm(props: {
  client: Client;
  invoices: DocumentRow[];
  lastMethod: PaymentMethod;
}): ReactElement {
  const { client, lastMethod } = props;
  const format = useFormat();
  const run = useRun();
  const attempt = useAttempt();
  // Held as they were, so that the shares do not jump while the saved sheet slides away.
  const [invoices] = useState(props.invoices);
  const handover = useHandover({ amount: totalOwed(invoices), method: lastMethod });
  const { typed } = handover;
  const { result, refusal } = trial(typed, ({ amount, paidOn }) => {
    checkNotFuture(paidOn, handover.moment);
    return spreadShares(
      amount,
      invoices.map(({ owed }) => owed),
    );
  });
  const view = spreadView(invoices, result, format);

  const save = async (payment: TippedHandover): Promise<void> => {
    await run('spreadPayment', { clientId: client.id, payment });
    closeSheet();
    toastDone(`${format.money(payment.amount)} recorded for ${client.name}`, () =>
      attempt(() => run('removeSpreadPayment', { clientId: client.id, spreadId: payment.id })),
    );
  };

  return (
    <HandoverSheet
      title={TITLE}
      subtitle={`${client.name}, earliest due first`}
      handover={handover}
      refusal={refusal}
      waysOut={
        refusal?.code === 'above-owed' && (
          <Button
            kind="secondary"
            label={`Record ${format.money(refusal.amount)} only`}
            onPress={() => handover.submit((payment) => save({ ...payment, amount: refusal.amount }))}
          />
        )
      }
      outcome={<FigureLine strong label="Owes after" value={view.owedAfter} />}
      saveLabel={`Record ${typed ? format.money(typed.amount) : 'payment'}`}
      onSave={() => handover.submit(save)}
      lead={<MoneyEntry large name="amount" label="Amount" />}
    >
      {view.shares.map(({ id, number, due, share, left }) => (
        <AmountRow key={id} testID="share" title={number} detail={due} amount={share} outcome={left} />
      ))}
      <HandoverDetails />
    </HandoverSheet>
  );
}

export function SpreadPaymentSheet({ client }: { client: Client }): ReactElement {
  const query = both(useRead('openInvoices', { clientId: client.id }), useRead('lastMethod'));
  const loaded = dataOf(query);
  if (loaded) return <SpreadForm client={client} invoices={loaded[0]} lastMethod={loaded[1]} />;
  return (
    <Sheet title={TITLE}>
      <NotLoaded query={query} />
    </Sheet>
  );
}

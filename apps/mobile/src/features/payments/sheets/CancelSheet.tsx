import { moneyIfKnown } from '@/components/words';
import { figuresAfter, type Handover, trial } from '@baker/domain';
import { type ReactElement, useState } from 'react';
import { Choices } from '@/components/Choices';
import { FigureLine } from '@/components/Figures';
import { closeSheet } from '@/components/overlays';
import { Text } from '@/components/Text';
import { toastDone } from '@/components/toast';
import { useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { useRun } from '@/data/store';
import { MoneyEntry } from '@/forms/TextEntry';
import { HandoverDetails, HandoverSheet } from '../components/HandoverSheet';
import { useHandover } from '../useHandover';
import type { DocumentSheetProps } from './SheetFor';

type Settlement = 'keep' | 'refund' | 'split';
const SETTLEMENTS = [
  { value: 'keep', label: 'Keep it' },
  { value: 'refund', label: 'Refund it' },
  { value: 'split', label: 'Split it' },
] as const;

/** Voids an invoice or declines a quote, and settles what was paid on it. */
export function CancelSheet({ detail, subtitle, lastMethod }: DocumentSheetProps): ReactElement {
  const format = useFormat();
  const run = useRun();
  const attempt = useAttempt();
  const { ledger, document, figures } = detail.statement;
  const [paid] = useState(figures.paid);
  const [settlement, setSettlement] = useState<Settlement>('keep');
  const handover = useHandover({ method: lastMethod });
  const refunds = settlement !== 'keep';
  const { result, refusal } = trial(refunds ? handover.typed : undefined, (refund) =>
    figuresAfter(ledger, { do: 'refund', ...refund }, handover.moment),
  );
  const title = document.kind === 'quote' ? 'Decline quote' : 'Void invoice';

  const choose = (chosen: Settlement): void => {
    setSettlement(chosen);
    if (chosen === 'refund') handover.setAmount(paid);
    else handover.form.setValue('amount', '');
  };
  const save = async (refund?: Handover): Promise<void> => {
    await run('cancelDocument', { documentId: document.id, refund });
    closeSheet();
    toastDone(`${document.number} is ${document.kind === 'quote' ? 'declined' : 'void'}`);
  };
  const kept = refunds ? result?.paid : paid;

  return (
    <HandoverSheet
      title={title}
      subtitle={subtitle}
      handover={handover}
      refusal={refusal}
      outcome={paid > 0 && <FigureLine strong label="You keep" value={moneyIfKnown(kept, format)} />}
      danger
      saveLabel={title}
      onSave={() => (refunds ? handover.submit(save) : attempt(save))}
      lead={
        <>
          <Text tone="second">
            {paid > 0
              ? `Nothing more will be owed. What happens to the ${format.money(paid)} already paid?`
              : 'Nothing will be owed. It keeps its number, and you can reopen it.'}
          </Text>
          {paid > 0 && (
            <Choices label="What was paid" choices={SETTLEMENTS} value={settlement} onChange={choose} />
          )}
          {settlement === 'split' && <MoneyEntry large name="amount" label="Amount to refund" />}
          {settlement === 'refund' && <FigureLine label="Amount to refund" value={format.money(paid)} />}
        </>
      }
    >
      {refunds && <HandoverDetails />}
    </HandoverSheet>
  );
}

import { METHOD_NAMES, PAYMENT_METHODS, type Refusal } from '@baker/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Pair } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/data/business';
import { DayEntry, PickerEntry } from '@/forms/ChoiceEntry';
import { MoneyEntry, TextEntry } from '@/forms/TextEntry';
import type { HandoverForm } from '../useHandover';

const METHODS = PAYMENT_METHODS.map((value) => ({ value, label: METHOD_NAMES[value] }));

interface Props {
  title: string;
  subtitle: string;
  handover: HandoverForm;
  /** Why what is typed would be refused. */
  refusal: Refusal | undefined;
  /** Offers that answer the refusal. */
  waysOut?: ReactNode;
  /** What saving would lead to. It stays in sight above the keyboard, unless there is a problem to show. */
  outcome: ReactNode;
  action: ReactNode;
  children: ReactNode;
}

export function HandoverSheet({
  title,
  subtitle,
  handover,
  refusal,
  waysOut,
  outcome,
  action,
  children,
}: Props): ReactElement {
  const format = useFormat();
  // An amount that is only 0 so far is on its way to 0.50, and is not yet a mistake.
  const typedProblem = refusal?.code === 'not-positive' ? undefined : refusal?.describe(format.money);
  const problem = typedProblem ?? handover.failure;
  return (
    <FormProvider {...handover.form}>
      <Sheet
        title={title}
        subtitle={subtitle}
        changed={handover.changed}
        foot={
          <>
            {problem === undefined ? (
              outcome
            ) : (
              <Notice tone="bad" message={problem}>
                {waysOut}
              </Notice>
            )}
            {action}
          </>
        }
      >
        {children}
      </Sheet>
    </FormProvider>
  );
}

/** The method and the date, with the tip and the note one tap away. */
export function HandoverDetails({
  withTip,
  startOpen = false,
}: {
  withTip?: boolean;
  startOpen?: boolean;
}): ReactElement {
  const [isOpen, setOpen] = useState(startOpen);
  return (
    <>
      <Pair>
        <PickerEntry name="method" label="Method" choices={METHODS} />
        <DayEntry name="paidOn" label="Date" />
      </Pair>
      {isOpen ? (
        <>
          {withTip && (
            <MoneyEntry name="tip" label="Tip" hint="On top of the amount. It does not lower the balance." />
          )}
          <TextEntry name="note" label="Note" hint="For you only. It is not printed." />
        </>
      ) : (
        <Button
          kind="quiet"
          icon="add"
          label={withTip ? 'Add a tip or a note' : 'Add a note'}
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
}

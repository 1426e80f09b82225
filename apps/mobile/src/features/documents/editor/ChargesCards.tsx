import { documentTotals, shareOf, type Totals, type Trial, trial, type Money, toMoney } from '@baker/domain';
import type { ReactElement } from 'react';
import { useWatch, useFormContext } from 'react-hook-form';
import { Card } from '@/components/Card';
import { FigureLine, PillFigure } from '@/components/Figures';
import { Pair } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/data/business';
import { DayEntry, SegmentEntry } from '@/forms/ChoiceEntry';
import { MoneyEntry, NumberEntry } from '@/forms/TextEntry';
import { TotalsLines } from '../components/TotalsLines';
import { asksForDeposit, type DocumentForm, type TypedDocument } from './document-form';

interface Props {
  schema: DocumentForm['charges'];
}

interface LiveFigures extends Totals {
  taxPct: string;
  deposit: Money;
  /** More was typed than there is to take it from. */
  capped: Record<'discount' | 'deposit', boolean>;
}

function useLiveTotals({ schema }: Props): Trial<LiveFigures> {
  const { currency } = useFormat();
  const [lines, discount, taxPct, shipping, deposit] = useWatch<TypedDocument>({
    name: ['lines', 'discount', 'taxPct', 'shipping', 'deposit'],
  });
  return trial(schema.safeParse({ lines, discount, taxPct, shipping, deposit }).data, (charges) => {
    const totals = documentTotals(charges, currency);
    const { type, value } = charges.deposit;
    return {
      ...totals,
      taxPct: charges.taxPct,
      deposit: shareOf(totals.total, type, value, currency),
      capped: {
        discount: charges.discountType === 'amount' && toMoney(charges.discountValue) > totals.subtotal,
        deposit: type === 'amount' && toMoney(value) > totals.total,
      },
    };
  });
}

export function LiveTotal(props: Props): ReactElement {
  const format = useFormat();
  const { result } = useLiveTotals(props);
  return <PillFigure label="Total" value={result ? format.money(result.total) : '—'} />;
}

function LiveTotalsLines(props: Props): ReactElement {
  const format = useFormat();
  const { result, refusal } = useLiveTotals(props);
  if (result)
    return (
      <>
        {result.capped.discount && (
          <Notice
            tone="warning"
            message={`The discount is more than the subtotal, so only ${format.money(result.discount)} comes off.`}
          />
        )}
        <TotalsLines totals={result} taxPct={result.taxPct} />
      </>
    );
  return (
    <Text tone="muted">
      {refusal?.describe(format.money) ?? 'The total shows once every number can be read.'}
    </Text>
  );
}

function LiveDeposit(props: Props): ReactElement {
  const format = useFormat();
  const { result } = useLiveTotals(props);
  return (
    <>
      {result?.capped.deposit && (
        <Notice tone="warning" message="The deposit is more than the total, so the whole total is asked." />
      )}
      <FigureLine label="Deposit asked" value={result ? format.money(result.deposit) : '—'} />
    </>
  );
}

function ShareFields({ name, label }: { name: 'discount' | 'deposit'; label: string }): ReactElement {
  const format = useFormat();
  const { trigger } = useFormContext<TypedDocument>();
  const isPercent = useWatch<TypedDocument>({ name: `${name}.type` }) === 'pct';
  return (
    <Pair narrow>
      <NumberEntry
        name={`${name}.value`}
        label={label}
        before={isPercent ? undefined : format.currencySign}
        after={isPercent ? '%' : undefined}
      />
      <SegmentEntry
        name={`${name}.type`}
        label={`${label} as`}
        onChosen={() => void trigger(`${name}.value`)}
        choices={[
          { value: 'pct', label: '%' },
          { value: 'amount', label: 'Amount' },
        ]}
      />
    </Pair>
  );
}

export function TotalCard(props: Props): ReactElement {
  return (
    <Card title="Total">
      <ShareFields name="discount" label="Discount" />
      <Pair narrow>
        <NumberEntry name="taxPct" label="Tax" after="%" />
        <MoneyEntry name="shipping" label="Shipping" />
      </Pair>
      <LiveTotalsLines {...props} />
    </Card>
  );
}

export function DepositCard(props: Props): ReactElement {
  const asks = useWatch<TypedDocument, 'deposit.value', TypedDocument, boolean>({
    name: 'deposit.value',
    compute: asksForDeposit,
  });
  return (
    <Card title="Ask for a deposit">
      <ShareFields name="deposit" label="Deposit" />
      {asks && (
        <>
          <DayEntry name="depositDueDate" label="Deposit due by" />
          <LiveDeposit {...props} />
        </>
      )}
    </Card>
  );
}

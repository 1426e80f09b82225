import { type DayRange, field, METHOD_NAMES, periodAround, type TakingsRow } from '@baker/domain';
import { takingsCsv } from '@baker/paperwork';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { AmountRow } from '@/components/AmountRow';
import { Button } from '@/components/Button';
import { Card, CardButton } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { Choices } from '@/components/Choices';
import { FigureBlock, FigureStrip } from '@/components/Figures';
import { Pair } from '@/components/layout';
import { Loaded } from '@/components/Loaded';
import { NothingHere } from '@/components/NothingHere';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toastFailure } from '@/components/toast';
import { dotted } from '@/components/words';
import { useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { usePagedRead, useRead, useStore } from '@/data/store';
import { useToday } from '@/data/today';
import { DayEntry } from '@/forms/ChoiceEntry';
import { ONCE, useGo } from '@/navigation/routes';
import { shareCsv } from '@/platform/share';
import { type Period, PERIODS } from './periods';

function rangeProblem({ from, to }: DayRange): string | undefined {
  if (![from, to].every((day) => field.day.safeParse(day).success)) return 'Choose both dates.';
  return from > to ? 'The first date is after the last.' : undefined;
}

function PeriodTotals({ range }: { range: DayRange }): ReactElement {
  const format = useFormat();
  return (
    <Card edge="accent">
      <Loaded query={useRead('takingsTotals', range)}>
        {({ revenue, payments, refunds, tips }) => (
          <>
            <FigureBlock type="hero" label="Revenue" value={format.money(revenue)} />
            <Text tone="second">{`${format.day(range.from)} to ${format.day(range.to)}`}</Text>
            <FigureStrip
              figures={[
                { label: 'Payments', value: format.money(payments) },
                { label: 'Refunds', value: format.money(refunds) },
                { label: 'Tips', value: format.money(tips) },
              ]}
            />
          </>
        )}
      </Loaded>
    </Card>
  );
}

function TakingsCard({ row }: { row: TakingsRow }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const isRefund = row.refund > 0;
  return (
    <CardButton testID="takings-row" onPress={() => go.navigate('Document', { id: row.documentId }, ONCE)}>
      <AmountRow
        title={row.clientName}
        detail={dotted(format.day(row.paidOn), METHOD_NAMES[row.method], row.number)}
        amount={format.money(isRefund ? -row.refund : row.amount)}
        outcome={isRefund ? 'Refund' : row.tip > 0 ? `${format.money(row.tip)} tip` : undefined}
      />
    </CardButton>
  );
}

export function PaymentsScreen(): ReactElement {
  const store = useStore();
  const format = useFormat();
  const today = useToday();
  const attempt = useAttempt();
  const [period, setPeriod] = useState<Period>('thisMonth');
  const custom = useForm<DayRange>({ defaultValues: { from: periodAround(today, 'month').from, to: today } });
  const [from, to] = useWatch({ control: custom.control, name: ['from', 'to'] });
  const range = PERIODS.find(({ value }) => value === period)?.range?.(today) ?? { from, to };
  const problem = rangeProblem(range);

  const exportCsv = async (): Promise<void> => {
    if (problem !== undefined) return toastFailure(problem);
    const newestFirst = await store.query('takings', range);
    if (newestFirst.length === 0) return toastFailure('There are no payments in this period to export.');
    await shareCsv(takingsCsv(newestFirst.reverse(), range, format));
  };

  return (
    <Screen
      fixed
      title="Payments"
      actions={<Button grow icon="download-outline" label="Export CSV" onPress={() => attempt(exportCsv)} />}
    >
      <CardList
        query={usePagedRead('takings', range)}
        keyOf={(row) => row.entryId}
        header={
          <>
            <Choices look="chips" label="Period" choices={PERIODS} value={period} onChange={setPeriod} />
            {period === 'custom' && (
              <FormProvider {...custom}>
                <Pair>
                  <DayEntry name="from" label="From" />
                  <DayEntry name="to" label="To" />
                </Pair>
              </FormProvider>
            )}
            {problem === undefined ? <PeriodTotals range={range} /> : <Notice tone="bad" message={problem} />}
          </>
        }
        render={(row) => <TakingsCard row={row} />}
        empty={
          <NothingHere
            icon="cash-outline"
            title="No payments in this period"
            message="Choose another period, or record a payment on an invoice."
          />
        }
      />
    </Screen>
  );
}

import { type Day, dayAndTimeOf, field, type Money, Refusal, usualEndDate } from '@baker/domain';
import type { DocumentDetail, DocumentDraft, QueryResult } from '@baker/store';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pair } from '@/components/layout';
import { both } from '@/components/Loaded';
import { confirm } from '@/components/overlays';
import { ScreenOf } from '@/components/Screen';
import { useBusiness, useFormat } from '@/data/business';
import { useEditing, useRead, useRun } from '@/data/store';
import { useToday } from '@/data/today';
import { DayEntry } from '@/forms/ChoiceEntry';
import { ClientEntry } from '@/forms/ClientEntry';
import { FormScreen } from '@/forms/FormScreen';
import { TextEntry } from '@/forms/TextEntry';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useSubmit } from '@/forms/useSubmit';
import { type RouteProps, type Routes, useGo } from '@/navigation/routes';
import { DepositCard, LiveTotal, TotalCard } from './ChargesCards';
import { documentForm } from './document-form';
import { LinesCard } from './LinesCard';
import { LiveFiguresProvider } from './live-figures';
import { OrderDayOffer } from './OrderDayOffer';
import { ProfitCard } from './ProfitCard';
import { blankDocument, documentForOrder, type TypedDocument, typedDocument } from './typed-document';

interface Props {
  params: Routes['DocumentForm'];
  detail: DocumentDetail | null;
  fromOrder: QueryResult<'draftFromOrder'>;
}

function DocumentEditor({ params, detail, fromOrder }: Props): ReactElement {
  const go = useGo();
  const run = useRun();
  const surroundings = { business: useBusiness(), today: useToday(), format: useFormat() };
  const { business, format } = surroundings;
  const [opened] = useState(detail?.statement);
  const kind = opened?.document.kind ?? (params.kind === 'quote' ? 'quote' : 'invoice');
  const schemas = useMemo(() => documentForm(params.id, kind, format), [params.id, kind, format]);
  const [defaultValues] = useState(() => {
    if (opened) return typedDocument(opened.document, surroundings);
    if (fromOrder) return documentForOrder(kind, fromOrder, surroundings);
    return blankDocument(kind, params.clientId ?? '', surroundings);
  });
  const [link] = useState(!opened && fromOrder ? { orderId: params.orderId } : {});
  const dayOfOrder = detail?.order ? dayAndTimeOf(detail.order.dueAt).day : fromOrder?.dueDay;
  const form = useForm<TypedDocument, unknown, DocumentDraft>({
    mode: 'onTouched',
    resolver: zodResolver(schemas.whole),
    defaultValues,
  });
  const saving = useSubmit(form);
  const leave = useLeaveGuard(form.formState.isDirty);
  const isUnissuedInvoice = kind === 'invoice' && (opened?.status ?? 'draft') === 'draft';

  const write = async (draft: DocumentDraft, keepAsDraft: boolean, agreedToRefund?: Money): Promise<void> => {
    try {
      await run('saveDocument', {
        draft: { ...draft, ...link },
        keepAsDraft,
        agreedToRefund,
        isEdit: !!opened,
      });
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== 'total-below-paid') throw error;
      const question = {
        title: `Leave ${format.money(error.amount)} to refund?`,
        message: error.describe(format.money),
        yes: 'Save the new total',
      };
      return (await confirm(question)) ? write(draft, keepAsDraft, error.amount) : undefined;
    }
    leave(opened ? undefined : () => go.replace('Document', { id: draft.id }));
  };

  const save = async (draft: DocumentDraft, keepAsDraft = false): Promise<void> => {
    if (opened && opened.figures.paid > 0 && draft.clientId !== opened.document.clientId) {
      const message = `The ${format.money(opened.figures.paid)} paid by ${detail?.client.name ?? 'this client'} will count as paid by the new client, on receipts and in the export too.`;
      if (!(await confirm({ title: 'Move the payments too?', message, yes: 'Change the client' }))) return;
    }
    await write(draft, keepAsDraft);
  };

  // The due date follows the issue date until the baker has chosen one.
  const moveEndDate = (day: Day, before: Day): void => {
    if (![day, before].every((each) => field.day.safeParse(each).success)) return;
    if (form.getValues('endDate') === usualEndDate(kind, before, business)) {
      form.setValue('endDate', usualEndDate(kind, day, business), { shouldValidate: true });
    }
  };

  return (
    <LiveFiguresProvider control={form.control} schema={schemas.charges}>
      <FormScreen
        title={opened ? `Edit ${opened.document.number}` : `New ${kind}`}
        form={form}
        saving={saving}
        saveLabel={`Save ${kind}`}
        summary={<LiveTotal />}
        onSave={(draft) => save(draft)}
      >
        <Card>
          <ClientEntry chosenId={defaultValues.clientId || undefined} />
          <Pair>
            <DayEntry name="issueDate" label="Issue date" onChosen={moveEndDate} />
            <DayEntry name="endDate" label={kind === 'quote' ? 'Valid until' : 'Due date'} />
          </Pair>
          {kind === 'invoice' && dayOfOrder !== undefined && <OrderDayOffer orderDay={dayOfOrder} />}
        </Card>
        <LinesCard />
        <TotalCard />
        <ProfitCard />
        <DepositCard />
        <Card title="Terms and notes">
          <TextEntry
            multiline
            name="terms"
            label="Payment terms"
            placeholder="The deposit holds your date."
          />
          <TextEntry multiline name="notes" label="Notes" hint="Both are printed for your client." />
        </Card>
        {isUnissuedInvoice && (
          <Button
            kind="secondary"
            label="Save as draft"
            onPress={() => saving.submit((draft) => save(draft, true))}
          />
        )}
      </FormScreen>
    </LiveFiguresProvider>
  );
}

export function DocumentFormScreen({ route: { params } }: RouteProps<'DocumentForm'>): ReactElement {
  useEditing(params.id);
  const query = both(useRead('document', params.id), useRead('draftFromOrder', params.orderId));
  return (
    <ScreenOf title="Opening" query={query}>
      {([detail, fromOrder]) => <DocumentEditor params={params} detail={detail} fromOrder={fromOrder} />}
    </ScreenOf>
  );
}

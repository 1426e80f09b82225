import { type Day, field, type Money, Refusal } from '@baker/domain';
import type { DocumentDetail, DocumentDraft } from '@baker/store';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { Button, RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { namedChoices } from '@/components/Choices';
import { Pair, Row, Stack } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { ScreenOf } from '@/components/Screen';
import { useBusiness, useFormat } from '@/data/business';
import { useRead, useRun } from '@/data/store';
import { useToday } from '@/data/today';
import { DayEntry, PickerEntry } from '@/forms/ChoiceEntry';
import { FormScreen } from '@/forms/FormScreen';
import { BesideField } from '@/forms/Labelled';
import { TextEntry } from '@/forms/TextEntry';
import { useCreated } from '@/forms/useCreated';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useSubmit } from '@/forms/useSubmit';
import { type RouteProps, type Routes, useGo } from '@/navigation/routes';
import { DepositCard, LiveTotal, TotalCard } from './ChargesCards';
import {
  blankDocument,
  documentForm,
  type TypedDocument,
  typedDocument,
  usualEndDate,
} from './document-form';
import { LinesCard } from './LinesCard';

function ClientField({ chosenId }: { chosenId?: string }): ReactElement {
  const go = useGo();
  const { setValue } = useFormContext<TypedDocument>();
  const { data: clients } = useRead('clientNames', chosenId);
  const choices = useMemo(() => namedChoices(clients ?? []), [clients]);
  const newClientId = useCreated(clients ?? [], ({ id }) =>
    setValue('clientId', id, { shouldDirty: true, shouldValidate: true }),
  );
  return (
    <Row top gap="sm">
      <Stack grow>
        <PickerEntry name="clientId" label="Client" choices={choices} />
      </Stack>
      <BesideField>
        <RoundButton
          filled
          label="New client"
          icon="person-add-outline"
          onPress={() => go.navigate('ClientForm', { id: newClientId() })}
        />
      </BesideField>
    </Row>
  );
}

function DocumentEditor({
  params,
  detail,
}: {
  params: Routes['DocumentForm'];
  detail: DocumentDetail | null;
}): ReactElement {
  const go = useGo();
  const run = useRun();
  const surroundings = { business: useBusiness(), today: useToday(), format: useFormat() };
  const { business, format } = surroundings;
  const [opened] = useState(detail?.statement);
  const kind = opened?.document.kind ?? (params.kind === 'quote' ? 'quote' : 'invoice');
  const schemas = useMemo(() => documentForm(params.id, kind, format), [params.id, kind, format]);
  const [defaultValues] = useState(() =>
    opened
      ? typedDocument(opened.document, surroundings)
      : blankDocument(kind, params.clientId ?? '', surroundings),
  );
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
      await run('saveDocument', { draft, keepAsDraft, agreedToRefund });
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
    <FormScreen
      title={opened ? `Edit ${opened.document.number}` : `New ${kind}`}
      form={form}
      saving={saving}
      saveLabel={`Save ${kind}`}
      summary={<LiveTotal schema={schemas.charges} />}
      onSave={(draft) => save(draft)}
    >
      <Card>
        <ClientField chosenId={opened?.document.clientId ?? params.clientId} />
        <Pair>
          <DayEntry name="issueDate" label="Issue date" onChosen={moveEndDate} />
          <DayEntry name="endDate" label={kind === 'quote' ? 'Valid until' : 'Due date'} />
        </Pair>
      </Card>
      <LinesCard />
      <TotalCard schema={schemas.charges} />
      <DepositCard schema={schemas.charges} />
      <Card title="Terms and notes">
        <TextEntry multiline name="terms" label="Payment terms" placeholder="The deposit holds your date." />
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
  );
}

export function DocumentFormScreen({ route: { params } }: RouteProps<'DocumentForm'>): ReactElement {
  return (
    <ScreenOf title="Edit" query={useRead('document', params.id)}>
      {(detail) => <DocumentEditor params={params} detail={detail} />}
    </ScreenOf>
  );
}

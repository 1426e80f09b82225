import { field, orderSchema, standingDocument } from '@baker/domain';
import type { OrderDetail, OrderDraft } from '@baker/store';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Pair } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { ScreenOf } from '@/components/Screen';
import { useFormat } from '@/data/business';
import { useEditing, useRead, useRun } from '@/data/store';
import { useToday } from '@/data/today';
import { DayEntry, SegmentEntry, TimeEntry } from '@/forms/ChoiceEntry';
import { ClientEntry } from '@/forms/ClientEntry';
import { FormScreen } from '@/forms/FormScreen';
import { TextEntry } from '@/forms/TextEntry';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useSubmit } from '@/forms/useSubmit';
import { type RouteProps, type Routes, useGo } from '@/navigation/routes';
import { FULFILMENT_NAMES } from '../order-view';
import { ItemsEntry } from './ItemsEntry';
import { blankOrder, orderForm, type TypedOrder, typedOrder } from './order-form';
import { PriceEntry } from './PriceEntry';

const FULFILMENTS = orderSchema.shape.fulfilment.options.map((value) => ({
  value,
  label: FULFILMENT_NAMES[value],
}));

function OrderEditor({
  params,
  detail,
}: {
  params: Routes['OrderForm'];
  detail: OrderDetail | null;
}): ReactElement {
  const go = useGo();
  const run = useRun();
  const format = useFormat();
  const today = useToday();
  const order = detail?.order;
  const standing = detail && standingDocument(detail.documents);
  const [isNew] = useState(order === undefined);
  const [defaultValues] = useState(() =>
    order
      ? typedOrder(order, format)
      : blankOrder(params.clientId ?? '', field.day.safeParse(params.day).data ?? today),
  );
  const schema = useMemo(() => orderForm(params.id, format), [params.id, format]);
  const form = useForm<TypedOrder, unknown, OrderDraft>({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues,
  });
  const saving = useSubmit(form);
  const leave = useLeaveGuard(form.formState.isDirty);
  const fulfilment = useWatch({ control: form.control, name: 'fulfilment' });

  const save = async (draft: OrderDraft): Promise<void> => {
    await run('saveOrder', draft);
    leave(isNew ? () => go.replace('Order', { id: draft.id }) : undefined);
  };

  return (
    <FormScreen
      title={isNew ? 'New order' : 'Edit order'}
      form={form}
      saving={saving}
      saveLabel="Save order"
      onSave={save}
    >
      <Card>
        <ClientEntry chosenId={defaultValues.clientId} />
        <TextEntry name="title" label="Title" placeholder="Birthday cake for Mia" />
        <TextEntry multiline name="description" label="Description" placeholder="Size, flavour and message" />
      </Card>
      <Card title="When and where">
        <Pair>
          <DayEntry name="day" label="Due date" />
          <TimeEntry name="time" label="Time" />
        </Pair>
        <SegmentEntry name="fulfilment" label="Delivery or pickup" choices={FULFILMENTS} />
        {fulfilment === 'delivery' && <TextEntry multiline name="deliveryAddress" label="Delivery address" />}
      </Card>
      <Card title="Items and price">
        <ItemsEntry />
        <PriceEntry />
        {standing && (
          <Notice
            tone="second"
            message={`${standing.number} stays at ${format.money(standing.total)}. Edit it too, to change what is charged or to whom.`}
          />
        )}
      </Card>
      <Card>
        <TextEntry multiline name="notes" label="Notes" hint="Only you see these." />
      </Card>
    </FormScreen>
  );
}

export function OrderFormScreen({ route: { params } }: RouteProps<'OrderForm'>): ReactElement {
  useEditing(params.id);
  return (
    <ScreenOf title="Order" query={useRead('order', params.id)}>
      {(detail) => <OrderEditor params={params} detail={detail} />}
    </ScreenOf>
  );
}

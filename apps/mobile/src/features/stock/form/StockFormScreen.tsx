import { measuresLike, STOCK_UNITS } from '@baker/domain';
import type { StockItemDraft, StockLevel } from '@baker/store';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pair } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { ScreenOf } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toastFailure } from '@/components/toast';
import { useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { useRead, useRun } from '@/data/store';
import { PickerEntry, SegmentEntry } from '@/forms/ChoiceEntry';
import { FormScreen } from '@/forms/FormScreen';
import { MoneyEntry, NumberEntry, TextEntry } from '@/forms/TextEntry';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useSubmit } from '@/forms/useSubmit';
import type { RouteProps } from '@/navigation/routes';
import { measureChoices } from '@/forms/measure-choices';
import { stockForm, type TypedStockItem, typedStockItem, fieldsAfterUnitChange } from './stock-form';

const KINDS = [
  { value: 'ingredient', label: 'Ingredient' },
  { value: 'supply', label: 'Supply' },
] as const;
const UNITS = measureChoices(STOCK_UNITS);

function StockEditor({ id, level }: { id: string; level: StockLevel | null }): ReactElement {
  const run = useRun();
  const format = useFormat();
  const attempt = useAttempt();
  const [opened] = useState(level);
  const schema = useMemo(() => stockForm(id, opened?.onHand !== undefined, format), [id, opened, format]);
  const form = useForm<TypedStockItem, unknown, StockItemDraft>({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues: typedStockItem(opened, format),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const unit = useWatch({ control: form.control, name: 'unit' });
  const packUnits = useMemo(() => measureChoices(measuresLike(unit)), [unit]);

  const remove = async (name: string): Promise<void> => {
    if (
      !(await confirm({
        title: `Delete ${name}?`,
        message: 'This cannot be undone.',
        yes: 'Delete',
        danger: true,
      }))
    )
      return;
    const { usedIn } = await run('deleteStockItem', id);
    if (usedIn.length === 0) leave();
    else toastFailure(`${name} is used in ${usedIn.join(', ')}. Take it out of those recipes first.`);
  };

  return (
    <FormScreen
      title={opened ? 'Edit stock item' : 'New stock item'}
      tools={
        opened && (
          <RoundButton
            label="Delete item"
            icon="trash-outline"
            onPress={() => attempt(() => remove(opened.item.name))}
          />
        )
      }
      form={form}
      saving={useSubmit(form)}
      saveLabel="Save item"
      onSave={(draft) => run('saveStockItem', draft).then(() => leave())}
    >
      <Card>
        <TextEntry name="name" label="Name" placeholder="Plain flour" />
        <SegmentEntry name="kind" label="Kind" choices={KINDS} />
        <PickerEntry
          name="unit"
          label="Kept in"
          choices={UNITS}
          onChosen={(_chosen, before) => {
            const typed = form.getValues();
            form.reset(
              { ...typed, ...fieldsAfterUnitChange(typed, before, format) },
              { keepDefaultValues: true },
            );
          }}
        />
      </Card>
      <Card title="What a pack costs">
        <Pair narrow>
          <NumberEntry name="packSize" label="Pack size" />
          <PickerEntry name="packUnit" label="Pack unit" choices={packUnits} />
        </Pair>
        <MoneyEntry name="packPrice" label="Pack price" />
      </Card>
      <Card title="In the cupboard">
        <Pair narrow>
          <NumberEntry name="onHand" label="On hand" after={unit} />
          <NumberEntry name="lowThreshold" label="Low at" after={unit} />
        </Pair>
      </Card>
      <Card title="Other measures">
        <Text type="caption" tone="muted">
          Only needed when a recipe mixes weight with cups or pieces. Weigh your own: a cup of flour can be
          114 to 145 g.
        </Text>
        <Pair narrow>
          <NumberEntry name="gramsPerCup" label="Grams per US cup" />
          <NumberEntry name="gramsEach" label="Grams each" />
        </Pair>
      </Card>
    </FormScreen>
  );
}

export function StockFormScreen({ route: { params } }: RouteProps<'StockForm'>): ReactElement {
  return (
    <ScreenOf title="Stock item" query={useRead('stockLevel', params.id)}>
      {(level) => <StockEditor id={params.id} level={level} />}
    </ScreenOf>
  );
}

import type { StockItem } from '@baker/domain';
import type { StockItemDraft, StockLevel } from '@baker/store';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { RoundButton } from '@/components/Button';
import { confirm } from '@/components/overlays';
import { ScreenOf } from '@/components/Screen';
import { useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { useEditing, useRead, useRun, useStore } from '@/data/store';
import { openInUse, usePriceNews } from '@/features/repricing';
import { FormScreen } from '@/forms/FormScreen';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useSubmit } from '@/forms/useSubmit';
import type { RouteProps, Routes } from '@/navigation/routes';
import { changeText, stockForm, type TypedStockItem, typedStockItem } from './stock-form';
import { StockFields } from './StockFields';

function StockEditor({
  id,
  level,
  ...given
}: Routes['StockForm'] & { level: StockLevel | null }): ReactElement {
  const store = useStore();
  const run = useRun();
  const format = useFormat();
  const attempt = useAttempt();
  const announce = usePriceNews();
  const [opened] = useState(level);
  const form = useForm<TypedStockItem, unknown, StockItemDraft>({
    mode: 'onTouched',
    resolver: (typed, ...rest) => zodResolver(stockForm(id, opened, typed.unit, format))(typed, ...rest),
    defaultValues: typedStockItem(opened, given, format),
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  const save = async (draft: StockItemDraft): Promise<void> => {
    const moves = await run('saveStockItem', draft);
    if (level) announce({ cause: changeText(level.item, draft.item, format), moves });
    leave();
  };

  const remove = async (item: StockItem): Promise<void> => {
    const uses = await store.query('stockItemUses', id);
    if (uses.length > 0) return openInUse(item.name, uses);
    const question = { title: `Delete ${item.name}?`, message: 'This cannot be undone.' };
    if (!(await confirm({ ...question, yes: 'Delete', danger: true }))) return;
    const { usedIn } = await run('deleteStockItem', id);
    // Another phone may have put it to use while the question was open.
    return usedIn.length > 0 ? remove(item) : leave();
  };

  return (
    <FormScreen
      title={opened ? 'Edit stock item' : 'New stock item'}
      tools={
        opened && (
          <RoundButton
            label="Delete item"
            icon="trash-outline"
            onPress={() => attempt(() => remove(opened.item))}
          />
        )
      }
      form={form}
      saving={useSubmit(form)}
      saveLabel="Save item"
      onSave={save}
    >
      <StockFields id={id} opened={opened} />
    </FormScreen>
  );
}

export function StockFormScreen({ route: { params } }: RouteProps<'StockForm'>): ReactElement {
  useEditing(params.id);
  return (
    <ScreenOf title="Stock item" query={useRead('stockLevel', params.id)}>
      {(level) => <StockEditor {...params} level={level} />}
    </ScreenOf>
  );
}

import { field, type ProductKind, type StockItem } from '@baker/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { RoundButton } from '@/components/Button';
import { confirm, openSheet } from '@/components/overlays';
import { Sheet, SheetLinks } from '@/components/Sheet';
import { toastDone } from '@/components/toast';
import { useBusiness, useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { useEditing } from '@/data/store';
import { FormScreen } from '@/forms/FormScreen';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useSubmit } from '@/forms/useSubmit';
import { newId } from '@/platform/ids';
import type { Sources } from '../pricing/cost-view';
import { LivePricing } from '../pricing/LivePricing';
import { PinnedPrice } from '../pricing/PinnedPrice';
import { PricingCard } from '../pricing/PricingCard';
import { type CostingForm, costingInputs, type CostingInputs } from './costing-form';
import { OpenPrompts } from './GapPrompt';
import { RowsCard } from './RowsCard';
import { TimeCard } from './TimeCard';
import type { Setting, TypedCosting } from './typed-costing';

interface Props<Saved> {
  kind: ProductKind;
  id: string;
  saved: Saved | null;
  items: StockItem[];
  typedFrom: (saved: Saved | null, setting: Setting) => TypedCosting;
  formFor: (id: string, inputs: CostingInputs) => CostingForm<Saved>;
  onSave: (product: Saved) => Promise<unknown>;
  /** Answers whether it has gone. */
  onDelete: (name: string) => Promise<boolean>;
  /** The cards before the rows. */
  children: ReactNode;
}

interface Draft {
  id: string;
  origin: 'saved' | 'new' | 'copy';
  typed: TypedCosting;
}

const COPY = ' (copy)';

function copyOf(typed: TypedCosting): Draft {
  const name = typed.name.trim().slice(0, field.LIMITS.name - COPY.length) + COPY;
  return { id: newId(), origin: 'copy', typed: { ...typed, name } };
}

interface DraftProps<Saved> extends Props<Saved> {
  draft: Draft;
  sources: Sources;
  onCopy: (copy: Draft) => void;
}

function DraftEditor<Saved>({
  kind,
  draft,
  sources,
  formFor,
  onSave,
  onDelete,
  onCopy,
  children,
}: DraftProps<Saved>): ReactElement {
  const attempt = useAttempt();
  const { id, origin, typed } = draft;
  const resolver = useMemo(() => zodResolver(formFor(id, sources.inputs)), [formFor, id, sources.inputs]);
  const form = useForm<TypedCosting, unknown, Saved>({ mode: 'onTouched', resolver, defaultValues: typed });
  const leave = useLeaveGuard(form.formState.isDirty || origin === 'copy');
  useEditing(id);

  const [prompts] = useState(() => new Set<() => Promise<void>>());
  const save = async (product: Saved): Promise<void> => {
    for (const keepTyped of [...prompts]) await keepTyped();
    await onSave(product);
    leave();
  };
  const duplicate = (): void => {
    onCopy(copyOf(form.getValues()));
    toastDone('This is a copy. Save it to keep it.');
  };
  const remove = async (): Promise<void> => {
    const message = 'Orders, quotes and invoices that have it keep their prices.';
    const isSure = await confirm({ title: `Delete ${typed.name}?`, message, yes: 'Delete', danger: true });
    if (isSure && (await onDelete(typed.name))) leave();
  };
  const showActions = (): void =>
    openSheet(
      <Sheet title={typed.name}>
        <SheetLinks
          links={[
            {
              icon: 'copy-outline',
              label: 'Duplicate',
              detail: 'Copies what is on screen. This one stays as last saved.',
              onPress: duplicate,
            },
            { icon: 'trash-outline', label: `Delete ${kind}`, danger: true, onPress: () => attempt(remove) },
          ]}
        />
      </Sheet>,
    );

  // A saved one opens on its price. A new one has none until it is filled in.
  const isSaved = origin === 'saved';
  return (
    <LivePricing control={form.control} sources={sources}>
      <FormScreen
        wideSummary
        title={isSaved ? typed.name : `New ${kind}`}
        tools={
          isSaved && <RoundButton label="More actions" icon="ellipsis-horizontal" onPress={showActions} />
        }
        form={form}
        saving={useSubmit(form)}
        saveLabel={`Save ${kind}`}
        summary={<PinnedPrice />}
        onSave={save}
      >
        {isSaved && <PricingCard />}
        {children}
        <OpenPrompts value={prompts}>
          <RowsCard />
          <TimeCard />
        </OpenPrompts>
        {!isSaved && <PricingCard />}
      </FormScreen>
    </LivePricing>
  );
}

/** The editor of a recipe or a design. It fills its form once, so a later read changes nothing that is typed. */
export function CostingEditor<Saved>(props: Props<Saved>): ReactElement {
  const { kind, id, saved, items, typedFrom } = props;
  const format = useFormat();
  const business = useBusiness();
  const sources = useMemo<Sources>(
    () => ({
      kind,
      business,
      format,
      inputs: costingInputs(format),
      stock: new Map(items.map((item) => [item.id, item])),
    }),
    [kind, business, format, items],
  );
  const [draft, setDraft] = useState<Draft>(() => ({
    id,
    origin: saved ? 'saved' : 'new',
    typed: typedFrom(saved, sources),
  }));
  return <DraftEditor {...props} key={draft.id} draft={draft} sources={sources} onCopy={setDraft} />;
}

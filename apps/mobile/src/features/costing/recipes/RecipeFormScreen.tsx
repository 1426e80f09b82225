import type { Recipe, StockItem } from '@baker/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { RoundButton, Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pair } from '@/components/layout';
import { both } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { confirm } from '@/components/overlays';
import { ScreenOf } from '@/components/Screen';
import { useBusiness, useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { useRead, useRun } from '@/data/store';
import { FormScreen } from '@/forms/FormScreen';
import { MoneyEntry, NumberEntry, TextEntry } from '@/forms/TextEntry';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useSubmit } from '@/forms/useSubmit';
import { type RouteProps, useGo } from '@/navigation/routes';
import { IngredientsCard } from './IngredientsCard';
import { LivePrice, PriceCard } from './PriceCard';
import { recipeForm, type TypedRecipe, typedRecipe } from './recipe-form';

function RecipeEditor({
  id,
  recipe,
  items,
}: {
  id: string;
  recipe: Recipe | null;
  items: StockItem[];
}): ReactElement {
  const go = useGo();
  const run = useRun();
  const format = useFormat();
  const business = useBusiness();
  const attempt = useAttempt();
  const [opened] = useState(recipe);
  const stock = useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
  const schemas = useMemo(() => recipeForm(id, format), [id, format]);
  const form = useForm<TypedRecipe, unknown, Recipe>({
    mode: 'onTouched',
    resolver: zodResolver(schemas.whole),
    defaultValues: typedRecipe(opened, stock, business, format),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const pricing = { schemas, stock };

  const remove = async (name: string): Promise<void> => {
    const message = 'Quotes and invoices that have it keep their prices.';
    if (!(await confirm({ title: `Delete ${name}?`, message, yes: 'Delete', danger: true }))) return;
    await run('deleteRecipe', id);
    leave();
  };

  return (
    <FormScreen
      title={opened?.name ?? 'New recipe'}
      tools={
        opened && (
          <RoundButton
            label="Delete recipe"
            icon="trash-outline"
            onPress={() => attempt(() => remove(opened.name))}
          />
        )
      }
      form={form}
      saving={useSubmit(form)}
      saveLabel="Save recipe"
      summary={<LivePrice {...pricing} />}
      onSave={(saved) => run('saveRecipe', saved).then(() => leave())}
    >
      <PriceCard {...pricing} />
      <Card>
        <TextEntry name="name" label="Recipe name" placeholder="Lemon drizzle" />
        <NumberEntry name="servings" label="Servings" keyboardType="number-pad" />
      </Card>
      <IngredientsCard {...pricing} />
      <Card title="Time and overhead">
        <Pair narrow>
          <NumberEntry name="labourMinutes" label="Labour" after="min" hint="At your hourly rate." />
          <MoneyEntry name="overhead" label="Overhead" hint="Oven, boxes, extras." />
        </Pair>
        {business.hourlyRate === undefined && (
          <Notice tone="second" message="Labour needs an hourly rate before it can be priced.">
            <Button kind="secondary" label="Set your hourly rate" onPress={() => go.navigate('Settings')} />
          </Notice>
        )}
      </Card>
    </FormScreen>
  );
}

export function RecipeFormScreen({ route: { params } }: RouteProps<'RecipeForm'>): ReactElement {
  return (
    <ScreenOf title="Recipe" query={both(useRead('recipe', params.id), useRead('stockItems'))}>
      {([recipe, items]) => <RecipeEditor id={params.id} recipe={recipe} items={items} />}
    </ScreenOf>
  );
}

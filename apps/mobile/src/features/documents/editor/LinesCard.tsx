import { field, moneyText } from '@baker/domain';
import type { PricedRecipe } from '@baker/store';
import { memo, type ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { Button, RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pair, Row, Stack } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Picker } from '@/components/Picker';
import { useFormat } from '@/data/business';
import { useRead } from '@/data/store';
import { BesideField } from '@/forms/Labelled';
import { MoneyEntry, NumberEntry, TextEntry } from '@/forms/TextEntry';
import { blankLine, type TypedDocument } from './document-form';

const LineFields = memo(function LineFields({
  position,
  onRemove,
}: {
  position: number;
  onRemove?: (position: number) => void;
}) {
  const nth = position + 1;
  return (
    <Stack gap="sm">
      <Row top gap="xs">
        <Stack grow>
          <TextEntry
            name={`lines.${position}.description`}
            label={`Item ${nth}`}
            placeholder="Lemon drizzle, 8 inch"
          />
        </Stack>
        {onRemove && (
          <BesideField>
            <RoundButton
              label={`Remove item ${nth}`}
              icon="trash-outline"
              onPress={() => onRemove(position)}
            />
          </BesideField>
        )}
      </Row>
      <Pair narrow>
        <NumberEntry
          name={`lines.${position}.quantity`}
          label="Quantity"
          spoken={`Quantity of item ${nth}`}
        />
        <MoneyEntry
          name={`lines.${position}.unitPrice`}
          label="Unit price"
          spoken={`Unit price of item ${nth}`}
        />
      </Pair>
      <Divider />
    </Stack>
  );
});

export function LinesCard(): ReactElement {
  const format = useFormat();
  const { control, getValues } = useFormContext<TypedDocument>();
  const { fields, append, remove, update } = useFieldArray({ control, name: 'lines', keyName: 'key' });
  const priced = (useRead('recipes').data ?? []).flatMap(({ recipe, pricing }: PricedRecipe) =>
    typeof pricing === 'string'
      ? []
      : [{ value: recipe.id, label: `${recipe.name} · ${format.money(pricing.charged)}`, recipe, pricing }],
  );

  const addRecipe = (recipeId: string): void => {
    const chosen = priced.find(({ value }) => value === recipeId);
    if (!chosen) return;
    // The line keeps today's price and cost, whatever happens to the recipe later.
    const line = {
      ...blankLine(),
      description: chosen.recipe.name,
      unitPrice: format.typedMoney(chosen.pricing.charged),
      unitCost: moneyText(chosen.pricing.cost),
      productKey: recipeId,
    };
    const last = getValues('lines').at(-1);
    if (last?.description === '' && last.unitPrice === '')
      update(fields.length - 1, { ...line, quantity: last.quantity });
    else append(line, { shouldFocus: false });
  };

  return (
    <Card title="Items">
      {fields.map(({ key }, position) => (
        <LineFields key={key} position={position} onRemove={fields.length > 1 ? remove : undefined} />
      ))}
      {fields.length >= field.LIMITS.rows ? (
        <Notice tone="second" message={`A document holds at most ${field.LIMITS.rows} items.`} />
      ) : (
        <>
          <Button
            kind="secondary"
            icon="add"
            label="Add an item"
            onPress={() => append(blankLine(), { focusName: `lines.${fields.length}.description` })}
          />
          {priced.length > 0 && (
            <Picker
              label="Recipe"
              prompt="Add a recipe at its price"
              choices={priced}
              value={undefined}
              onChange={addRecipe}
            />
          )}
        </>
      )}
    </Card>
  );
}

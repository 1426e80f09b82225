import { field, moneyText } from '@baker/domain';
import { memo, type ReactElement, useMemo } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { Button, RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { namedChoices } from '@/components/Choices';
import { Pair, Row, Stack } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Picker } from '@/components/Picker';
import { toastFailure } from '@/components/toast';
import { useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { useRead, useStore } from '@/data/store';
import { BesideField } from '@/forms/Labelled';
import { MoneyEntry, NumberEntry, TextEntry } from '@/forms/TextEntry';
import { useRemoveRow } from '@/forms/useRemoveRow';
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
  const removeRow = useRemoveRow(remove);
  const store = useStore();
  const attempt = useAttempt();
  const recipes = useRead('recipeNames').data;
  const recipeChoices = useMemo(() => namedChoices(recipes ?? []), [recipes]);

  const addRecipe = async (recipeId: string): Promise<void> => {
    const { recipe, pricing } = (await store.query('pricedRecipe', recipeId)) ?? {};
    if (!recipe || typeof pricing !== 'object')
      return toastFailure('That recipe has no price yet. Finish it under Costing.');
    // The line keeps today's price and cost, whatever happens to the recipe later.
    const line = {
      ...blankLine(),
      description: recipe.name,
      unitPrice: format.typedMoney(pricing.charged),
      unitCost: moneyText(pricing.cost),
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
        <LineFields key={key} position={position} onRemove={fields.length > 1 ? removeRow : undefined} />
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
          {recipeChoices.length > 0 && (
            <Picker
              label="Recipe"
              prompt="Add a recipe at its price"
              choices={recipeChoices}
              value={undefined}
              onChange={(id) => attempt(() => addRecipe(id))}
            />
          )}
        </>
      )}
    </Card>
  );
}

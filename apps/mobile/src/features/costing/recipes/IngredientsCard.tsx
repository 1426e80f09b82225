import { field, isGap, MEASURES, roundMoney, rowCost, type StockItem } from '@baker/domain';
import { memo, type ReactElement, useMemo } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { Button, RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { namedChoices } from '@/components/Choices';
import { Pair, Row, Stack } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Picker } from '@/components/Picker';
import { Text } from '@/components/Text';
import { useFormat } from '@/data/business';
import { PickerEntry } from '@/forms/ChoiceEntry';
import { QuantityEntry } from '@/forms/TextEntry';
import { useCreated } from '@/forms/useCreated';
import { useRemoveRow } from '@/forms/useRemoveRow';
import { useGo } from '@/navigation/routes';
import { newId } from '@/platform/ids';
import { measureChoices } from '@/forms/measure-choices';
import { gapText } from './price-view';
import type { PricingProps } from './PriceCard';
import type { RecipeForm, TypedRecipe } from './recipe-form';

const UNITS = measureChoices(MEASURES);

interface RowProps {
  position: number;
  item: StockItem | undefined;
  schemas: RecipeForm;
  onRemove: (position: number) => void;
}

const IngredientFields = memo(function IngredientFields({ position, item, schemas, onRemove }: RowProps) {
  const go = useGo();
  const format = useFormat();
  const path = `ingredients.${position}` as const;
  const [typedQuantity, unit] = useWatch<TypedRecipe, [`${typeof path}.quantity`, `${typeof path}.unit`]>({
    name: [`${path}.quantity`, `${path}.unit`],
  });
  const quantity = schemas.quantity.safeParse(typedQuantity).data;
  const cost = rowCost({ quantity: quantity ?? '0', unit, item });
  const name = item?.name ?? 'Deleted item';
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Text grow type="strong">
          {name}
        </Text>
        <Text figures type="label" tone="second">
          {quantity === undefined || isGap(cost) ? '—' : format.money(roundMoney(cost, format.currency))}
        </Text>
        <RoundButton label={`Remove ${name}`} icon="trash-outline" onPress={() => onRemove(position)} />
      </Row>
      <Pair narrow>
        <QuantityEntry name={`${path}.quantity`} label="Quantity" spoken={`Quantity of ${name}`} />
        <PickerEntry name={`${path}.unit`} label="Unit" spoken={`Unit of ${name}`} choices={UNITS} />
      </Pair>
      {isGap(cost) && (
        <Notice tone="warning" message={gapText(item?.name, cost)}>
          {item && (
            <Button
              kind="secondary"
              label={`Edit ${name}`}
              onPress={() => go.navigate('StockForm', { id: item.id })}
            />
          )}
        </Notice>
      )}
      <Divider />
    </Stack>
  );
});

export function IngredientsCard({ schemas, stock }: PricingProps): ReactElement {
  const go = useGo();
  const { control } = useFormContext<TypedRecipe>();
  const { fields, append, remove } = useFieldArray({ control, name: 'ingredients', keyName: 'key' });
  const removeRow = useRemoveRow(remove);
  const items = useMemo(() => [...stock.values()], [stock]);
  const choices = useMemo(() => namedChoices(items), [items]);
  const add = (item: StockItem | undefined): void =>
    item &&
    append({ id: newId(), stockItemId: item.id, quantity: '', unit: item.unit }, { shouldFocus: false });
  const newItemId = useCreated(items, add);

  return (
    <Card title="Ingredients">
      {fields.map(({ key, stockItemId }, position) => (
        <IngredientFields
          key={key}
          position={position}
          item={stock.get(stockItemId)}
          schemas={schemas}
          onRemove={removeRow}
        />
      ))}
      {fields.length >= field.LIMITS.rows ? (
        <Notice tone="second" message={`A recipe holds at most ${field.LIMITS.rows} ingredients.`} />
      ) : (
        <>
          {items.length > 0 && (
            <Picker
              label="Ingredient"
              prompt="Add from stock"
              choices={choices}
              value={undefined}
              onChange={(id) => add(stock.get(id))}
            />
          )}
          <Button
            kind="secondary"
            icon="add"
            label="New stock item"
            onPress={() => go.navigate('StockForm', { id: newItemId() })}
          />
        </>
      )}
    </Card>
  );
}

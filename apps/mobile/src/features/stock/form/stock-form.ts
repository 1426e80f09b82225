import {
  field,
  type Formatter,
  type Measure,
  measuresLike,
  stockItemSchema,
  type StockItem,
  type StockUnit,
  levelIn,
} from '@baker/domain';
import type { StockItemDraft, StockLevel } from '@baker/store';
import { z } from 'zod';
import { numberInput, orBlank, typedOrBlank } from '@/forms/inputs';

export interface TypedStockItem extends Record<
  'name' | 'packSize' | 'packPrice' | 'onHand' | 'lowThreshold' | 'gramsPerCup' | 'gramsEach',
  string
> {
  kind: StockItem['kind'];
  unit: StockUnit;
  packUnit: Measure;
}

/** An item that has been counted needs its count: left blank, the old one would be read in a new unit. */
export function stockForm(
  id: string,
  counted: boolean,
  format: Formatter,
): z.ZodType<StockItemDraft, TypedStockItem> {
  const { shape } = stockItemSchema;
  const positive = numberInput(format, 'quantity', field.positiveQuantity);
  const level = orBlank(numberInput(format, 'quantity'));
  return z
    .object({
      name: shape.name,
      kind: shape.kind,
      unit: shape.unit,
      packSize: positive,
      packUnit: shape.packUnit.unwrap(),
      packPrice: orBlank(numberInput(format, 'price')),
      onHand: counted ? numberInput(format, 'quantity') : level,
      lowThreshold: level,
      gramsPerCup: orBlank(positive),
      gramsEach: orBlank(positive),
    })
    .refine(({ unit, packUnit }) => measuresLike(unit).includes(packUnit), {
      path: ['packUnit'],
      error: 'Choose a unit of the same kind.',
    })
    .transform(({ onHand, ...item }) => ({ onHand, item: { ...item, id } }));
}

export function typedStockItem(level: StockLevel | null, format: Formatter): TypedStockItem {
  const item: Partial<StockItem> = level?.item ?? {};
  const { name = '', kind = 'ingredient', unit = 'g', packUnit = unit } = item;
  return {
    ...{ name, kind, unit, packUnit },
    packSize: typedOrBlank(format, item.packSize),
    packPrice: typedOrBlank(format, item.packPrice),
    onHand: typedOrBlank(format, level?.onHand),
    lowThreshold: typedOrBlank(format, item.lowThreshold),
    gramsPerCup: typedOrBlank(format, item.gramsPerCup),
    gramsEach: typedOrBlank(format, item.gramsEach),
  };
}

/** The fields that must change with the unit, so that 5000 g never turns into 5000 kg. What cannot be converted is cleared. */
export function fieldsAfterUnitChange(
  typed: TypedStockItem,
  from: StockUnit,
  format: Formatter,
): Partial<TypedStockItem> {
  const read = (text: string): string | undefined =>
    numberInput(format, 'quantity', field.quantity).safeParse(text).data;
  const carried = (text: string): string => {
    const level = read(text);
    return typedOrBlank(format, level && levelIn(level, from, typed.unit));
  };
  const keepsPack = typed.packSize !== '' && measuresLike(typed.unit).includes(typed.packUnit);
  return {
    onHand: carried(typed.onHand),
    lowThreshold: carried(typed.lowThreshold),
    ...(!keepsPack && { packSize: '', packUnit: typed.unit }),
  };
}

import {
  field,
  type Formatter,
  type Measure,
  measuresLike,
  stockItemSchema,
  type StockItem,
  type StockUnit,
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

export function stockForm(id: string, format: Formatter): z.ZodType<StockItemDraft, TypedStockItem> {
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
      onHand: level,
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

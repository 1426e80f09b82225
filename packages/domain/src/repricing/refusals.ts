export const REPRICING_REFUSALS = {
  'barcode-taken': () => 'Another stock item has this barcode.',
  'pack-needed': () => 'Enter the pack size in a unit like the one that the item is now kept in.',
  'count-needed': () => 'What is on hand does not convert to the new unit. Count it and enter the amount.',
  'grams-each-needed': () =>
    'Recipes or designs measure this item another way. Fill in Grams each, or keep its unit.',
  'cup-weight-needed': () =>
    'Recipes or designs measure this item another way. Fill in Grams per US cup, or keep its unit.',
} as const;

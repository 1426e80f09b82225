export const STOCK_REFUSALS = {
  'stock-item-deleted': () => 'That stock item has been deleted.',
  'stock-unit-unknown': () => 'This item is no longer measured that way. Choose another unit.',
} as const;

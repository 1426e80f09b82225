export const ORDER_REFUSALS = {
  'order-missing': () => 'That order has been deleted.',
  'no-such-move': () => 'The order cannot go that way from its stage.',
} as const;

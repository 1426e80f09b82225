export { AmountFields, amountInputs } from './AmountFields';
export { STOCK_SCREENS } from './screens';
export { amountText } from './stock-view';
export { type CostingListProps, StockList } from './StockList';
export { useLowStockAlerts } from './useLowStockAlerts';

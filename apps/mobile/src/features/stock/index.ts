export { StockList } from './StockList';
export { STOCK_SCREENS } from './screens';
export { useLowStockAlerts } from './useLowStockAlerts';

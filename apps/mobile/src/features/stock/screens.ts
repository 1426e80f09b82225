import type { ScreenTable } from '@/navigation/routes';
import { StockFormScreen } from './form/StockFormScreen';

export const STOCK_SCREENS: ScreenTable = {
  StockForm: { screen: StockFormScreen, path: 'stock/:id' },
};

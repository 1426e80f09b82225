import type { ScreenTable } from '@/navigation/routes';
import { OwedScreen } from './OwedScreen';
import { PaymentsScreen } from './PaymentsScreen';

export const PAYMENT_SCREENS: ScreenTable = {
  Owed: { screen: OwedScreen, path: 'owed' },
  Payments: { screen: PaymentsScreen, path: 'payments' },
};

import type { ScreenTable } from '@/navigation/routes';

export const ORDER_SCREENS: ScreenTable = {};

import type { ScreenTable } from '@/navigation/routes';

export const SHOPPING_SCREENS: ScreenTable = {};

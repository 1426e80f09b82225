import type { ScreenTable } from '@/navigation/routes';

export const SYNC_SCREENS: ScreenTable = {};

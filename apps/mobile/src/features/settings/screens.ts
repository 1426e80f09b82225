import type { ScreenTable } from '@/navigation/routes';

export const SETTINGS_SCREENS: ScreenTable = {};

import type { ScreenTable } from '@/navigation/routes';

export const INSIGHT_SCREENS: ScreenTable = {};

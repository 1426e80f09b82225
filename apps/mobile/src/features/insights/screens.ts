import type { ScreenTable } from '@/navigation/routes';
import { InsightsScreen } from './InsightsScreen';

export const INSIGHT_SCREENS: ScreenTable = { Insights: { screen: InsightsScreen, path: 'insights' } };

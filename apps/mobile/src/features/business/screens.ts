import type { ScreenTable } from '@/navigation/routes';
import { SettingsScreen } from './BusinessScreens';

export const BUSINESS_SCREENS: ScreenTable = {
  Business: { screen: SettingsScreen, path: 'settings/business' },
};

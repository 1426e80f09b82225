export { SettingsScreen, SetupScreen } from './BusinessScreens';

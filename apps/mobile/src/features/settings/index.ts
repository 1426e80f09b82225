export { SETTINGS_SCREENS } from './screens';

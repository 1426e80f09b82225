export { SetupScreen } from './BusinessScreens';
export { BUSINESS_SCREENS } from './screens';

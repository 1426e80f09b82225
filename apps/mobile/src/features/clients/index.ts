export { CLIENT_SCREENS } from './screens';

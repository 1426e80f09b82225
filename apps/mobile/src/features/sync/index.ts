export { SYNC_SCREENS } from './screens';

export { ORDER_SCREENS } from './screens';

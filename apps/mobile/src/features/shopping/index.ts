export { SHOPPING_SCREENS } from './screens';

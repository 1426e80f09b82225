export { CostingScreen } from './CostingScreen';
export { COSTING_SCREENS } from './screens';

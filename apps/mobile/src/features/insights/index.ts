export { INSIGHT_SCREENS } from './screens';

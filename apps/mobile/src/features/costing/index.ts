export { CostingScreen } from './CostingScreen';
export { RecipeFormScreen } from './recipes/RecipeFormScreen';
export { StockFormScreen } from './stock/StockFormScreen';

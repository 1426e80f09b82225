import type { ScreenTable } from '@/navigation/routes';
import { RecipeFormScreen } from './recipes/RecipeFormScreen';

export const COSTING_SCREENS: ScreenTable = {
  RecipeForm: { screen: RecipeFormScreen, path: 'recipes/:id' },
};

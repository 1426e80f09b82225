export { stockLevel } from '../records/stock-cache';
export { business, hasDocuments } from './business';
export { client, clientNames, clients } from './clients';
export {
  lowStockCount,
  pricedRecipe,
  recipe,
  recipeNames,
  recipes,
  stockItems,
  stockLevels,
} from './costing';
export { dashboard } from './dashboard';
export { document, documents, openInvoices } from './documents';
export { owedByAge } from './owed';
export { lastMethod, takings, takingsTotals } from './takings';

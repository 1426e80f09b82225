export { business, hasDocuments } from './business';
export { client, clientNames, clients } from './clients';
export { lowStockCount, recipe, recipes, stockItems, stockLevel, stockLevels } from './costing';
export { dashboard } from './dashboard';
export { document, documents, openInvoices } from './documents';
export { lastMethod, takings, takingsTotals } from './takings';

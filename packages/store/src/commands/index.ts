export { saveBusiness } from './business';
export { deleteClient, saveClient } from './clients';
export { deleteRecipe, deleteStockItem, saveRecipe, saveStockItem } from './costing';
export { convertQuote, deleteDocument, saveDocument, stepDocument } from './documents';
export { cancelDocument, changeLedger, spreadPayment } from './payments';

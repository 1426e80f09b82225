export { openCatalogue } from './CatalogueSheet';

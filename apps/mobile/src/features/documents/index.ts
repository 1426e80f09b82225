export { DocumentCard } from './components/DocumentCard';
export { DocumentsScreen } from './DocumentsScreen';
export { DOCUMENT_SCREENS } from './screens';

export { DocumentCard } from './components/DocumentCard';
export { DocumentScreen } from './DocumentScreen';
export { DocumentsScreen } from './DocumentsScreen';
export { DocumentFormScreen } from './editor/DocumentFormScreen';
export { PreviewScreen } from './PreviewScreen';

export { ClientFormScreen } from './ClientFormScreen';
export { ClientScreen } from './ClientScreen';
export { ClientsScreen } from './ClientsScreen';

export { OrderCard, OrderLine } from './components/OrderCard';
export { OrdersScreen } from './OrdersScreen';
export { ORDER_SCREENS } from './screens';

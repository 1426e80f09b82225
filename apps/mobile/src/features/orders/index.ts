export { OrderCard, OrderLine } from './components/OrderCard';
export { ORDER_SCREENS } from './screens';

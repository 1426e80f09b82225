export { INCOMPLETE, obstacleText, SHORTFALLS } from './price-words';

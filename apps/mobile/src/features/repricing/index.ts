export { openInUse } from './InUseSheet';
export { INCOMPLETE, obstacleText, SHORTFALLS } from './price-words';
export { usePriceNews } from './usePriceNews';

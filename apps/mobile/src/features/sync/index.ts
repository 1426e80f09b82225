export { FirstSyncScreen } from './FirstSyncScreen';
export { NumberSeriesCard } from './number-series';
export { ProblemsCard, useSyncRemark } from './problems';
export { SYNC_SCREENS } from './screens';
export { useArrival, useSyncStatus } from './status';
export { SyncCard } from './SyncCard';
export { Syncing } from './Syncing';
export { SyncNotices } from './SyncNotices';

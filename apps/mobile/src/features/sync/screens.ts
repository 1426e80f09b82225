import type { ScreenTable } from '@/navigation/routes';
import { ConflictScreen } from './ConflictScreen';
import { ProblemsScreen } from './problems';

export const SYNC_SCREENS: ScreenTable = {
  Conflicts: { screen: ProblemsScreen, path: 'settings/conflicts' },
  Conflict: { screen: ConflictScreen, path: 'settings/conflicts/:id', onePerRecord: true },
};

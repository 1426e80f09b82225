import { z } from 'zod';
import * as field from './fields';

/** The version that lost when two devices changed one record. Only the server makes one; deleting it dismisses it. */
export const conflictSchema = z.object({
  ...field.identity,
  recordType: z.string(),
  recordId: field.id,
  /** Whole, with its `updatedAt` and `writeId`. */
  losing: z.looseObject({ id: field.id, updatedAt: field.instant, writeId: field.id }),
  createdAt: field.instant,
});
export type Conflict = z.infer<typeof conflictSchema>;

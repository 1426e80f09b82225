import { z } from 'zod';
import * as field from './fields';

export const clientSchema = z.object({
  ...field.identity,
  name: field.name,
  phone: field.shortText.optional(),
  email: field.shortText.optional(),
  address: field.shortText.optional(),
  notes: field.longText.optional(),
  importedFromContactId: field.shortText.optional(),
  createdAt: field.instant,
});
export type Client = z.infer<typeof clientSchema>;

import { z } from 'zod';
import { idField } from '../contract';

/** How one member appears to another. `photoUrl` is relative to the server's address. */
export const personSchema = z.object({
  id: idField,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type Person = z.output<typeof personSchema>;

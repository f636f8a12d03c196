import { z } from 'zod';

/** The one error shape. `message` and each entry of `fields` are fit to show to a person. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** With some conflicts: the thing as the server has it. */
  saved: z.unknown().optional(),
});
export type Problem = z.output<typeof problemSchema>;

import { DomainEvent } from '#platform';

export const careSheetChanged = new DomainEvent<{
  clientId: string;
  /** Left out where the change concerns the whole family. */
  dependantId?: string;
  /** In words, as "allergies". They give nothing private away. */
  parts: string[];
}>();

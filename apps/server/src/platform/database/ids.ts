import { v7 } from 'uuid';

/** Ids sort in order of creation, which keeps indexes compact and breaks ties. Not a secret. */
export function newId(): string {
  return v7();
}

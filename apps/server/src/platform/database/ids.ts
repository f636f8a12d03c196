import { v5, v7 } from 'uuid';

/** Ids sort in order of creation, which keeps indexes compact and breaks ties. Not a secret. */
export function newId(): string {
  return v7();
}

/** The same parent and name always give the same id, also in a database that has been rewound. */
export function derivedId(parentId: string, name: string): string {
  return v5(name, parentId);
}

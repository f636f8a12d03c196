import { register } from 'tsx/esm/api';

register({ tsconfig: false });

/** Imports TypeScript outside Jest's sandbox, which cannot run the server's ES modules. */
export const load = (specifier) => import(specifier);

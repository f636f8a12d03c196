export { prepareDatabaseTemplate } from './blank-database';
export { Stack, type StackOptions } from './stack';

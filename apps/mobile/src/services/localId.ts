export { newLocalId } from '@tendnest/shared';

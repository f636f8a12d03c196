export { useOfflineSet } from './useOfflineSet';

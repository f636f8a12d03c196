export { isBackupRunning, withBackupLock } from './backup-lock';
export { isDiskFull } from './disk-full';
export { FileStore, type ByteRange } from './file-store';
export { openFileStore } from './storage.module';

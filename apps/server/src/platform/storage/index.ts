export { FileStore, type ByteRange } from './file-store';
export { openFileStore } from './storage.module';

import { join } from 'node:path';
import { Module } from '@nestjs/common';
import { Settings } from '../config/settings';
import { DiskStore } from './disk-store';
import { FileStore } from './file-store';

/** The S3-compatible server named in the settings, or else `files/` in the data folder. */
export async function openFileStore({ values }: Settings): Promise<FileStore> {
  const { S3_BUCKET, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY, S3_SECRET_KEY } = values;
  if (!S3_BUCKET || !S3_ENDPOINT || !S3_ACCESS_KEY || !S3_SECRET_KEY) {
    return new DiskStore(join(values.DATA_DIR, 'files'));
  }
  // The SDK is large, so only a server that uses it loads it.
  const { S3Store } = await import('./s3-store');
  return new S3Store({
    name: S3_BUCKET,
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    credentials: { accessKeyId: S3_ACCESS_KEY, secretAccessKey: S3_SECRET_KEY },
  });
}

@Module({
  providers: [{ provide: FileStore, inject: [Settings], useFactory: openFileStore }],
  exports: [FileStore],
})
export class StorageModule {}

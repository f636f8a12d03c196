import type { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { SECOND_MS } from '@tendnest/shared';
import { FileStore, type ByteRange, type StoredFile } from './file-store';

interface Bucket {
  name: string;
  endpoint: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export class S3Store extends FileStore {
  private readonly client: S3;
  private readonly bucket: string;

  constructor({ name, ...server }: Bucket) {
    super();
    this.bucket = name;
    this.client = new S3({
      ...server,
      // Most S3-compatible servers have neither a host name per bucket nor trailing checksums.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: 5 * SECOND_MS,
        socketTimeout: 60 * SECOND_MS,
        // Each viewer of a video holds a connection for as long as they watch.
        httpAgent: { maxSockets: 1000 },
        httpsAgent: { maxSockets: 1000 },
      },
    });
  }

  async put(key: string, content: Readable): Promise<void> {
    const params = { Bucket: this.bucket, Key: key, Body: content };
    await new Upload({ client: this.client, params, queueSize: 2 }).done();
  }

  async read(key: string, range?: ByteRange): Promise<Readable | undefined> {
    try {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await this.client.getObject({ Bucket: this.bucket, Key: key, Range });
      return Body as Readable;
    } catch (error) {
      if (error instanceof NoSuchKey) return undefined;
      throw error;
    }
  }

  async delete(key: string): Promise<void> {
    await this.client.deleteObject({ Bucket: this.bucket, Key: key });
  }

  async *list(): AsyncIterable<StoredFile> {
    const pages = paginateListObjectsV2({ client: this.client }, { Bucket: this.bucket });
    for await (const { Contents = [] } of pages) {
      for (const { Key, Size = 0 } of Contents) if (Key) yield { key: Key, bytes: Size };
    }
  }
}

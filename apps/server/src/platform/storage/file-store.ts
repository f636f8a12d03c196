import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredFile {
  key: string;
  bytes: number;
}

/** Where files are kept. A key is a path of plain names joined by "/". */
export abstract class FileStore {
  /** Once this resolves the file is whole and durable; until then it cannot be read. */
  abstract put(key: string, content: Readable): Promise<void>;

  /** Resolves to undefined if there is no such file. */
  abstract read(key: string, range?: ByteRange): Promise<Readable | undefined>;

  /** Succeeds whether or not the file exists. */
  abstract delete(key: string): Promise<void>;

  abstract list(): AsyncIterable<StoredFile>;
}

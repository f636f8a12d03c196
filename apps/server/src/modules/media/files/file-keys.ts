import sql from 'sql-template-tag';
import type { Tx } from '#platform';

const UPLOAD_ID = /^media\/..\/([^.]+)\./;

export const keyOf = (id: string, variant: string): string =>
  `media/${id.slice(0, 2)}/${id}.${variant}`;

/** Gives a test for files whose upload these records lack, and which they would never delete. */
export async function unrecordedFiles(tx: Tx): Promise<(key: string) => boolean> {
  const uploads = await tx.rows<{ id: string }>(sql`SELECT id FROM uploads`);
  const recorded = new Set(uploads.map(({ id }) => id));
  return (key) => {
    const id = UPLOAD_ID.exec(key)?.[1];
    return id !== undefined && !recorded.has(id);
  };
}

import sql, { raw } from 'sql-template-tag';
import type { Connection } from '../database/connection';
import type { DatabaseService } from '../database/database.service';

// A backup copies files some time after the records that name them, so none may be deleted
// meanwhile. The lock goes with its connection, however the backup ends.
const BACKUP_LOCK = "hashtext('tendnest backup')";

export async function withBackupLock<Result>(
  { dataSource, embedded }: Connection,
  work: () => Promise<Result>
): Promise<Result> {
  // No server can run beside a command on the embedded database.
  if (embedded) return work();
  const holder = dataSource.createQueryRunner();
  await holder.query(`SELECT pg_advisory_lock(${BACKUP_LOCK})`);
  try {
    return await work();
  } finally {
    await holder.query(`SELECT pg_advisory_unlock(${BACKUP_LOCK})`).finally(() => holder.release());
  }
}

export async function isBackupRunning(database: DatabaseService): Promise<boolean> {
  const { free } = await database.one<{ free: boolean }>(
    sql`SELECT pg_try_advisory_xact_lock_shared(${raw(BACKUP_LOCK)}) AS free`
  );
  return !free;
}

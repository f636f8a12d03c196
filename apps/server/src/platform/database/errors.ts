import pg from 'pg';
import { QueryFailedError } from 'typeorm';

function fromPostgres(error: unknown): pg.DatabaseError | undefined {
  const cause: unknown = error instanceof QueryFailedError ? error.driverError : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** Whether a write broke the named unique, exclusion or check constraint. */
export function violates(error: unknown, constraint: string): boolean {
  return fromPostgres(error)?.constraint === constraint;
}

export function isDeadlock(error: unknown): boolean {
  return fromPostgres(error)?.code === '40P01';
}

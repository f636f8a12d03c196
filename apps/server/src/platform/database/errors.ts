import pg from 'pg';
import {
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';

function fromDriver(error: unknown): unknown {
  return error instanceof QueryFailedError ? error.driverError : error;
}

function fromPostgres(error: unknown): pg.DatabaseError | undefined {
  const cause = fromDriver(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** Whether a write broke the named unique, exclusion or check constraint. */
export function violates(error: unknown, constraint: string): boolean {
  return fromPostgres(error)?.constraint === constraint;
}

export function isDeadlock(error: unknown): boolean {
  return fromPostgres(error)?.code === '40P01';
}

/** A lost connection, too many of them, a server that is stopping or starting, or a standby. */
const OUTAGE_STATES = /^(0800|53300|57P0|25006)/;
/** The timeouts of a query, of a wait for a lock and of an idle transaction. */
const TIMEOUT_STATES = /^(57014|55P03|25P03)$/;
/** The driver gives its own errors no code. */
const OUTAGE_WORDS =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;
const NETWORK_FAULTS = /^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)$/;

/** The adapters of all other outside systems catch their own network faults. */
export function isOutage(error: unknown): boolean {
  if (
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  )
    return true;
  const cause = fromDriver(error);
  if (!(cause instanceof Error)) return false;
  const { code = '', message } = cause as NodeJS.ErrnoException;
  return (
    [OUTAGE_STATES, TIMEOUT_STATES, NETWORK_FAULTS].some((codes) => codes.test(code)) ||
    OUTAGE_WORDS.test(message)
  );
}

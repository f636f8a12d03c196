import type { Finding } from '../record';
import type { Evidence, Outage } from './evidence';

const EXCUSED_DURING: Record<Outage['of'], RegExp> = {
  database:
    /^background work failed .*(ECONN|EPIPE|terminat|starting up|shutting down|not yet accepting|not queryable|already released)/i,
  storage: /^(file store failed|background work failed discard upload)/,
};

/** Every error that a server logs is a fault, unless it is an outage's own, during that outage. */
export function* auditLog({ log, outages }: Evidence): Generator<Finding> {
  // The other lines are Node's warnings, or the last words of a crash, which is counted apart.
  for (const line of log.match(/^\{"level".*/gm) ?? []) {
    const { time, msg, work = '', stack = '' } = JSON.parse(line);
    const [at, words] = [Date.parse(time), `${msg} ${work} ${stack.split('\n', 2).join('')}`];
    const isExcused = outages.some(
      ({ of, from, until }) => at >= from && at <= until && EXCUSED_DURING[of].test(words)
    );
    if (msg === 'transaction deadlocked') yield ['deadlockRetries', 1, words];
    else if (!isExcused) yield ['serverErrors', 1, words];
  }
}

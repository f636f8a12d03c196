import type { Counter, Finding } from '../record';
import type { Evidence } from './evidence';
import { auditFloors } from './floors';
import { auditLog } from './log';
import { auditMoney } from './money';
import { auditOutcomes } from './outcomes';

/** Holds the database against the story's record, the money rules and the provider's books. */
export function audit(evidence: Evidence): {
  counters: Record<Counter, number>;
  findings: Finding[];
} {
  const findings = [auditOutcomes, auditMoney, auditLog, auditFloors]
    .flatMap((check) => [...check(evidence)])
    .concat(evidence.record.findings)
    .filter(([, size]) => size !== 0);
  const counters = {
    centsAdrift: 0,
    doubleCharges: 0,
    strandedHolds: 0,
    doubleBookings: 0,
    acknowledgedLost: 0,
    wrongOutcomes: 0,
    liveEventsLost: 0,
    serverErrors: 0,
    serverCrashes: 0,
    deadlockRetries: 0,
    shortfalls: 0,
  };
  for (const [counter, size] of findings) counters[counter] += size;
  return { counters, findings };
}

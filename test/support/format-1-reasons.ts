import { randomUUID } from 'node:crypto';

/**
 * Each kind of reason that release 1.0.0 kept past a deletion, on both reviewed sessions of its
 * backup. They call the family that left Quennell, and the other Stayer.
 */
export async function typedReasons(rowsOf) {
  const [operator] = await rowsOf('operators');
  const former = (await rowsOf('users')).find((user) => user.deleted_at);
  const reviews = await rowsOf('reviews');
  const forEach = (rowFor) =>
    reviews.map((review) => {
      const name = review.client_id === former.id ? 'Quennell' : 'Stayer';
      return { id: randomUUID(), ...rowFor(review, `Mrs ${name} rang: it gives her away.`) };
    });
  const logged = (action, summaryOf) =>
    forEach(({ session_id, created_at }, reason) => ({
      at: created_at,
      operator_id: operator.id,
      action,
      summary: summaryOf(reason),
      subject_id: session_id,
    }));
  return {
    audit_entries: [
      ...logged('session.refund', (reason) => `Refunded $5.00: ${reason}`),
      ...logged('dispute.decide', () => 'Decided a dispute: the family pays $60.00'),
      ...logged('money.settle', () => 'Settled $54.00 of unclaimed earnings: Cheque 1042'),
    ],
    disputes: forEach(({ session_id, client_id, caregiver_id, created_at }, reason) => ({
      session_id,
      client_id,
      caregiver_id,
      reason: 'left_early',
      opened_at: created_at,
      client_account: '',
      outcome: 'caregiver',
      returned: 0,
      decision_note: reason,
      decided_at: created_at,
    })),
    incidents: forEach(({ session_id, caregiver_id, created_at }, reason) => ({
      id: session_id,
      caregiver_id,
      kind: 'late',
      occurred_at: created_at,
      excuse: reason,
    })),
    reports: forEach(({ id, client_id, caregiver_id, created_at }, reason) => ({
      kind: 'reply',
      subject_id: id,
      author_id: caregiver_id,
      reporter_id: client_id,
      reason: 'private',
      details: '',
      text: '',
      status: 'removed',
      created_at,
      decision: `Shares private details. ${reason}`,
      decided_at: created_at,
    })),
    notifications: forEach(({ caregiver_id, created_at }, reason) => ({
      user_id: caregiver_id,
      kind: 'content_removed',
      title: 'We removed your reply',
      body: `Shares private details. ${reason}`,
      urgent: false,
      read: true,
      created_at,
    })),
  };
}

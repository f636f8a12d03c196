import { In, type FindOptionsWhere } from 'typeorm';
import { lockUser } from '#modules/accounts';
import { lockCalendar } from '#modules/availability';
import { lockPayer } from '#modules/payments';
import type { Tx } from '#platform';
import { Booking } from '../booking.entity';

export const LIVE_BOOKING: FindOptionsWhere<Booking> = {
  status: In(['pending_payment', 'confirmed']),
};

/** Comes before a block, suspension or deletion: no booking of theirs can then begin or change. */
export async function lockMemberWithBookings(tx: Tx, memberId: string): Promise<void> {
  await lockCalendar(tx, memberId);
  const asCaregiver = await tx.manager.findBy(Booking, { caregiverId: memberId, ...LIVE_BOOKING });
  const payerIds = new Set([memberId, ...asCaregiver.map(({ clientId }) => clientId)]);
  for (const payerId of [...payerIds].sort()) await lockPayer(tx, payerId);
  await lockUser(tx, memberId);
}

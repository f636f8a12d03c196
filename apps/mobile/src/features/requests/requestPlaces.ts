import type { Address, Family, Regular } from '@tendnest/shared';
import { searchedFor } from '@/features/browse';
import { areFarApart, isSamePlace } from '@/features/places';

export type LikelyPlaces = Record<'home' | 'other', Address>;

/**
 * Where last time, or the address within the caregiver's reach, is not today's home, only the
 * family knows which it means.
 */
export function placesToChooseFrom(
  { profile }: Family,
  { lastTime, addressInReach }: Regular
): LikelyPlaces | undefined {
  const other = lastTime?.address ?? addressInReach;
  if (!profile || !other || isSamePlace(profile.address, other)) return undefined;
  return { home: profile.address, other };
}

/** Nothing where the family has to say. */
export function firstAddress(family: Family, caregiver: Regular): Address | undefined {
  const places = placesToChooseFrom(family, caregiver);
  // Whoever works near a distant parent cannot be wanted at home.
  if (places) return areFarApart(places.home, places.other) ? places.other : undefined;
  const isWantedElsewhere =
    !caregiver.lastTime && (caregiver.addressInReach === null || searchedFor().near);
  return isWantedElsewhere ? undefined : family.profile?.address;
}

import {
  CHECK_IN_RADIUS_M,
  distanceInMetres,
  isSameDoor,
  SERVICE_RADIUS_LIMIT_KM,
  splitFlat,
  type Address,
} from '@tendnest/shared';

const flatOf = ({ street }: Address): string => splitFlat(street).flat.toLowerCase();

/** "Lane" and "Ln" are one place. Two flats behind one door are not. */
export const isSamePlace = (one: Address, other: Address): boolean =>
  isSameDoor(one.street, other.street) &&
  isSameDoor(other.street, one.street) &&
  flatOf(one) === flatOf(other) &&
  distanceInMetres(one, other) <= CHECK_IN_RADIUS_M;

/** Whether they are so far apart that no caregiver travels to both. */
export const areFarApart = (one: Address, other: Address): boolean =>
  distanceInMetres(one, other) > 2 * SERVICE_RADIUS_LIMIT_KM * 1000;

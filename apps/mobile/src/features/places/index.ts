export { AddressField } from './components/AddressField';
export { FarPlaceButton } from './components/FarPlaceButton';
export { PlaceMap } from './components/PlaceMap';
export { areFarApart, isSamePlace } from './samePlace';
export { useSameClockTimes } from './useSameClockTimes';
export { useTimeZoneAt } from './useTimeZoneAt';

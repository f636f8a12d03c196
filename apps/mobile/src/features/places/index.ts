export { AddressField } from './components/AddressField';
export { PlaceMap } from './components/PlaceMap';
export { useTimeZoneAt } from './useTimeZoneAt';

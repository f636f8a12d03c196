import { device } from './device';

export function getCalendars(): [{ uses24hourClock: boolean | null }] {
  return [{ uses24hourClock: device.getState().uses24HourClock }];
}

import { device } from './device';

interface Calendar {
  uses24hourClock: boolean | null;
  firstWeekday: number;
  timeZone: string;
}

export function getCalendars(): [Calendar] {
  const { uses24HourClock, firstWeekday } = device.getState();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return [{ uses24hourClock: uses24HourClock, firstWeekday, timeZone }];
}

import { isClockElsewhere } from '@tendnest/shared';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { useChangeAccount } from '../api/endpoints/accounts';
import { isOutage } from '../api/failure';
import { useMe } from '../member';
import { onTick } from './clock';

/** Tells the server when this phone's clock is not the one for which it words the member's times. */
export function useZoneReport(): void {
  const known = useMe().timeZone;
  // Each zone is told once, or two phones in two zones would correct each other for ever.
  const told = useRef<string>(undefined);
  useEffect(() => {
    function report(): void {
      const [{ timeZone }] = getCalendars();
      if (!timeZone || timeZone === told.current) return;
      if (!isClockElsewhere(new Date(), known, timeZone)) return;
      told.current = timeZone;
      useChangeAccount.send({ body: { timeZone } }).catch((error: unknown) => {
        if (isOutage(error)) told.current = undefined;
      });
    }
    report();
    return onTick(report);
  }, [known]);
}

import type { SecondFactorKey } from '@tendnest/shared';
import { TOTP } from 'otpauth';

export function newSecondFactorKey(email: string): SecondFactorKey {
  const totp = new TOTP({ issuer: 'Tendnest', label: email });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** The half minute whose code this is, if it is the present one or a neighbour. */
export function stepOfCode(secret: string, code: string, now: Date): number | undefined {
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? undefined : totp.counter({ timestamp }) + drift;
}

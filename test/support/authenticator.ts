import { TOTP } from 'otpauth';

/** What an authenticator app shows, given a key as it is printed. */
export function authenticatorCode(key, now) {
  return new TOTP({ secret: key.replaceAll(' ', '') }).generate({ timestamp: now.getTime() });
}

export const keyPrintedIn = (output) => /(?:[A-Z2-7]{4} ?){8}/.exec(output)[0];

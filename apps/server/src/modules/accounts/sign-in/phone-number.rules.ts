import { plainCharacters } from '@tendnest/shared';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/mobile';

/** The E.164 form of a mobile number as someone typed it. Without a country code it is `home`'s. */
export function mobileNumberOf(typed: string, home: CountryCode): string | undefined {
  const plain = plainCharacters(typed);
  if (!/\p{Nd}/u.test(plain)) return undefined;
  // "00" starts an international number in most countries, whatever `home` dials.
  return [plain, plain.replace(/^\D*00/, '+')]
    .map((text) => parsePhoneNumberFromString(text, home))
    .find((candidate) => candidate?.isValid() && !candidate.ext)?.number;
}

export function spacedPhoneNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}

import { diallingOf, plainCharacters } from '@tendnest/shared';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { useDeployment } from '@/services';

/** Such as 911, which no numbering plan lists. */
const SHORT_NUMBER_DIGITS = 6;

/** Tells a number that has no country code, and is not a whole one in the caregivers' country. */
export function useLacksCountryCode(): (typed: string) => boolean {
  const country = useDeployment().data?.phoneCountry;
  return (typed) => {
    const [number = ''] = diallingOf(plainCharacters(typed).trim())?.split(',') ?? [];
    if (number.startsWith('+') || number.length <= SHORT_NUMBER_DIGITS) return false;
    if (!country || !isSupportedCountry(country)) return false;
    const options = { defaultCountry: country, extract: false };
    return !parsePhoneNumberFromString(number, options)?.isValid();
  };
}

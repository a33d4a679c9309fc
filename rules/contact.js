// The mobile metadata makes `isValid` true for mobile numbers alone.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

export const isEmail = (contact) => contact.includes('@');

/** A Korean mobile number in E.164, however it was typed; null for anything else. */
export function koreanMobile(typed) {
  const phone = parsePhoneNumberFromString(typed.normalize('NFKC'), {
    defaultCountry: 'KR',
    extract: false,
  });
  return phone?.country === 'KR' && phone.isValid() ? phone.number : null;
}

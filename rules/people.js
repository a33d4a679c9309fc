/** Anyone can hash every Korean mobile number, so matching is rationed to what a phone book needs. */
export const CONTACT_LIMITS = { perMatch: 2000, matchesADay: 10 };

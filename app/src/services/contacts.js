import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { koreanMobile } from '#rules/contact.js';

export const contactsPermission = {
  status: async () => (await getPermissionsAsync()).status,
  request: async () => (await requestPermissionsAsync()).status,
};

// iOS wraps a pasted number in invisible direction marks.
const mobileIn = ({ number }) => number && koreanMobile(number.replace(/\p{Cf}/gu, ''));

/** The SHA-256 of each Korean mobile number in the phone book. No number leaves this module. */
export async function hashContacts() {
  const contacts = await Contact.getAllDetails([ContactField.PHONES]);
  const numbers = contacts.flatMap(({ phones }) => phones ?? []).map(mobileIn);
  return Promise.all(
    [...new Set(numbers.filter(Boolean))].map((number) =>
      digestStringAsync(CryptoDigestAlgorithm.SHA256, number),
    ),
  );
}

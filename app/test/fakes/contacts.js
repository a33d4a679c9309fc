/** The phone's contacts and their permission. `answer` is what the user says when asked. */
export const phoneBook = {
  status: 'undetermined',
  reset(state) {
    Object.assign(this, { status: 'undetermined', answer: 'denied', contacts: [] }, state);
    Contact.getAllDetails.mockClear();
  },
};

export const ContactField = { PHONES: 'phones' };
export const Contact = { getAllDetails: jest.fn(async () => phoneBook.contacts) };

export const getPermissionsAsync = async () => ({ status: phoneBook.status });

export function requestPermissionsAsync() {
  phoneBook.status = phoneBook.answer;
  return getPermissionsAsync();
}

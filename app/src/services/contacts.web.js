/** A browser has no phone book. */
export const contactsPermission = { status: async () => 'unavailable' };

export const hashContacts = async () => [];

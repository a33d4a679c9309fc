/** A stored mobile number as Koreans write it. An e-mail stays as it is. */
export const readableContact = (contact) =>
  contact.replace(/^\+82(\d\d)(\d{3,4})(\d{4})$/, '0$1-$2-$3');

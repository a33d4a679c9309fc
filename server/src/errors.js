/** An answer of "no" that the caller can act on. Thrown in a transaction, it rolls it back. */
export class Refusal extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    Object.assign(this, { statusCode, code, fields });
  }
}

export const invalidField = (field, message, code = 'invalid_input') =>
  new Refusal(400, code, `${field}: ${message}`, { [field]: message });

export const unauthorized = () => new Refusal(401, 'unauthorized', 'Sign in first');

export const forbidden = (message) => new Refusal(403, 'forbidden', message);

export const notFound = (thing) => new Refusal(404, 'not_found', `No such ${thing}`);

export const conflict = (code, message) => new Refusal(409, code, message);

/** Something that whoever runs the command has to put right. It prints without a stack. */
export class SetupError extends Error {}

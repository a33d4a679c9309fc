import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from '../errors.js';

const FIELDS_REPORTED = 20;
const CODES = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };

function invalidInput({ validation, validationContext }) {
  const fields = {};
  for (const { instancePath, message } of validation.slice(0, FIELDS_REPORTED)) {
    fields[instancePath.slice(1).replaceAll('/', '.') || validationContext] ??= message;
  }
  const message = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new Refusal(400, 'invalid_input', message.join('; '), fields);
}

function refusalOf(error) {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return invalidInput(error);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES[error.statusCode];
    return new Refusal(code ? error.statusCode : 400, code ?? 'invalid_input', error.message);
  }
  return null;
}

/** Every failure leaves as `{code, message}`, with `fields` when the input was at fault. */
export function errorHandler(error, request, reply) {
  const refusal = refusalOf(error);
  if (!refusal) {
    request.log.error({ err: error }, 'call failed');
    return reply.code(500).send({ code: 'internal', message: 'Something went wrong. Try again.' });
  }
  const { statusCode, code, message, fields } = refusal;
  return reply.code(statusCode).send({ code, message, fields });
}

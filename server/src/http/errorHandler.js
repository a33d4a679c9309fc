import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { STATUS_CODES } from 'node:http';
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

/** The same shape for a request that Node could not read, and that therefore reached no route. */
export function clientErrorHandler(error, socket) {
  if (!socket.writable) return socket.destroy();
  const [status, code, message] =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? [413, 'too_large', 'The address and headers are too long']
      : [400, 'invalid_input', 'The request is malformed, or did not arrive in time'];
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}

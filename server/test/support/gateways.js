import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** The sign-in code, which has to be the only run of six digits in its message. */
export function codeIn(message) {
  const runs = message.match(/\d{6,}/g);
  assert.deepEqual(
    runs?.map(({ length }) => length),
    [6],
  );
  return runs[0];
}

/** A text gateway on loopback. It keeps its `requests`, and `answer` may be replaced. */
export async function startTextGateway(t) {
  const gateway = { requests: [], answer: (response) => response.end() };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    gateway.requests.push({
      method,
      url,
      headers,
      body: method === 'POST' && (await json(request)),
    });
    gateway.answer(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return Object.assign(gateway, { url: `http://127.0.0.1:${server.address().port}/send` });
}

/** A mail server on loopback that takes one account, and keeps its `messages`. */
export async function startMailServer(t) {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ from: envelope.mailFrom.address, to, head, body: body.join('\n\n') });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => new Promise((resolve) => smtp.close(resolve)));
  return { messages, url: `smtp://owner:p%40ss@127.0.0.1:${smtp.server.address().port}` };
}

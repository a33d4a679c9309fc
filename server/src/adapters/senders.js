import { urlToHttpOptions } from 'node:url';
import nodemailer from 'nodemailer';
import { isEmail } from '#rules/contact.js';

const TIMEOUT_MS = 8000;

export const channelOf = (contact) => (isEmail(contact) ? 'mail' : 'text');

function smtpSender(config) {
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return ({ to, subject, text }) => {
    const from = config.mailFrom ?? `Binjari <no-reply@${new URL(config.publicUrl).hostname}>`;
    return transport.sendMail({ from, to, subject, text });
  };
}

function webhookSender({ smsWebhookUrl }) {
  // `fetch` refuses an address with a password in it, so that moves to a header.
  const { auth } = urlToHttpOptions(new URL(smsWebhookUrl));
  const url = Object.assign(new URL(smsWebhookUrl), { username: '', password: '' });
  const headers = {
    'content-type': 'application/json',
    ...(auth && { authorization: `Basic ${Buffer.from(auth).toString('base64')}` }),
  };
  return async ({ id, to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      // Following a redirect would drop the body, and count an unsent text as sent.
      redirect: 'manual',
      // The key stays the same on a retry, so a gateway can drop one that it has already sent.
      headers: { ...headers, 'idempotency-key': id },
      body: JSON.stringify({ to, text }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error('The gateway refused'), { code: `HTTP ${response.status}` });
    }
  };
}

async function terminalSender({ to, text }) {
  console.log(`To ${to}: ${text.replace(/\s+/g, ' ')}`);
}

/**
 * A sender for each channel that the owner has set up. Each takes `{id, to, subject, text}`.
 * The terminal stands in only when there is none at all, so a real server never prints a code.
 */
export function createSenders(config) {
  if (!config.smtpUrl && !config.smsWebhookUrl) {
    return { mail: terminalSender, text: terminalSender };
  }
  return {
    mail: config.smtpUrl && smtpSender(config),
    text: config.smsWebhookUrl && webhookSender(config),
  };
}

/** A sender's error may quote the recipient, so only its code is logged. */
export const logSendFailure = (log, channel, error) =>
  log.warn({ channel, reason: error.cause?.code ?? error.code ?? error.name }, 'sending failed');

import { isLoopback, loadConfig } from '../config.js';
import { SetupError } from '../errors.js';
import { createServer } from '../server.js';

/** Listens until the process is told to stop, then finishes the calls in progress. */
export async function listenUntilStopped(server) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
  try {
    return await server.listen();
  } catch (error) {
    await server.close();
    throw error.code === 'EADDRINUSE'
      ? new SetupError(`Port ${error.port} is in use. Set PORT to another.`)
      : error;
  }
}

export async function serve() {
  const config = loadConfig(process.env);
  if (!isLoopback(config.host) && !config.publicUrl) {
    throw new SetupError('PUBLIC_URL: Set it to the address that people use to reach this server');
  }
  const url = await listenUntilStopped(await createServer(config));
  console.log(`Binjari is serving at ${url}`);
  if (!config.smtpUrl && !config.smsWebhookUrl) {
    console.log('Neither SMTP_URL nor SMS_WEBHOOK_URL is set, so sign-in codes appear here.');
  }
}

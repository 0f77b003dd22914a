import { startServer } from './server';
import { readSettings } from './settings';

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if ('code' in error && error.code === 'EADDRINUSE') {
    return 'The port is in use. Stop the other program, or set PORT to another number.';
  }
  return error.cause ? `${error.message}\n${explain(error.cause)}` : error.message;
}

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.close().then(() => process.exit()));
  console.log(`Live chat is ready at ${server.url}/app/`);
  if (!settings.smtpUrl) console.log('SMTP_URL is not set, so sign-in links are printed here.');
} catch (error) {
  console.error(`The server could not start. ${explain(error)}`);
  process.exitCode = 1;
}

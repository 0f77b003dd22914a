#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command } from 'commander';
import { backUp } from './backup/backup';
import { copyToPostgres, restoreBackup } from './backup/restore';
import { setPlanByHand } from './billing/set-plan-by-hand';
import { createApp } from './http/app';
import { startServer } from './server';
import { readSettings, type Settings } from './settings';

const settings = (changes?: Record<string, string>): Settings =>
  readSettings({ ...process.env, ...changes });

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if ('code' in error && error.code === 'EADDRINUSE') {
    return 'The port is in use. Stop the other program, or set PORT to another number.';
  }
  return error.cause ? `${error.message}\n${explain(error.cause)}` : error.message;
}

async function start(): Promise<void> {
  const server = await startServer(settings()).catch((cause: unknown) => {
    throw new Error('The server could not start.', { cause });
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.close().then(() => process.exit()));
  console.log(`Live chat is ready at ${server.url}/app/`);
  const { smtpUrl, trustedProxies } = server.context.settings;
  if (server.url.startsWith('https:') && trustedProxies.length === 0)
    console.log('TRUSTED_PROXIES is not set, so all clients share the proxy’s rate limits.');
  if (!smtpUrl) console.log('SMTP_URL is not set, so sign-in links are printed here.');
}

const program = new Command('live-chat-widget')
  .description('Live chat for shops. Settings such as PORT and DATA_DIR come from the environment.')
  .showHelpAfterError();

program.command('start', { isDefault: true }).description('run the server').action(start);

program
  .command('backup <folder>')
  .description('copy the database, files and secret to a new folder; the server may be running')
  .action(async (folder: string) => {
    await backUp(settings(), resolve(folder), createApp(settings()).log);
    console.log(`Saved to ${resolve(folder)}. It holds the secret, so keep it private.`);
  });

program
  .command('restore <folder>')
  .description('fill an empty DATA_DIR or DATABASE_URL from a backup')
  .action(async (folder: string) => {
    await restoreBackup(resolve(folder), settings(), createApp(settings()).log);
    console.log('Restored. Start the server.');
  });

program
  .command('copy-to-postgres <url>')
  .description('copy a stopped server’s SQLite data to an empty database, and to S3_URL if set')
  .action(async (url: string) => {
    await copyToPostgres(settings({ DATABASE_URL: url }), createApp(settings()).log);
    console.log('Copied. Start the server with that address as DATABASE_URL.');
  });

program
  .command('set-plan <email> <plan> [end-date]')
  .description('put an account on free, creator or studio, for good or until a date')
  .action(async function (this: Command) {
    console.log(await setPlanByHand(settings(), this.args));
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exitCode = 1;
});

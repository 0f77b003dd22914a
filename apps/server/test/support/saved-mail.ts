import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The mails that a server with no SMTP_URL has saved for an address, oldest first. */
export async function savedMails(dataDir: string, address: string): Promise<string[]> {
  const folder = join(dataDir, 'mail');
  const files = existsSync(folder) ? (await readdir(folder)).sort() : [];
  const mails = await Promise.all(files.map((file) => readFile(join(folder, file), 'utf8')));
  return mails.filter((mail) => mail.startsWith(`To: ${address}\n`));
}

export const resumeLinkIn = (mail: string): string =>
  /\S+#live-chat-resume=[\w.-]+/.exec(mail)?.[0] ?? '';

export const unsubscribeLinkIn = (mail: string): string =>
  /http\S+\/unsubscribe\?token=[\w.-]+/.exec(mail)?.[0] ?? '';

import getPort from 'get-port';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { provideProgram } from '../support/programs';
import { runQuietly } from '../support/run';
import type { Service } from './service';

const READY_CHECK_MS = 50;

export const mailpit: Service = {
  name: 'Mailpit',
  async start(folder) {
    const program = await provideProgram({ commands: ['mailpit'], condaPackage: 'mailpit' });
    const host = '127.0.0.1';
    const smtp = `${host}:${await getPort({ host })}`;
    const http = `${host}:${await getPort({ host })}`;
    const running = runQuietly({ reject: false })`${program} --smtp ${smtp} --listen ${http}
      --database ${join(folder, 'mail.db')} --disable-version-check --smtp-disable-rdns`;
    const isReady = (): Promise<boolean> =>
      fetch(`http://${http}/readyz`).then(
        ({ ok }) => ok,
        () => false,
      );
    while (!(await isReady())) {
      if (running.exitCode !== null) throw new Error((await running).stderr);
      await sleep(READY_CHECK_MS);
    }
    return {
      env: { SMTP_URL: `smtp://${smtp}`, MAILPIT_URL: `http://${http}` },
      async stop() {
        running.kill();
        await running;
      },
    };
  },
};

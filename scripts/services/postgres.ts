import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { isRoot, provideProgram } from '../support/programs';
import { runQuietly } from '../support/run';
import type { Service } from './service';

export const postgres: Service = {
  name: 'PostgreSQL',
  async start(folder) {
    const control = await provideProgram({
      commands: ['pg_ctl'],
      folders: ['/usr/lib/postgresql/*/bin'],
      debianPackage: 'postgresql',
      condaPackage: 'postgresql',
    });
    const password = randomUUID();
    await writeFile(join(folder, 'password'), password);

    // PostgreSQL refuses to run as root.
    const asOwner = isRoot ? ['runuser', '-u', 'nobody', '--'] : [];
    if (isRoot) await runQuietly`chown -R nobody ${folder}`;
    const inFolder = runQuietly({ cwd: folder });

    await inFolder`${asOwner} ${join(dirname(control), 'initdb')} --pgdata data --username test
      --pwfile password --auth scram-sha-256 --encoding UTF8 --no-locale --no-sync`;
    const port = await getPort({ host: '127.0.0.1' });
    const options = `-h 127.0.0.1 -p ${port} -k '' -c max_connections=300 -c fsync=off`;
    await inFolder`${asOwner} ${control} start --pgdata data --log log --wait -o ${options}`;

    return {
      env: { TEST_DATABASE_URL: `postgres://test:${password}@127.0.0.1:${port}/postgres` },
      stop: () => inFolder`${asOwner} ${control} stop --pgdata data --mode immediate`,
    };
  },
};

import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ScriptedAgent } from '../../../apps/server/test/support/scripted-agent';
import { fromRoot } from '../../../scripts/support/paths';
import { ScriptedTeam } from '../../bubble/scripted-team';
import { test as base } from '../../support/fixtures';
import { Driver } from './driver';

/** The first build downloads a compiler. */
const BUILD_TIMEOUT_MS = 10 * 60_000;

/** Builds the copy of an SDK in `folder`, and returns the command that runs its driver. */
export type Build = (folder: string) => Promise<string[]>;

interface Fixtures {
  agent: ScriptedAgent;
  team: ScriptedTeam;
  /** Builds the SDK outside the checkout. Each call of the result starts an app that uses it. */
  buildSdk: (name: string, build: Build) => Promise<() => Driver>;
}

export const test = base.extend<Fixtures>({
  agent: ({}, use) => use(new ScriptedAgent()),

  serverOptions: ({ agent }, use) => use({ agent }),

  async team({ server, owner, site: _site }, use) {
    const team = new ScriptedTeam(server, owner.sessionToken);
    await use(team);
    team.socket.close();
  },

  async buildSdk({ link, site }, use, testInfo) {
    const folder = await mkdtemp(join(tmpdir(), 'live-chat-sdk-'));
    const drivers: Driver[] = [];
    testInfo.setTimeout(BUILD_TIMEOUT_MS);
    await use(async (name, build) => {
      await cp(fromRoot('sdks', name), folder, { recursive: true });
      const command = [...(await build(folder)), link.url, site.publicKey];
      return () => {
        const driver = new Driver(command);
        drivers.push(driver);
        return driver;
      };
    });
    for (const driver of drivers) await driver.close();
    await rm(folder, { recursive: true });
  },
});

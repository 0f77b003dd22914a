import { execa } from 'execa';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createTestStorage } from '../../apps/server/test/support/test-storage';
import { ROOT } from '../../scripts/support/paths';
import { AppPage } from '../support/app-page';
import { expect, test } from '../support/fixtures';
import { ServerProcess } from '../support/server-process';
import { Shop, SHOP_DOMAIN } from '../support/shop';

const SOURCES = {
  async 'its tarball'(folder: string) {
    await execa({ cwd: ROOT })`npm pack --pack-destination ${folder}`;
    return join(folder, (await readdir(folder)).find((name) => name.endsWith('.tgz')) ?? '');
  },
  'a git address': () => Promise.resolve(`git+${pathToFileURL(ROOT).href}`),
};

/** Returns the installed command. */
async function install(source: string, cwd: string) {
  await mkdir(cwd);
  await writeFile(join(cwd, 'package.json'), '{}');
  await execa({ cwd })`npm install --no-audit --no-fund --prefer-offline ${source}`;
  return join(cwd, 'node_modules/.bin/live-chat-widget');
}

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the package runs the main job`, async ({ page, bubble }) => {
    test.setTimeout(1_200_000);
    const scratch = await createTestStorage('');
    const folder = scratch.env.DATA_DIR;
    const command = await install(await sourceIn(folder), join(folder, 'operator'));
    expect((await execa`${command} --help`).stdout).toContain('copy-to-postgres');

    const server = await ServerProcess.start({}, command);
    const owner = await server.signIn();
    const site = await server.createSite(owner, { domains: [SHOP_DOMAIN] });
    const shop = await Shop.with(site.snippet);
    try {
      const app = new AppPage(page);
      await app.signInToInbox(server, owner.email);
      await bubble.openAt(shop.url);
      await bubble.send('hi');
      await app.openConversation('hi');
      await app.reply('Hello!');
      await expect(bubble.message('Hello!')).toBeVisible();
      expect(await page.evaluate(() => document.fonts.check('16px Lexend_400Regular'))).toBe(true);

      // These need files and libraries that the main job never loads.
      expect((await fetch(`${server.url}/downloads/prestashop.zip`)).status).toBe(200);
      const token = owner.sessionToken;
      await server.call('POST', '/billing/purchase', {
        token,
        body: { planId: 'creator', period: 'monthly' },
      });
      const body = new FormData();
      body.set('file', new File(['title,price,currency\nMug,9.50,EUR\n'], 'products.csv'));
      const imported = await server.call('POST', `/sites/${site.id}/sources/file`, { token, body });
      expect(imported).toMatchObject({ source: { productCount: 1 } });
    } finally {
      shop.close();
      await server.close();
      await scratch.remove();
    }
  });
}

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import { unzipSync } from 'fflate';
import getPort from 'get-port';
import { Engine } from 'php-parser';
import { globSync } from 'tinyglobby';
import { accountOf, connectLink } from '../../apps/server/test/support/merchant';
import { fromRoot } from '../../scripts/support/paths';
import { provideProgram } from '../../scripts/support/programs';
import { expectAccessible } from '../support/accessibility';
import { AppPage } from '../support/app-page';
import { expect, test as base } from '../support/fixtures';

const EMAIL = 'maya@example.com';
const providePhp = () =>
  provideProgram({ commands: ['php'], debianPackage: 'php-cli', condaPackage: 'php' });

const combination = (id: string, name: string, price: string, quantity: number) => ({
  id_product_attribute: id,
  attribute_name: name,
  price,
  quantity,
});

const PRODUCTS = [
  {},
  {
    combinations: [
      combination('1', 'Blue', '5', 2),
      combination('1', 'Large', '5', 2),
      combination('2', 'Sand', '-10.01', 4),
      combination('3', 'Red', '0', -3),
    ],
  },
  { quantity: '0', hasCover: false },
  { quantity: '0', out_of_stock: '1' },
  { available_for_order: '0' },
  { visibility: 'none' },
  { show_price: '0' },
  { isForMembers: true },
  ...Array.from({ length: 112 }, () => ({})),
];

/** The downloaded module under PHP's own web server. Gives the address of each of its pages. */
const test = base.extend<{ shopPage: (controller?: string) => string }>({
  async shopPage({ server }, use, { outputDir: folder }) {
    const zip = await (await fetch(`${server.url}/downloads/prestashop.zip`)).arrayBuffer();
    const files = {
      ...unzipSync(new Uint8Array(zip)),
      'products.json': JSON.stringify(PRODUCTS),
      'configuration.json': JSON.stringify({ PS_SHOP_NAME: 'Été', PS_STOCK_MANAGEMENT: '1' }),
    };
    for (const [name, content] of Object.entries(files)) {
      await mkdir(dirname(join(folder, name)), { recursive: true });
      await writeFile(join(folder, name), content);
    }
    const host = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
    const router = fromRoot('e2e/full/prestashop/index.php');
    const options = { env: { SHOP_DIR: folder }, reject: false };
    const php = execa(await providePhp(), ['-S', host, router], options);
    const shopPage = (controller = '') => `http://${host}/index.php?controller=${controller}`;
    try {
      const install = () => fetch(shopPage('install')).then((answer) => answer.text(), String);
      await expect.poll(install).toBe('true');
      await use(shopPage);
    } finally {
      php.kill();
      await php;
    }
  },
});

test.describe.configure({ mode: 'default', timeout: 300_000 });
test.use({ serverOptions: { env: { ALLOW_PRIVATE_URLS: 'true' } } });

test('the module lints, and uses no syntax that PHP 5.6 lacks', async () => {
  const php = await providePhp();
  const files = globSync('integrations/prestashop/**/*.php', { cwd: fromRoot(), absolute: true });
  expect(files).toHaveLength(5);
  for (const file of files) {
    await execa(php, ['-l', file]);
    const code = await readFile(file, 'utf8');
    const tree = new Engine({ parser: { version: '5.6' } }).parseCode(code, file);
    // The parser lets these through whatever the version.
    expect(JSON.stringify(tree), file).not.toMatch(
      /"typereference","name":"(?!array)|"nullable":true|"isAnonymous":true|"kind":"list"/,
    );
    expect(code, file).not.toMatch(/function.*\)\s*:|(public|protected|private) const/);
  }
});

test('the module makes the account, feeds the importer and shows the bubble', async ({
  page,
  server,
  shopPage,
  bubble,
}) => {
  expect(await (await fetch(shopPage())).text()).not.toContain('<script');
  await page.goto(shopPage('configure'));
  await page.getByLabel('Email').fill('maya@nowhere');
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByRole('alert')).toHaveText('Check the email address and try again.');
  await page.getByLabel('Email').fill(EMAIL);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByText('Open the link that we emailed you')).toBeVisible();

  await page.goto((await connectLink(server, EMAIL)).href);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Connect the shop' }).click();
  const app = new AppPage(page);
  await app.tab('Inbox').click();

  const { site, source, products } = await accountOf(server, EMAIL);
  expect(site).toMatchObject({ name: 'Été', domains: ['127.0.0.1'] });
  expect(source).toMatchObject({ status: 'ready', productCount: 117 });
  expect(products.slice(0, 6)).toMatchObject([
    {
      title: 'Chemise d’été 1',
      description: 'Light & cool',
      price: '48.00',
      currency: 'EUR',
      stock: 5,
      imageUrl: expect.stringContaining('/11-large_default/chemise-1.jpg'),
      pageUrl: expect.stringContaining('/1-chemise-1.html'),
    },
    { price: '35.99', stock: 6, keywords: 'Shirts, Blue, Large, Sand, Red' },
    { stock: 0, inStock: false, imageUrl: null },
    { stock: null, inStock: true },
    { inStock: false },
    { externalId: '9' },
  ]);

  await bubble.openAt(shopPage());
  await bubble.send('Bonjour');
  await expect(app.row('Bonjour')).toBeVisible();

  await page.goto(shopPage('configure'));
  const feed = await page.getByLabel('Product feed').inputValue();
  expect((await fetch(`${feed}&page=0`)).status).toBe(400);
  await fetch(shopPage('uninstall'));
  expect((await fetch(feed)).status).toBe(403);
  expect(await (await fetch(shopPage())).text()).not.toContain('<script');
});

test('the feed refuses a missing or wrong token', async ({ shopPage }) => {
  for (const query of ['', '&token=', '&token=guess', '&token[]=guess']) {
    const answer = await fetch(shopPage('feed') + query);
    expect([answer.status, await answer.json()]).toEqual([403, { error: expect.any(String) }]);
  }
});

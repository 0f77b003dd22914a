import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import {
  buildClientSchema,
  execute,
  NoDeprecatedCustomRule,
  parse,
  specifiedRules,
  validate,
} from 'graphql';
import { globSync } from 'tinyglobby';
import { installShopifyApp, settle, subscribe } from '../../apps/server/test/support/merchant';
import { storeProduct, variant } from '../../apps/server/test/support/shopify-catalog';
import { SHOPIFY_ENV, ShopifyStore } from '../../apps/server/test/support/shopify-store';
import { fromRoot } from '../../scripts/support/paths';
import { runQuietly } from '../../scripts/support/run';
import { expect, test } from '../support/fixtures';

/** Shopify publishes the schema in this package, whose dependencies we can do without. */
const PACKAGE = '@shopify/dev-mcp@1.16.0';
const SCHEMA_FILE = 'package/dist/data/admin_2026-07.json.gz';

async function publishedSchema(folder: string) {
  await mkdir(folder, { recursive: true });
  const { stdout: archive } = await runQuietly({ cwd: folder })`npm pack --silent ${PACKAGE}`;
  await runQuietly({ cwd: folder })`tar -xzf ${archive} ${SCHEMA_FILE}`;
  const json = gunzipSync(await readFile(join(folder, SCHEMA_FILE))).toString();
  return buildClientSchema(JSON.parse(json).data);
}

const operationsIn = (texts: string[]) =>
  new Set(texts.join().match(/\b(query|mutation) [A-Z]\w+(?=\()/g));

test.use({ serverOptions: { env: SHOPIFY_ENV } });

test("every document, its variables and the stand-in's answer fit Shopify's schema", async ({
  server,
}, { outputDir }) => {
  const schema = await publishedSchema(outputDir);
  const store = await ShopifyStore.open(server);
  store.products.push(storeProduct(4, { variants: Array(11).fill(variant('9.00')) }));
  await installShopifyApp(server, store);
  await subscribe(server, store, 'creator', 'monthly');
  await subscribe(server, store, 'studio', 'yearly');
  await settle(server);
  store.close();

  const sources = globSync('apps/server/src/shopify/*.ts', { cwd: fromRoot(), absolute: true });
  const written = operationsIn(await Promise.all(sources.map((file) => readFile(file, 'utf8'))));
  expect(written.size).toBeGreaterThan(0);
  expect(operationsIn(store.exchanges.map(({ query }) => query))).toEqual(written);

  for (const { query, variables: variableValues, data } of store.exchanges) {
    const document = parse(query);
    expect(validate(schema, document, [...specifiedRules, NoDeprecatedCustomRule])).toEqual([]);
    // The schema does not say which kind of media a product's picture is.
    const typeResolver = () => 'MediaImage';
    const result = execute({ schema, document, variableValues, rootValue: data, typeResolver });
    expect(await result).toEqual({ data });
  }
});

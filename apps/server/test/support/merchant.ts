import type { CatalogSource, Me, Page, Product, Site } from '@live-chat/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TestUser } from './api-client';
import { savedMails } from './saved-mail';
import type { ShopifyStore } from './shopify-store';
import type { TestServer } from './test-server';

export async function postForm(server: TestServer, path: string, fields: Record<string, string>) {
  const options = {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  } as const;
  const response = await fetch(server.url + path, options);
  const location = response.headers.get('location');
  return { status: response.status, location, page: await response.text() };
}

/** The newest link with which a shop joins the account of this address. */
export async function connectLink(server: TestServer, email: string): Promise<URL> {
  const mails = (await savedMails(server.dataDir, email)).join();
  return new URL(mails.match(/http\S+\/connect\?token=\w+/g)?.at(-1) ?? '');
}

export async function confirmShop(server: TestServer, email: string) {
  const { searchParams } = await connectLink(server, email);
  return postForm(server, '/connect', Object.fromEntries(searchParams));
}

/** Waits until no job is running or due. */
export async function settle({ context: { db, now } }: TestServer): Promise<void> {
  const busy = () =>
    db
      .selectFrom('jobs')
      .select('id')
      .where((eb) => eb('attempts', '>', 0).or('runAt', '<=', now().toISOString()))
      .executeTakeFirst();
  while (await busy()) await sleep(20);
}

/** What an owner finds in the app. It signs in afresh each time, as tests move the clock. */
export async function accountOf(server: TestServer, email: string) {
  await settle(server);
  const user: TestUser = await server.signIn(email);
  const get = <Body>(path: string) => server.call<Body>('GET', path, { token: user.sessionToken });
  const sites = (await get<Page<Site>>('/sites')).items;
  const [site] = sites;
  const list = async <Item>(name: string) =>
    site ? (await get<Page<Item>>(`/sites/${site.id}/${name}?limit=200`)).items : [];
  const [source] = await list<CatalogSource>('sources');
  const { account } = await get<Me>('/me');
  return { user, get, account, sites, site, source, products: await list<Product>('products') };
}

/** Opens the app in the shop's admin. The result submits that page's forms. */
export async function openShopifyApp(server: TestServer, store: ShopifyStore) {
  const { status, body: page } = await server.request<string>('GET', await store.appPath());
  if (status !== 200) throw new Error(`The app's page answered ${status}`);
  const token = /name="token" value="([^"]+)"/.exec(page)?.[1] ?? '';
  const submit = (form: string, fields: Record<string, string>) =>
    postForm(server, `/shopify/${form}`, { token, locale: 'en', ...fields });
  return { page, submit };
}

/** Installs the app, and confirms the link that its page sends to the shop's address. */
export async function installShopifyApp(server: TestServer, store: ShopifyStore) {
  await (await openShopifyApp(server, store)).submit('connect', { email: store.email });
  await confirmShop(server, store.email);
  return openShopifyApp(server, store);
}

export async function subscribe(
  server: TestServer,
  store: ShopifyStore,
  planId: string,
  period = 'monthly',
) {
  await (await openShopifyApp(server, store)).submit('subscribe', { planId, period });
  const charge = store.approveCharge();
  await store.webhook('app_subscriptions/update');
  await settle(server);
  return charge;
}

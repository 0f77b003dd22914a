import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { jwtVerify, SignJWT } from 'jose';
import { DAY_MS, HOUR_MS, isoAfter } from '../../src/time';
import { connection, storeProducts } from './shopify-catalog';
import type { TestServer } from './test-server';

const CLIENT_ID = 'test-client';
const CLIENT_SECRET = 'test-secret';
export const OWN_APP = { clientId: 'own-client', clientSecret: 'own-secret' };
export const PASTED_TOKEN = 'pasted-token';
export const SHOPIFY_ENV = {
  SHOPIFY_CLIENT_ID: CLIENT_ID,
  SHOPIFY_CLIENT_SECRET: CLIENT_SECRET,
  ALLOW_PRIVATE_URLS: 'true',
};

interface Charge {
  name: string;
  returnUrl: string;
  trialDays: number;
  test: boolean;
  pricing: { price: { amount: string; currencyCode: string }; interval: string };
}
type Variables = Charge & { id: string; after?: string; field: { value: string } };
type Reply = [status: number, body: object | string];

/** Stands in for one Shopify shop, on loopback. It is written from Shopify's documentation. */
export class ShopifyStore {
  name = 'Linen & Co';
  email = `${randomUUID()}@example.com`;
  domain = 'linen.test';
  readonly ownDomain = `${randomUUID()}.shops.test`;
  isInstalled = true;
  isDevelopmentStore = false;
  products = storeProducts(3);
  metafield: { value: string } | null = null;
  subscription?: Record<string, unknown>;
  /** Given in place of the answer to the next queries, one each. */
  mishaps: (Reply | undefined)[] = [];
  readonly charges: Charge[] = [];
  readonly grants: string[] = [];
  readonly exchanges: { query: string; variables: Variables; data: object }[] = [];
  private readonly accessTokens = new Map<string, number>();
  private refreshToken?: string;
  private readonly http = createServer(async (request, response) => {
    const [status, body] = await this.answer(request);
    const isPage = typeof body === 'string';
    response.writeHead(status, { 'content-type': isPage ? 'text/html' : 'application/json' });
    response.end(isPage ? body : JSON.stringify(body));
  });

  private constructor(private readonly app: TestServer) {}

  static async open(app: TestServer): Promise<ShopifyStore> {
    const store = new ShopifyStore(app);
    await once(store.http.listen(0, '127.0.0.1'), 'listening');
    return store;
  }

  close(): void {
    this.http.close().closeAllConnections();
  }

  get host(): string {
    return `127.0.0.1:${(this.http.address() as AddressInfo).port}`;
  }

  get origin(): string {
    return `http://${this.host}`;
  }

  get appInAdmin(): string {
    return `${this.origin}/admin/apps/${CLIENT_ID}`;
  }

  private get now(): number {
    return this.app.context.now().getTime();
  }

  async appPath({ secret = CLIENT_SECRET, audience = CLIENT_ID } = {}): Promise<string> {
    const idToken = await new SignJWT({ dest: this.origin, iss: `${this.origin}/admin` })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(audience)
      .setExpirationTime(new Date(this.now + 60_000))
      .sign(Buffer.from(secret));
    return `/shopify?embedded=1&shop=${this.host}&id_token=${idToken}`;
  }

  async webhook(
    topic: string,
    payload: object = {},
    { id = randomUUID(), secret = CLIENT_SECRET } = {},
  ) {
    const body = { shop_domain: this.host, ...payload };
    const signature = createHmac('sha256', secret).update(JSON.stringify(body)).digest('base64');
    return this.app.request<{ accepted: boolean }>('POST', '/shopify/webhooks', {
      body,
      headers: {
        'x-shopify-topic': topic,
        'x-shopify-shop-domain': this.host,
        'x-shopify-webhook-id': id,
        'x-shopify-hmac-sha256': signature,
      },
    });
  }

  /** The merchant approves the last charge, which replaces any before it. */
  approveCharge(): Charge {
    const charge = this.charges.at(-1);
    if (!charge) throw new Error('No charge was proposed');
    const { name, trialDays } = charge;
    const createdAt = new Date(this.now).toISOString();
    const currentPeriodEnd = isoAfter(createdAt, (trialDays || 30) * DAY_MS);
    this.subscription = { name, status: 'ACTIVE', createdAt, trialDays, currentPeriodEnd };
    return charge;
  }

  uninstall(): void {
    this.isInstalled = false;
    this.metafield = null;
    this.subscription = this.refreshToken = undefined;
    this.accessTokens.clear();
  }

  private async answer(request: IncomingMessage): Promise<Reply> {
    const body = await text(request);
    switch (request.url) {
      case '/admin/oauth/access_token':
        return this.grant(Object.fromEntries(new URLSearchParams(body)));
      case '/admin/api/2026-07/graphql.json':
        return this.graphql(String(request.headers['x-shopify-access-token']), body);
      case `/admin/apps/${CLIENT_ID}`: {
        const source = this.app.context.publicUrl() + (await this.appPath());
        const style = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0';
        return [200, `<iframe title="App" style="${style}" src="${source}"></iframe>`];
      }
      case '/admin/charge':
        return [200, '<a href="/admin/charge/approve">Approve</a>'];
      case '/admin/charge/approve':
        return [200, `<meta http-equiv="refresh" content="0; ${this.approveCharge().returnUrl}">`];
      default:
        return [404, { errors: 'Not Found' }];
    }
  }

  private async grant(form: Record<string, string>): Promise<Reply> {
    const type = String(form.grant_type).replace(/.*:/, '');
    this.grants.push(type);
    if (!(await this.allows(type, form))) return [400, { error: 'invalid_grant' }];
    const token = randomUUID();
    this.accessTokens.set(token, this.now + HOUR_MS);
    if (type === 'client_credentials') return [200, { access_token: token, expires_in: 86_399 }];
    this.refreshToken = randomUUID();
    return [200, { access_token: token, expires_in: 3600, refresh_token: this.refreshToken }];
  }

  private async allows(type: string, form: Record<string, string>): Promise<boolean> {
    const client = `${form.client_id} ${form.client_secret}`;
    if (type === 'client_credentials') return client === Object.values(OWN_APP).join(' ');
    if (client !== `${CLIENT_ID} ${CLIENT_SECRET}` || !this.isInstalled) return false;
    if (type === 'refresh_token') return form.refresh_token === this.refreshToken;
    await jwtVerify(String(form.subject_token), Buffer.from(CLIENT_SECRET), {
      currentDate: new Date(this.now),
    });
    return type === 'token-exchange' && form.expiring === '1';
  }

  private graphql(token: string, body: string): Reply {
    if (token !== PASTED_TOKEN && (this.accessTokens.get(token) ?? 0) <= this.now)
      return [401, { errors: 'Invalid API key or access token' }];
    const mishap = this.mishaps.shift();
    if (mishap) return mishap;
    const { query, variables } = JSON.parse(body) as { query: string; variables: Variables };
    const data = this.resolve(query, variables);
    this.exchanges.push({ query, variables, data });
    return [200, { data }];
  }

  private resolve(query: string, variables: Variables): object {
    const { after, id } = variables;
    const operation = /(?:query|mutation) (\w+)/.exec(query)?.[1];
    switch (operation) {
      case 'Products': {
        const { pageInfo, nodes } = connection(this.products, 'products', query, after);
        const withVariants = nodes.map((product) => ({
          ...product,
          variants: connection(product.variants, 'variants', query),
        }));
        return {
          shop: { currencyCode: 'EUR', primaryDomain: { url: `https://${this.domain}` } },
          products: { pageInfo, nodes: withVariants },
        };
      }
      case 'MoreVariants': {
        const variants = this.products.find((product) => product.id === id)?.variants;
        return {
          product: variants ? { variants: connection(variants, 'variants', query, after) } : null,
        };
      }
      case 'Installation':
        return this.installation();
      case 'SetBubble':
        this.metafield = { value: variables.field.value };
        return { metafieldsSet: { userErrors: [] } };
      case 'Subscribe': {
        const isRefused = this.isDevelopmentStore && !variables.test;
        if (!isRefused) this.charges.push(variables);
        const confirmationUrl = isRefused ? null : `${this.origin}/admin/charge`;
        return { appSubscriptionCreate: { confirmationUrl } };
      }
      default:
        throw new Error(`The stand-in does not know ${operation}`);
    }
  }

  private installation(): object {
    return {
      shop: {
        name: this.name,
        email: this.email,
        myshopifyDomain: this.ownDomain,
        primaryDomain: { host: this.domain },
        plan: { partnerDevelopment: this.isDevelopmentStore },
      },
      currentAppInstallation: {
        id: 'gid://shopify/AppInstallation/1',
        metafield: this.metafield,
        activeSubscriptions: this.subscription ? [this.subscription] : [],
      },
    };
  }
}

export function throttled(): Reply {
  const throttleStatus = { maximumAvailable: 2000, currentlyAvailable: 95, restoreRate: 100 };
  return [
    200,
    {
      errors: [{ message: 'Throttled', extensions: { code: 'THROTTLED' } }],
      extensions: { cost: { requestedQueryCost: 100, throttleStatus } },
    },
  ];
}

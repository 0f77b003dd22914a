import { ApiError } from '@live-chat/protocol';
import { textSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { DAY_MS, isoAfter, SECOND_MS } from '../time';
import { isSignedByShopify } from './app-credentials';
import { shopTaskQueue, type ShopTask } from './jobs';

const MAX_BYTES = 2 * 2 ** 20;
const REMEMBERED_MS = 7 * DAY_MS;
/** A bulk edit sends a webhook for each product, and one sync answers them all. */
const SYNC_DELAY_MS = 5 * SECOND_MS;

const headersSchema = z.object({
  'x-shopify-topic': z.string(),
  'x-shopify-shop-domain': z.string().max(253),
  'x-shopify-webhook-id': z.string().min(1).max(100),
});

const customerRequestSchema = z.object({
  shop_domain: textSchema,
  customer: z.object({ email: textSchema.trim().toLowerCase().nullish() }),
});

/** The signature covers the body alone, so the body says whose customer it is. */
function customerTask(
  task: 'export-customer' | 'erase-customer',
  body: Buffer,
): ShopTask | undefined {
  const { shop_domain: shop, customer } = customerRequestSchema.parse(parseJson(body));
  return customer.email ? { task, shop, email: customer.email } : undefined;
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ApiError('invalid_input', 'The body is not JSON');
  }
}

/** Webhooks come late and out of order, so most only prompt a fresh look at the shop. */
function taskFor(topic: string, shop: string, body: Buffer): ShopTask | undefined {
  switch (topic) {
    case 'products/create':
    case 'products/update':
    case 'products/delete':
    case 'inventory_levels/update':
      return { task: 'sync', shop };
    case 'app_subscriptions/update':
    case 'domains/create':
    case 'domains/update':
      return { task: 'check', shop };
    case 'app/uninstalled':
      return { task: 'uninstall', shop };
    case 'shop/redact':
      return { task: 'erase-shop', shop };
    case 'customers/data_request':
      return customerTask('export-customer', body);
    case 'customers/redact':
      return customerTask('erase-customer', body);
    default:
      return undefined;
  }
}

/** Stores the task unless this delivery has been seen before. */
function acceptOnce(context: Context, id: string, task: ShopTask): Promise<boolean> {
  const now = context.now();
  return transact(context.db, async (tx) => {
    const isNew = await tx
      .insertInto('shopifyWebhooks')
      .values({ id, receivedAt: now.toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isNew) return false;
    await shopTaskQueue(context)(tx, task, {
      dedupeKey: 'email' in task ? id : `${task.task} ${task.shop}`,
      delayMs: task.task === 'sync' ? SYNC_DELAY_MS : 0,
    });
    await tx
      .deleteFrom('shopifyWebhooks')
      .where('receivedAt', '<', isoAfter(now, -REMEMBERED_MS))
      .execute();
    return true;
  });
}

/** Give it a scope of its own, since the signature needs the body as it came. */
export function webhookRoute(app: App, context: Context): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/shopify/webhooks',
    {
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.platformWebhook },
      bodyLimit: MAX_BYTES,
      schema: {
        summary: "Where Shopify sends the app's signed webhooks",
        response: { 200: z.object({ accepted: z.boolean() }) },
      },
    },
    async ({ body, headers }) => {
      const signature = String(headers['x-shopify-hmac-sha256']);
      if (!Buffer.isBuffer(body) || !isSignedByShopify(context.settings, body, signature))
        throw new ApiError('unauthorized', 'The signature is not valid');
      const delivery = headersSchema.parse(headers);
      const task = taskFor(delivery['x-shopify-topic'], delivery['x-shopify-shop-domain'], body);
      // Still 200 for a repeat, or Shopify would send it again and then drop the subscription.
      return {
        accepted: !!task && (await acceptOnce(context, delivery['x-shopify-webhook-id'], task)),
      };
    },
  );
}

import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { parseAnswer } from '../catalog/readers/shop-requests';
import { SourceError } from '../catalog/source-error';
import type { Context } from '../context';
import type { ShopifyShopRow } from '../db/tables/platforms';
import { seal, unseal } from '../identity/seal';
import { guardedFetch } from '../outbound/guarded-fetch';
import { isoAfter, MINUTE_MS, SECOND_MS } from '../time';
import type { ShopAccess } from './admin-api';
import { appCredentials, type AppCredentials } from './app-credentials';

const GRANT_TIMEOUT_MS = 10 * SECOND_MS;
const TURN_MS = 2 * GRANT_TIMEOUT_MS;
const TURN_POLL_MS = 100;
const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;
const BAD_REQUEST = 400;

interface Tokens {
  access: string;
  refresh?: string;
  renewAt: string;
}

type Grant = Record<string, string>;

const grantedSchema = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.number(),
  refresh_token: z.string().optional(),
});

async function requestTokens(
  { settings, now }: Context,
  origin: string,
  { clientId, clientSecret }: AppCredentials,
  grant: Grant,
): Promise<Tokens> {
  const form = new URLSearchParams({ ...grant, client_id: clientId, client_secret: clientSecret });
  const response = await guardedFetch(settings, new URL('/admin/oauth/access_token', origin), {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded', accept: 'application/json' },
    body: form.toString(),
    timeoutMs: GRANT_TIMEOUT_MS,
  });
  // OAuth refuses a grant with this status.
  if (response.status === BAD_REQUEST) throw new SourceError('access_denied');
  const granted = parseAnswer(response, grantedSchema);
  return {
    access: granted.access_token,
    refresh: granted.refresh_token,
    renewAt: isoAfter(now(), granted.expires_in * SECOND_MS - EXPIRY_MARGIN_MS),
  };
}

/** Access through a merchant's own app. Its token lasts a day, longer than any sync. */
export async function ownAppAccess(
  context: Context,
  origin: string,
  app: AppCredentials,
): Promise<ShopAccess> {
  const tokens = await requestTokens(context, origin, app, { grant_type: 'client_credentials' });
  return { origin, token: () => Promise.resolve(tokens.access) };
}

function grantFor(tokens: Tokens | null, idToken: string | undefined): Grant {
  if (idToken !== undefined) {
    return {
      grant_type: 'urn:ietf:params:oauth:grant-type:token-exchange',
      subject_token: idToken,
      subject_token_type: 'urn:ietf:params:oauth:token-type:id_token',
      requested_token_type: 'urn:shopify:params:oauth:token-type:offline-access-token',
      expiring: '1',
    };
  }
  if (!tokens?.refresh) throw new SourceError('access_denied');
  return { grant_type: 'refresh_token', refresh_token: tokens.refresh };
}

export function findShop({ db }: Context, shop: string): Promise<ShopifyShopRow | undefined> {
  return db.selectFrom('shopifyShops').selectAll().where('shop', '=', shop).executeTakeFirst();
}

/** New tokens retire the old, so callers on every node take turns. False if it is another's. */
async function renew(context: Context, row: ShopifyShopRow, grant: Grant): Promise<boolean> {
  const { db, now, settings, signer } = context;
  if (row.renewingUntil > now().toISOString()) return false;
  const update = db.updateTable('shopifyShops').where('shop', '=', row.shop);
  const turnEnd = isoAfter(now(), TURN_MS);
  const { numUpdatedRows } = await update
    .set({ renewingUntil: turnEnd })
    .where('renewingUntil', '=', row.renewingUntil)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;
  const duringTurn = update.where('renewingUntil', '=', turnEnd);
  try {
    const tokens = await requestTokens(context, row.origin, appCredentials(settings), grant);
    await duringTurn.set({ sealedTokens: seal(signer, JSON.stringify(tokens)) }).execute();
    return true;
  } finally {
    await duringTurn.set({ renewingUntil: now().toISOString() }).execute();
  }
}

/** Access through this server's app. A visit's `idToken` gets tokens where none would refresh. */
export function installedAccess(
  context: Context,
  { shop, origin, idToken }: { shop: string; origin: string; idToken?: string },
): ShopAccess {
  async function token(refused?: string): Promise<string> {
    for (let isRenewed = false; ;) {
      const row = await findShop(context, shop);
      if (!row) throw new SourceError('access_denied');
      const json = row.sealedTokens && unseal(context.signer, row.sealedTokens);
      const tokens = json ? (JSON.parse(json) as Tokens) : null;
      const isFresh = tokens?.access !== refused && context.now() < new Date(tokens?.renewAt ?? 0);
      if (tokens && (isFresh || isRenewed)) return tokens.access;
      isRenewed = await renew(context, row, grantFor(tokens, idToken));
      if (!isRenewed) await sleep(TURN_POLL_MS);
    }
  }
  return { origin, token };
}

import type { Locale } from '@live-chat/protocol';
import { emailSchema } from '@live-chat/protocol/schemas';
import { findOrCreateUser } from '../accounts/users';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { connectCatalog, joinAccount, saveRequest } from '../shop-connections/connections';
import { adminApi } from './admin-api';
import type { AdminVisit } from './app-credentials';
import {
  followInstallation,
  readInstallation,
  shopDetails,
  siteOfShop,
  type Installation,
} from './installation';
import { scheduleDailyCheck } from './jobs';
import { installedAccess } from './tokens';

/** Shopify installs an app without a word, so a visit to its page does whatever is still to do. */
export async function openApp(
  context: Context,
  visit: AdminVisit,
  locale: Locale,
): Promise<Installation> {
  const { db, now, settings } = context;
  const { shop, origin } = visit;
  const times = { renewingUntil: now().toISOString(), planReadAt: now().toISOString() };
  const { isSetUp } = await db
    .insertInto('shopifyShops')
    .values({ shop, origin, isSetUp: 0, plan: 'free', ...times })
    .onConflict((conflict) => conflict.column('shop').doUpdateSet({ origin }))
    .returning('isSetUp')
    .executeTakeFirstOrThrow();
  const api = adminApi(settings, installedAccess(context, visit));
  const installation = await readInstallation(context, api);
  if (!isSetUp) {
    const site = await siteOfShop(context, shop);
    if (site) await connectCatalog(context, site);
    else await openAccount(context, visit, installation, locale);
    await transact(db, async (tx) => {
      await tx.updateTable('shopifyShops').set({ isSetUp: 1 }).where('shop', '=', shop).execute();
      await scheduleDailyCheck(context, tx, shop);
    });
  }
  await followInstallation(context, { shop, api }, installation);
  return installation;
}

/** Only for an address that has no account: a shop's address proves nothing about who owns it. */
async function openAccount(
  context: Context,
  visit: AdminVisit,
  installation: Installation,
  locale: Locale,
): Promise<void> {
  const { data: email } = emailSchema.safeParse(installation.shop.email);
  if (!email) return;
  const userId = await transact(context.db, async (tx) => {
    // Two first visits at once take turns here.
    const shop = tx.selectFrom('shopifyShops').select('shop').where('shop', '=', visit.shop);
    await shop.forUpdate().execute();
    const user = tx.selectFrom('users').select('id').where('email', '=', email);
    if (await user.executeTakeFirst()) return undefined;
    return findOrCreateUser(tx, { email, locale }, context.now());
  });
  if (!userId) return;
  const request = await saveRequest(context, shopDetails(visit, installation), null);
  if (request) await joinAccount(context, request, userId);
}

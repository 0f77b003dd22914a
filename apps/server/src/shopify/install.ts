import type { Context } from '../context';
import { transact } from '../db/transaction';
import { connectCatalog } from '../shop-connections/connections';
import { adminApi } from './admin-api';
import type { AdminVisit } from './app-credentials';
import {
  followInstallation,
  readInstallation,
  siteOfShop,
  type Installation,
} from './installation';
import { scheduleDailyCheck } from './jobs';
import { installedAccess } from './tokens';

/**
 * Shopify installs an app without a word, so a visit to its page does whatever is still to do.
 * It opens no account: the shop's address proves nothing, and the emailed link does.
 */
export async function openApp(context: Context, visit: AdminVisit): Promise<Installation> {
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
    await transact(db, async (tx) => {
      await tx.updateTable('shopifyShops').set({ isSetUp: 1 }).where('shop', '=', shop).execute();
      await scheduleDailyCheck(context, tx, shop);
    });
  }
  await followInstallation(context, { shop, api }, installation);
  return installation;
}

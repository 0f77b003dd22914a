import { SourceError } from '../catalog/source-error';
import { requestSync } from '../catalog/sources';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import type { Enqueue } from '../jobs/job-queue';
import { DAY_MS } from '../time';
import { adminApi } from './admin-api';
import { eraseCustomer, exportCustomer } from './customer-data';
import { followInstallation, readInstallation, siteOfShop } from './installation';
import { findShop, installedAccess } from './tokens';
import { eraseShop, uninstall } from './uninstall';

/** Unpaid, closed and locked. */
const SHUT_SHOP_STATUSES = ['402', '404', '423'];

export type ShopTask = { shop: string } & (
  | { task: 'sync' | 'check' | 'daily-check' | 'uninstall' | 'erase-shop' }
  | { task: 'export-customer' | 'erase-customer'; email: string }
);

export function shopTaskQueue(context: Context): Enqueue<ShopTask> {
  return context.jobs.define('shopify.task', (task: ShopTask, { signal }) =>
    runTask(context, task, signal),
  );
}

/** Finds renewals and whatever a lost webhook would have said, and keeps the tokens alive. */
export function scheduleDailyCheck(context: Context, tx: Tx, shop: string): Promise<void> {
  const options = { dedupeKey: `daily-check ${shop}`, delayMs: DAY_MS };
  return shopTaskQueue(context)(tx, { task: 'daily-check', shop }, options);
}

async function runTask(context: Context, job: ShopTask, signal: AbortSignal): Promise<void> {
  const { shop } = job;
  const site = await siteOfShop(context, shop);
  switch (job.task) {
    case 'sync':
      return site && requestSync(context, { siteId: site.siteId, kind: 'shopify' });
    case 'export-customer':
      return site && exportCustomer(context, site, job.email);
    case 'erase-customer':
      return site && eraseCustomer(context, site, job.email);
    case 'daily-check':
      if (!(await findShop(context, shop))?.isSetUp) return;
      await transact(context.db, (tx) => scheduleDailyCheck(context, tx, shop));
      await checkInstallation(context, shop, signal);
      return;
    case 'check':
      await checkInstallation(context, shop, signal);
      return;
    // These may arrive after a second install, so Shopify is asked first.
    case 'uninstall':
      if (!(await checkInstallation(context, shop, signal))) await uninstall(context, shop);
      return;
    case 'erase-shop':
      if (!(await checkInstallation(context, shop, signal))) await eraseShop(context, shop);
  }
}

/** Follows what Shopify says now. False if the shop no longer lets the app in. */
async function checkInstallation(
  context: Context,
  shop: string,
  signal: AbortSignal,
): Promise<boolean> {
  const row = await findShop(context, shop);
  if (!row) return false;
  const api = adminApi(context.settings, installedAccess(context, row), signal);
  const installation = await readInstallation(context, api).catch((error: unknown) => {
    if (!isShutOut(error)) throw error;
  });
  if (!installation) return false;
  await followInstallation(context, { shop, api }, installation);
  return true;
}

const isShutOut = (error: unknown): boolean =>
  error instanceof SourceError &&
  (error.code === 'access_denied' || SHUT_SHOP_STATUSES.includes(error.detail ?? ''));

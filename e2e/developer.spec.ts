import type { Channel } from '@live-chat/protocol';
import { WebhookReceiver } from '../apps/server/test/support/webhook-receiver';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { NotificationTray } from './support/notification-tray';

test.use({ serverOptions: { env: { ALLOW_PRIVATE_URLS: 'true' } } });

test('a key is shown once, works, and stops when revoked', async ({ app, server, site, link }) => {
  const { page } = app;
  await page.goto(`${link.url}/app/developer`);
  await expect(page.getByText(`${link.url}/mcp`)).toBeVisible();
  await expect(page.getByText(site.trackingSnippet)).toBeVisible();

  await page.getByRole('textbox', { name: 'Name of a new key' }).fill('Lovable');
  await page.getByRole('button', { name: 'Create key' }).click();
  const token = await page.getByText(/^lck_\w{48}$/).innerText();
  expect(await server.call('GET', '/sites', { token })).toMatchObject({ items: [{ id: site.id }] });
  await expectAccessible(page);
  await page.getByRole('button', { name: 'I have saved it' }).click();
  await expect(page.getByText(token)).toBeHidden();
  expect(await app.storedText()).not.toContain(token);

  await page.getByRole('button', { name: 'Revoke Lovable' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('No keys yet.')).toBeVisible();
  expect((await server.request('GET', '/sites', { token })).status).toBe(401);
});

test('a channel is set up, tested and posted to', async ({ app, link, newVisitor }) => {
  const { page } = app;
  const receiver = await WebhookReceiver.open();
  await page.goto(`${link.url}/app/developer`);
  await page.getByRole('button', { name: 'New channel' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Support');
  await page.getByRole('textbox', { name: 'Webhook URL' }).fill('not an address');
  await page.getByRole('button', { name: 'Save channel' }).click();
  await expect(page.getByText('Enter an address that starts with https://')).toBeVisible();
  await page.getByRole('textbox', { name: 'Webhook URL' }).fill(receiver.url);
  await page.getByRole('checkbox', { name: 'A conversation starts' }).click();
  await page.getByRole('button', { name: 'Save channel' }).click();

  const channel = page.getByRole('group', { name: 'Support' });
  receiver.nextAnswers.push({ status: 404 });
  await channel.getByRole('button', { name: 'Send a test' }).click();
  await expect(channel.getByRole('status')).toContainText('Refused. Check the URL · HTTP 404');
  await channel.getByRole('button', { name: 'Send a test' }).click();
  await expect(channel.getByRole('status')).toContainText('Delivered');
  await expectAccessible(page);

  await (await newVisitor()).send('Hello');
  await expect.poll(() => receiver.posts.at(-1)).toMatch(/^New message · Linen .*: Hello$/);

  await channel.getByRole('button', { name: 'Delete Support' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No channels yet.')).toBeVisible();
  receiver.close();
});

test('an inbound payload notifies the owner and is listed', async ({
  app,
  server,
  owner,
  link,
}) => {
  const { page } = app;
  const tray = new NotificationTray(page);
  const { inboundUrl } = await server.call<Channel>('POST', '/channels', {
    token: owner.sessionToken,
    body: { name: 'Orders' },
  });
  const post = (text: string) => server.call('POST', inboundUrl, { body: { text } });
  await tray.install('granted');
  await page.goto(`${link.url}/app/developer`);
  await expect(page.getByText('Nothing received yet.')).toBeVisible();

  // Until the socket is up, an entry raises nothing.
  await expect(async () => {
    await post('Order 7 is paid');
    await expect.poll(() => tray.raised(), { timeout: 1000 }).toContain('Orders: Order 7 is paid');
  }).toPass({ timeout: 30_000 });
  await post('<b>Order 8</b> is paid');
  await expect(page.getByText('<b>Order 8</b> is paid')).toBeVisible();
});

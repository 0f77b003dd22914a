import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const tile = (page, name) => page.getByRole('radio', { name, exact: true });

test('Stats counts chats, and the page views and events of the tracking line', async ({
  app: { page },
  bubble: { page: visit },
  link,
  newVisitor,
  owner,
  server,
  shop,
  site,
}) => {
  const visitor = await newVisitor();
  await visitor.send('Hello');
  await visitor.send('Anyone?');

  const early = `<script>(window.liveChatEvents ||= []).push('signup')</script>`;
  shop.setPage({ head: early + site.trackingSnippet + site.trackingSnippet });
  await visit.goto(`${shop.url}/shirts?email=ana@example.com`);
  await visit.evaluate(`
    history.pushState(null, '', '/cart');
    history.replaceState(null, '', '/cart?step=2');
    liveChatEvents.push('purchase');
  `);
  const traffic = () =>
    server.call('GET', `/sites/${site.id}/traffic`, { token: owner.sessionToken });
  const once = (name) => ({ name, count: 1 });
  await expect.poll(traffic).toMatchObject({
    pages: [once('/cart'), once('/shirts')],
    events: [once('purchase'), once('signup')],
  });
  expect(await visit.context().cookies()).toEqual([]);

  await page.goto(`${link.url}/app/stats`);
  await page.getByRole('radio', { name: '30 days' }).click();
  for (const name of ['Conversations 1', 'Handovers 0', 'Page views 2', 'Events 2']) {
    await expect(tile(page, name)).toBeVisible();
  }
  await tile(page, 'Messages 2').click();
  await expect(page.getByRole('img', { name: /^Messages\. / })).toBeVisible();
  await expect(page.getByText('/shirts', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

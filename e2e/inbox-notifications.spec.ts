import { AppPage } from './support/app-page';
import { expect, test as base } from './support/fixtures';
import { NotificationTray } from './support/notification-tray';

/** An empty list is shown only once the socket is up and the first page has come. */
const untilLive = (page) => expect(page.getByText(/^No conversations yet/)).toBeVisible();

const test = base.extend({
  permission: ['granted', { option: true }],
  tray: [
    async ({ page, permission }, use) => {
      const tray = new NotificationTray(page);
      await tray.install(permission);
      await use(tray);
    },
    { auto: true },
  ],

  async app({ app }, use) {
    await untilLive(app.page);
    await use(app);
  },

  async ana({ newVisitor }, use) {
    await use(await newVisitor({ name: 'Ana' }));
  },

  /** The app of someone on the owner's team, and the way to take the site from them. */
  async member({ page, server, owner, site }, use) {
    await server.setPlan(owner, 'studio');
    const sam = await server.signIn('sam@example.com');
    await server.setMember(owner, sam, [site.id]);
    const app = new AppPage(page);
    await app.signInToInbox(server, sam.email);
    await untilLive(page);
    await use({ app, loseSite: () => server.setMember(owner, sam, []) });
  },
});

test('with A open, a tap on the notification for B opens B, and Back leads to the Inbox', async ({
  app,
  page,
  tray,
  ana,
  newVisitor,
}) => {
  const ben = await newVisitor({ name: 'Ben' });
  await ana.send('From Ana');
  await app.openConversation('From Ana');
  await ana.send('Ana again');
  await expect(app.message('Ana again')).toBeVisible();
  // Reading a thread withdraws its notification.
  await expect.poll(() => tray.openCount()).toBe(0);
  await ben.send('From Ben');
  await expect
    .poll(() => tray.raised())
    .toEqual(['Ana · Linen & Co: From Ana', 'Ben · Linen & Co: From Ben']);

  expect(await tray.tapNewest()).toEqual([]);
  await expect(app.message('From Ben')).toBeVisible();
  await expect.poll(() => tray.openCount()).toBe(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(app.replyBox).toBeHidden();
  await expect(app.row('Ana')).toBeVisible();
});

test('with no tab of the app left, a tap opens the thread in a new one', async ({
  app,
  page,
  tray,
  ana,
}) => {
  await ana.send('From Ana');
  await expect.poll(() => tray.openCount()).toBe(1);
  await page.goto('about:blank');
  const [address] = await tray.tapNewest();
  await page.goto(address);
  await expect(app.message('From Ana')).toBeVisible();
});

test('what came while the socket was down is announced once, and not again on reload', async ({
  app,
  page,
  link,
  tray,
  ana,
  newVisitor,
}) => {
  await ana.send('Live');
  await expect(app.row('Live')).toBeVisible();
  link.cut();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  const ben = await newVisitor({ name: 'Ben' });
  await ben.send('Missed');
  await ben.send('Missed too');
  link.restore();
  await expect.poll(() => tray.openCount()).toBe(3);
  await ana.send('Live again');
  await expect
    .poll(() => tray.raised())
    .toEqual([
      'Ana · Linen & Co: Live',
      'Ben · Linen & Co: Missed',
      'Ben · Linen & Co: Missed too',
      'Ana · Linen & Co: Live again',
    ]);

  const fetched = page.waitForResponse(/\/conversations\?/);
  await page.reload();
  await fetched;
  await ana.send('After the reload');
  await expect.poll(() => tray.raised()).toEqual(['Ana · Linen & Co: After the reload']);
});

test.describe('before the browser has been asked', () => {
  test.use({ permission: 'default' });

  test('permission is asked from a tap', async ({ app, page, tray, ana }) => {
    await ana.send('Before');
    await expect(app.row('Before')).toBeVisible();
    await page.getByRole('button', { name: 'Turn on' }).click();
    await expect(page.getByRole('button', { name: 'Turn on' })).toBeHidden();
    await ana.send('After');
    await expect.poll(() => tray.raised()).toEqual(['Ana · Linen & Co: After']);
  });
});

test.describe('with permission denied', () => {
  test.use({ permission: 'denied' });

  test('a banner leads to the way to allow it', async ({ app }) => {
    await expect(app.page.getByText('Notifications are off.')).toBeVisible();
    await app.page.getByRole('button', { name: 'Settings' }).click();
    await expect(app.page.getByText(/set Notifications to Allow/)).toBeVisible();
  });
});

test('a lost site takes its rows and cache with it, and leaves the unsent text to copy', async ({
  member: { app, loseSite },
  page,
  link,
  tray,
  ana,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await ana.send('A private question');
  await expect.poll(() => tray.openCount()).toBe(1);
  await app.openConversation('Ana');
  await expect.poll(() => app.storedText()).toContain('A private question');

  link.cut();
  await app.reply('A long answer');
  await app.replyBox.fill('Half a thought');
  await page.getByRole('button', { name: 'Back' }).click();
  await loseSite();
  link.restore();

  await expect(page.getByText('2 replies were not sent')).toBeVisible();
  await expect(app.row('Ana')).toHaveCount(0);
  await ana.send('Anyone?');
  await expect.poll(() => app.storedText()).not.toContain('A private question');

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Copy' }).first().click();
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('A long answer');
  await page.getByRole('button', { name: 'Discard' }).first().click();
  await expect(page.getByText('Half a thought')).toBeVisible();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText(/not sent/)).toBeHidden();
  expect(await tray.raised()).toEqual(['Ana · Linen & Co: A private question']);
  expect(await ana.replies()).toEqual([]);
});

test('a site lost with the socket open goes at once, and nothing more arrives', async ({
  member: { app, loseSite },
  page,
  tray,
  ana,
}) => {
  await ana.send('Before');
  await expect(page).toHaveTitle(/^\(1\) /);
  await expect.poll(() => tray.openCount()).toBe(1);

  await loseSite();
  await expect(app.row('Ana')).toHaveCount(0);
  await ana.send('After');
  await expect(page).not.toHaveTitle(/^\(/);
  await expect.poll(() => tray.openCount()).toBe(0);
  expect(await tray.raised()).toEqual(['Ana · Linen & Co: Before']);
});

test('after signing out nothing arrives, and nothing is left', async ({ app, page, tray, ana }) => {
  await ana.send('A private question');
  await expect(page).toHaveTitle(/^\(1\) /);
  await expect.poll(() => tray.openCount()).toBe(1);
  await expect.poll(() => app.storedText()).toContain('A private question');

  const sheet = await app.openSignOut();
  await sheet.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: /email/i })).toBeVisible();
  await ana.send('After');
  await expect(page).not.toHaveTitle(/^\(/);
  await expect.poll(() => app.storedText()).not.toContain('A private question');
  expect(await tray.raised()).toEqual(['Ana · Linen & Co: A private question']);
  await expect.poll(() => tray.openCount()).toBe(0);
});

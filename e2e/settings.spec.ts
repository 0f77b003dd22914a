import { expectAccessible } from './support/accessibility';
import { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { NotificationTray } from './support/notification-tray';

const storedLocale = async (server, owner) =>
  (await server.call('GET', '/me', { token: owner.sessionToken })).user.locale;

test('the stored language is the one that the user sees, chosen or not', async ({
  link,
  newPage,
  owner,
  server,
}) => {
  const page = await newPage({ locale: 'fr-FR' });
  await server.call('POST', '/auth/email/start', { body: { email: owner.email } });
  await page.goto((await server.signInMail(owner.email)).link);
  await page.getByText(/Continue.* (browser|navigateur)/).click();
  await expect.poll(() => storedLocale(server, owner)).toBe('fr');

  await page.goto(`${link.url}/app/settings`);
  await page.getByRole('button', { name: 'Comme l’appareil' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Deutsch' }).click();
  expect(await storedLocale(server, owner)).toBe('de');

  await page.getByRole('radio', { name: 'Wie das Gerät' }).click();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  expect(await storedLocale(server, owner)).toBe('fr');
});

test('a chosen theme outlasts a reload, and a choice that fails says so', async ({
  app: { page },
  link,
}) => {
  const heading = page.getByRole('heading', { name: 'Theme' });
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto(`${link.url}/app/settings`);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(heading).toHaveCSS('color', 'rgb(229, 229, 229)');
  await page.reload();
  await expect(heading).toHaveCSS('color', 'rgb(229, 229, 229)');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'System' }).click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(heading).toHaveCSS('color', 'rgb(10, 10, 10)');
});

test('the notification switches silence messages, or hide their text', async ({
  page,
  link,
  newVisitor,
  owner,
  server,
}) => {
  const tray = new NotificationTray(page);
  await tray.install('granted');
  const app = new AppPage(page);
  await app.signIn(server, owner.email);
  const toggle = (name) => page.getByRole('switch', { name }).click();
  await page.goto(`${link.url}/app/settings`);
  await toggle('Visitors’ messages');
  await toggle('Show the message’s text');
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Visitors’ messages' })).not.toBeChecked();

  const ana = await newVisitor({ name: 'Ana' });
  await ana.send('Unheard');
  await expect(page).toHaveTitle(/^\(1\)/);
  await toggle('Visitors’ messages');
  await ana.send('Private');
  await expect.poll(() => tray.raised()).toEqual(['Ana · Linen & Co: New message']);
});

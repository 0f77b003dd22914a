import type { Page } from '@playwright/test';
import { GoogleKeys } from '../apps/server/test/support/google-keys';
import { AppPage } from './support/app-page';
import { test as base, expect } from './support/fixtures';

const test = base.extend<{ keys: GoogleKeys }>({
  async keys({}, use) {
    const keys = await GoogleKeys.open();
    await use(keys);
    keys.close();
  },
  serverOptions: ({ keys }, use) => use({ env: keys.env }),
});

const googleButton = (page: Page) => page.getByRole('button', { name: 'Continue with Google' });

/** Plays Google's page inside the browser, so that nothing leaves it. Without claims, the user declines. */
async function continueWithGoogle(page: Page, keys: GoogleKeys, claims?: Record<string, unknown>) {
  await page.route('https://accounts.google.com/**', async (route) => {
    const url = route.request().url();
    const query = Object.fromEntries(new URL(url).searchParams);
    const answer = claims
      ? `name="id_token" value="${await keys.idToken(url, claims)}"`
      : 'name="error" value="access_denied"';
    await route.fulfill({
      contentType: 'text/html',
      body: `<form method="post" action="${query.redirect_uri}">
        <input name="state" value="${query.state}" /><input ${answer} /><button>Answer</button>
      </form>`,
    });
  });
  await googleButton(page).click();
  await page.getByRole('button', { name: 'Answer' }).click();
}

test.beforeEach(({ page, link, server: _server }) => page.goto(`${link.url}/app/`));

test('a Gmail user signs in and lands on Sites, with no token in the address', async ({
  page,
  keys,
}) => {
  await continueWithGoogle(page, keys, { sub: '1', email: 'maya@gmail.com' });

  await expect(page.getByText('No sites yet')).toBeVisible();
  expect(page.url()).not.toContain('google');
});

test('any other address is confirmed by email, once', async ({
  page,
  keys,
  server,
  owner,
  site: _site,
}) => {
  const app = new AppPage(page);
  const claims = { sub: '1', email: owner.email };
  await continueWithGoogle(page, keys, claims);
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await app.followSignInMail(server, owner.email);

  await (await app.openSignOut()).getByRole('button', { name: 'Sign out' }).click();
  await continueWithGoogle(page, keys, claims);
  await expect(app.tab('Inbox')).toBeVisible();
});

test('declining returns quietly, and a refusal is explained', async ({ page, keys }) => {
  await continueWithGoogle(page, keys);
  await expect(googleButton(page)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await continueWithGoogle(page, keys, { sub: '1', email: 'maya@gmail.com', exp: 1 });
  await expect(page.getByRole('alert')).toContainText('Google sign-in did not go through');
});

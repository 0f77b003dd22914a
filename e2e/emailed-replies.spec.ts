import {
  resumeLinkIn,
  savedMails,
  unsubscribeLinkIn,
} from '../apps/server/test/support/saved-mail';
import { ADDRESS, expectResumed, QUESTION, REPLY, replyToGoneVisitor } from './language/visits';
import { BubblePage } from './support/bubble-page';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  async mail({ app, bubble, server, shop }, use) {
    await replyToGoneVisitor({ app, bubble, server }, `${shop.url}/shirts`);
    const mails = await savedMails(server.dataDir, ADDRESS);
    expect(mails).toHaveLength(1);
    await use(mails[0]);
  },
});

test('acceptance 11: a reply to a visitor who has gone is emailed, with a link that resumes', async ({
  app,
  shop,
  mail,
  newPage,
}) => {
  expect(mail).toContain(REPLY);
  expect(resumeLinkIn(mail)).toContain(`${shop.url}/shirts#`);
  const page = await newPage();
  await expectResumed(app, page, resumeLinkIn(mail));

  const nextPage = new BubblePage(page);
  await nextPage.openAt(`${shop.url}/cart`);
  await expect(nextPage.message(QUESTION)).toBeVisible();
});

test('the link works on a page that is open already, as another visitor', async ({
  app,
  shop,
  mail,
  newPage,
}) => {
  const page = await newPage();
  await new BubblePage(page).openAt(`${shop.url}/shirts`);
  await expectResumed(app, page, resumeLinkIn(mail));
});

test('a link that is no longer valid says so, and the chat still works', async ({
  app,
  bubble,
  shop,
}) => {
  await bubble.page.goto(`${shop.url}/#live-chat-resume=old.token`);
  await expect(bubble.page.getByText(/link in your email is no longer valid/)).toBeVisible();
  await bubble.send('Hello again');
  await expect(app.row('Hello again')).toBeVisible();
});

test('the unsubscribe link asks first', async ({ mail, newPage }) => {
  const page = await newPage();
  await page.goto(unsubscribeLinkIn(mail));
  await expect(page.getByRole('heading')).toHaveText('Stop emails from the chat of Linen & Co?');
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByRole('heading')).toHaveText('You are unsubscribed');
});

import { button, offlineBanner, queuedMarks, QUESTION, test } from './composer/open-chat';
import { expect } from './support/fixtures';

test('acceptance 10: a reply sent offline is queued, then delivered once', async ({
  app,
  link,
  visitor,
}) => {
  link.cut();
  await expect(offlineBanner(app)).toBeVisible();

  await app.reply('Yes, in sand and sage');
  await expect(app.message('Yes, in sand and sage')).toBeVisible();
  await expect(queuedMarks(app)).toHaveCount(1);
  await expect(app.replyBox).toHaveValue('');
  expect(await visitor.replies()).toEqual([]);

  link.restore();
  await expect(queuedMarks(app)).toHaveCount(0);
  await expect(offlineBanner(app)).toBeHidden();
  await expect(app.message('Yes, in sand and sage')).toHaveCount(1);
  expect(await visitor.replies()).toEqual(['Yes, in sand and sage']);
});

test('a lost acknowledgement, two more replies and a killed app give three replies', async ({
  app,
  link,
  visitor,
  openTab,
}) => {
  const replies = ['One', 'Two', 'Three'];
  link.drop('to-client');
  await app.reply('One');
  await expect.poll(() => visitor.replies()).toEqual(['One']);
  link.cut();
  await app.reply('Two');
  await app.reply('Three');
  await app.page.close();

  const reopened = await openTab();
  await expect(queuedMarks(reopened).first()).toBeVisible();
  for (const text of replies) await expect(reopened.message(text)).toBeVisible();

  link.restore();
  await expect(queuedMarks(reopened)).toHaveCount(0);
  for (const text of replies) await expect(reopened.message(text)).toHaveCount(1);
  expect(await visitor.replies()).toEqual(replies);
  await expect
    .poll(() => visitor.received.filter(({ sender }) => sender === 'member').length)
    .toBe(3);
});

test('a send finds out that the socket is silently dead', async ({ app, link, visitor }) => {
  link.blackHole();
  await app.reply('Are you there?');

  await expect(offlineBanner(app)).toBeVisible();
  await expect(queuedMarks(app)).toHaveCount(1);

  link.restore();
  await expect(queuedMarks(app)).toHaveCount(0);
  expect(await visitor.replies()).toEqual(['Are you there?']);
});

test('two tabs do not overwrite each other’s queue', async ({ app, link, visitor, openTab }) => {
  const other = await openTab();
  await expect(other.message(QUESTION)).toBeVisible();
  link.cut();
  await app.reply('First tab, one');
  await other.reply('Second tab');
  await app.reply('First tab, two');
  await app.page.close();
  await other.page.close();

  link.restore();
  await openTab();
  await expect
    .poll(() => visitor.replies())
    .toEqual(['First tab, one', 'Second tab', 'First tab, two']);
});

test('the queue drains while another screen is open', async ({ app, link, visitor }) => {
  link.cut();
  await app.reply('On its way');
  await button(app, 'Back').click();
  await app.tab('Sites').click();

  link.restore();
  await expect.poll(() => visitor.replies()).toEqual(['On its way']);
});

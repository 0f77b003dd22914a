import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { ScriptedVisitor } from './support/scripted-visitor';

/** The visitors' names from top to bottom. Recycled rows are in another order in the DOM. */
function namesOnScreen(page) {
  return page
    .getByTestId('inbox-row')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0]),
    );
}

/** "Guest 1" writes first, and so is the oldest. */
async function fillInbox(newVisitor, count) {
  const visitors = [];
  for (let number = 1; number <= count; number++) {
    const visitor = await newVisitor({ name: `Guest ${number}` });
    await visitor.send(`Question ${number}`);
    visitors.push(visitor);
  }
  return visitors;
}

const filter = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
const rowOf = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} `) });

test('an empty Inbox leads to the snippet', async ({ app: _app, page }) => {
  await expect(page.getByText('No conversations yet — install your bubble')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Install' }).click();
  await expect(page.getByText(/<script async src=/)).toBeVisible();
});

test('a row follows its conversation', async ({ app, page, newVisitor }) => {
  const lucia = await newVisitor({ name: 'Lucía M.' });
  await lucia.send('Do you have it in M?');
  const row = app.row('Lucía M.');
  await expect(row).toHaveAccessibleName(
    'Lucía M. now Do you have it in M? 1 unread message Linen & Co online',
  );
  await expect(filter(page, 'Unread')).toHaveAccessibleName('Unread 1');
  await expect(app.tab('Inbox')).toContainText('1');
  await expect(page).toHaveTitle(/^\(1\) /);

  lucia.typing();
  await expect(row).toContainText('Typing…');
  lucia.typing(false);

  await app.openConversation('Lucía M.');
  await expect(page).not.toHaveTitle(/^\(/);
  await app.reply('Yes, we do.');
  await expect.poll(() => lucia.replies()).toEqual(['Yes, we do.']);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toHaveAccessibleName(/Sent You: Yes, we do\./);
  await lucia.seeAll();
  await expect(row).toHaveAccessibleName(/Seen You:/);
  lucia.leave();
  await expect(row).not.toHaveAccessibleName(/online/);
});

test('acceptance 7: a visitor who wants a human appears under To take over', async ({
  app,
  page,
  server,
  owner,
  site,
  newVisitor,
}) => {
  await server.setPlan(owner, 'creator');
  const token = owner.sessionToken;
  await (await newVisitor({ name: 'Earlier' })).send('Hello');
  await server.call('PATCH', `/sites/${site.id}`, { token, body: { agentEnabled: true } });
  await filter(page, 'To take over').click();
  await expect(page.getByText('Nobody is waiting')).toBeVisible();

  for (const name of ['First', 'Second']) {
    await (await newVisitor({ name })).send('I want a human');
    await expect(app.row(name)).toContainText('needs human');
  }
  await expect.poll(() => namesOnScreen(page)).toEqual(['First', 'Second']);
  await expect(filter(page, 'To take over')).toHaveAccessibleName('To take over 2');
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
});

test('the site picker narrows the rows and the counts', async ({
  app,
  page,
  server,
  owner,
  newVisitor,
}) => {
  await server.setPlan(owner, 'creator');
  const bikes = await server.createSite(owner, { name: 'Trail Bikes', domains: ['bikes.test'] });
  await fillInbox(newVisitor, 2);
  const rider = await ScriptedVisitor.arrive(server, bikes, { name: 'Rider' });
  await rider.send('Is the frame steel?');
  rider.leave();
  await expect(filter(page, 'Unread')).toHaveAccessibleName('Unread 3');

  await page.getByRole('button', { name: 'Site', exact: true }).click();
  await page.getByRole('radio', { name: /Trail Bikes/ }).click();
  await expect.poll(() => namesOnScreen(page)).toEqual(['Rider']);
  await expect(filter(page, 'Unread')).toHaveAccessibleName('Unread 1');
  await expect(app.tab('Inbox')).toContainText('3');
});

test('with 60 conversations, a message in the oldest while paging loses no row', async ({
  app,
  page,
  newVisitor,
}) => {
  const [oldest] = await fillInbox(newVisitor, 60);
  await page.reload();
  await expect(rowOf(page, 'Guest 60')).toBeVisible();
  await expect(filter(page, 'Unread')).toHaveAccessibleName('Unread 60');

  // The second page is held back until the oldest conversation has moved to the top.
  await page.route(
    /\/conversations\?.*cursor=/,
    async (route) => {
      await oldest.send('Still there?');
      await route.continue();
    },
    { times: 1 },
  );
  const list = page.getByTestId('inbox-list');
  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, 700));
    await expect(rowOf(page, 'Guest 2')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await rowOf(page, 'Guest 2').press('Home');
  await expect(app.row('Still there?')).toBeFocused();
  for (let number = 60; number >= 2; number--) {
    await page.keyboard.press('ArrowDown');
    await expect(rowOf(page, `Guest ${number}`)).toBeFocused();
  }
  await page.keyboard.press('ArrowDown');
  await expect(rowOf(page, 'Guest 2')).toBeFocused();
});

test('offline, the list stays, marks a queued reply and catches up by itself', async ({
  app,
  page,
  link,
  newVisitor,
}) => {
  const [first, second] = await fillInbox(newVisitor, 2);
  await app.openConversation('Guest 1');
  await expect(app.message('Question 1')).toBeVisible();
  link.cut();
  await app.reply('On its way');
  await page.getByRole('button', { name: 'Back' }).click();
  const banner = page.getByText(/^Offline/).filter({ visible: true });
  await expect(banner).toHaveCount(1);
  await expect(app.row('Guest 1')).toContainText('Queued: On its way');
  await second.send('Hello again');

  link.restore();
  await expect(banner).toHaveCount(0);
  await expect(app.row('Guest 1')).toContainText('You: On its way');
  await expect(app.row('Guest 2')).toContainText('Hello again');
  expect(await first.replies()).toEqual(['On its way']);
});

test('a list that fails to load says so, and loads once it can', async ({
  app,
  page,
  newVisitor,
}) => {
  await fillInbox(newVisitor, 1);
  await expect(app.row('Guest 1')).toBeVisible();
  await page.route(/\/conversations\?/, (route) => route.abort());
  await page.getByRole('button', { name: 'Refresh' }).click();
  const failure = page.getByText('The conversations could not be loaded.');
  await expect(failure).toBeVisible();
  await expect(app.row('Guest 1')).toBeVisible();
  await page.unrouteAll();
  await expect(failure).toBeHidden();
});

test('on a wide screen the keyboard walks the list and opens a row', async ({
  app,
  page,
  newVisitor,
}) => {
  await page.setViewportSize({ width: 1360, height: 780 });
  await fillInbox(newVisitor, 3);
  await expect.poll(() => namesOnScreen(page)).toEqual(['Guest 3', 'Guest 2', 'Guest 1']);
  await rowOf(page, 'Guest 3').press('ArrowDown');
  await expect(rowOf(page, 'Guest 2')).toBeFocused();
  await expect(rowOf(page, 'Guest 2')).not.toHaveCSS('outline-style', 'none');
  await expect(page.locator('[data-testid="inbox-row"][tabindex="0"]')).toHaveCount(1);
  await page.keyboard.press('Enter');
  await expect(app.message('Question 2')).toBeVisible();
  await expect(rowOf(page, 'Guest 2')).toHaveAttribute('aria-current', 'true');
  await expectAccessible(page);

  await rowOf(page, 'Guest 2').press('End');
  await page.keyboard.press('Enter');
  await expect(app.message('Question 1')).toBeVisible();
  await expect(rowOf(page, 'Guest 2')).toHaveAttribute('aria-current', 'false');
});

test('under Unread, focus passes to the next row when the opened one leaves', async ({
  app,
  page,
  newVisitor,
}) => {
  await page.setViewportSize({ width: 1360, height: 780 });
  await fillInbox(newVisitor, 4);
  await filter(page, 'Unread').click();
  await expect(page.getByTestId('inbox-row')).toHaveCount(4);
  await rowOf(page, 'Guest 4').press('ArrowDown');
  for (const next of ['Guest 2', 'Guest 1', 'Guest 4']) {
    await page.keyboard.press('Enter');
    await expect(rowOf(page, next)).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await expect(page.getByText('All caught up')).toBeVisible();
  await expect(page.getByTestId('inbox-list').locator('..').locator(':focus')).toContainText(
    'All caught up',
  );
  await expect(app.message('Question 4')).toBeVisible();
});

test('a row that leaves the list takes no focus from the reply box', async ({
  app,
  page,
  newVisitor,
}) => {
  await page.setViewportSize({ width: 1360, height: 780 });
  const [first] = await fillInbox(newVisitor, 2);
  await filter(page, 'Unread').click();
  await app.openConversation('Guest 1');
  await app.replyBox.focus();
  await first.send('One more thing');
  await expect(app.message('One more thing')).toBeVisible();
  await expect(app.row('Guest 1')).toHaveCount(0);
  await expect(app.replyBox).toBeFocused();
});

test('an unread row shows its draft beside the new message', async ({ app, page, newVisitor }) => {
  const [visitor] = await fillInbox(newVisitor, 1);
  await app.openConversation('Guest 1');
  await app.replyBox.fill('We can send it on Monday, if that suits you');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(app.replyBox).toBeHidden();
  await visitor.send('And do you also have it in a larger size?');
  await expect(app.row('Guest 1')).toHaveAccessibleName(/larger size\? Draft .*unread/);
});

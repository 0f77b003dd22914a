import type { Page } from '@playwright/test';
import { fromRoot } from '../../scripts/support/paths';
import { BubblePage } from '../support/bubble-page';
import { expect, test } from '../support/fixtures';
import { NotificationTray } from '../support/notification-tray';

const PHONE = { width: 390, height: 770 };
const MARGIN = 24;
const REPLY = 'Hi Lucía! Order before 4 pm and it arrives on Thursday.';
const SHIRT = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path fill="#E9E1D3" d="M0 0h64v64H0z"/>
  <path fill="#8E9A7C" d="m25 12-12 5-6 15 9 3 3-7v25h26V28l3 7 9-3-6-15-12-5-7 6z"/>
  <path fill="none" stroke="#5C6849" d="m25 12 2 10 5-4 5 4 2-10M32 18v35"/>
</svg>`;

function productFile(photoUrl: string, pageUrl: string) {
  const csv = `Title,Price,Stock,Image,URL\nLinen shirt,€49.00,4,${photoUrl},${pageUrl}`;
  const body = new FormData();
  body.set('file', new File([csv], 'products.csv', { type: 'text/csv' }));
  return body;
}

async function introduce({ page }: BubblePage, name: string, email: string) {
  await page.getByRole('button', { name: 'Add your name and email' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.keyboard.press('Enter');
}

async function saveSideBySide(page: Page, screens: Buffer[], path: string) {
  await page.setViewportSize({
    width: screens.length * (PHONE.width + MARGIN) + MARGIN,
    height: PHONE.height + 2 * MARGIN,
  });
  await page.setContent(`
    <style>
      body { display: flex; gap: ${MARGIN}px; margin: ${MARGIN}px; background: #8c8c87 }
      img { width: ${PHONE.width}px; border-radius: 20px }
    </style>
    ${screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}`);
  await page.screenshot({ path });
}

test.use({ viewport: PHONE, colorScheme: 'dark' });

test('the Inbox, a conversation and the bubble', async ({
  server,
  owner,
  site,
  shop,
  app,
  page,
  newVisitor,
  newPage,
}) => {
  await new NotificationTray(page).install('granted');
  await page.reload();

  for (const [name, question, answer] of [
    ['Jonas P.', 'Has my order left?', 'It is on its way!'],
    ['Amira K.', 'The apron is too long.', 'We can swap it for you.'],
  ]) {
    const visitor = await newVisitor({ name });
    await visitor.send(question);
    await app.openConversation(name);
    await app.reply(answer);
    await expect.poll(() => visitor.replies()).toEqual([answer]);
    await visitor.seeAll();
    await expect(page.getByTestId('thread')).toContainText('Seen');
    visitor.leave();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await (await newVisitor({ name: 'Tom B.' })).send('Do you do gift wrapping?');
  const typist = await newVisitor();
  await typist.send('Hello!');

  const token = owner.sessionToken;
  const body = productFile(shop.addFile('/shirt.svg', 'image/svg+xml', SHIRT), shop.url);
  await server.setPlan(owner, 'creator');
  await server.call('POST', `/sites/${site.id}/sources/file`, { token, body });
  await server.call('PATCH', `/sites/${site.id}`, { token, body: { agentEnabled: true } });
  await (await newVisitor({ name: 'Noor H.' })).send('How much is the linen shirt?');

  const bubble = new BubblePage(await newPage({ viewport: PHONE, colorScheme: 'light' }));
  await bubble.openAt(`${shop.url}/linen-shirt`);
  await introduce(bubble, 'Lucía M.', 'lucia@example.com');
  await bubble.send('Is the linen shirt in stock?');
  await bubble.page.getByRole('link', { name: 'View Linen shirt' }).waitFor();
  await bubble.send('I need it by Friday. Can I talk to a person?');
  await expect(page.getByRole('tab', { name: 'To take over 1' })).toBeVisible();
  typist.typing();
  await expect(app.row('Typing…')).toBeVisible();
  const inbox = await page.screenshot();

  await app.openConversation('Lucía M.');
  await app.reply(REPLY);
  await expect(page.getByTestId('thread')).toContainText('Seen');
  await app.replyBox.blur();
  const screens = [inbox, await page.screenshot(), await bubble.page.screenshot()];
  await saveSideBySide(await newPage(), screens, fromRoot('docs/images/inbox.png'));
});

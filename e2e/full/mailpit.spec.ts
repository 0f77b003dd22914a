import { mailpit } from '../../scripts/services/mailpit';
import { startService } from '../../scripts/services/service';
import { ADDRESS, expectResumed, REPLY, replyToGoneVisitor } from '../language/visits';
import { expect, test as base } from '../support/fixtures';

const test = base.extend({
  async mailServer({}, use) {
    const { env, stop } = await startService(mailpit);
    const read = async (path) => (await fetch(`${env.MAILPIT_URL}/api/v1/${path}`)).json();
    await use({ url: env.SMTP_URL, read });
    await stop();
  },

  async serverOptions({ mailServer }, use) {
    await use({ env: { SMTP_URL: mailServer.url, MAIL_FROM: 'chat@shop.test' } });
  },

  // Sign-in links, too, arrive in Mailpit.
  async server({ server, mailServer }, use) {
    server.signInMail = async () => {
      const { Text: text } = await mailServer.read('message/latest');
      const [link, token] = /http\S+token=(\w+)/.exec(text);
      return { text, link, token };
    };
    await use(server);
  },
});

test('acceptance 11: the emailed reply arrives through Mailpit, and its button resumes', async ({
  app,
  bubble,
  server,
  shop,
  mailServer,
  newPage,
}) => {
  await replyToGoneVisitor({ app, bubble, server }, `${shop.url}/shirts`);
  const { messages } = await mailServer.read(`search?query=to:${ADDRESS}`);
  expect(messages).toMatchObject([{ Subject: 'Linen & Co replied to your message' }]);
  const mail = await mailServer.read(`message/${messages[0].ID}`);
  expect(mail.Text).toContain(REPLY);
  expect(mail.ListUnsubscribe).toMatchObject({ Links: [expect.any(String)], Errors: '' });

  const page = await newPage();
  await page.setContent(mail.HTML);
  await expect(page.getByText(REPLY)).toBeVisible();
  const button = page.getByRole('link', { name: 'Continue the conversation' });
  await expectResumed(app, page, await button.getAttribute('href'));
});

import { button, expect, noisyPng, test } from './bubble/fixtures';

const MB = 2 ** 20;
const pdf = (bytes: number) => ({
  name: 'order.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(bytes, 1),
});

async function attach(chat, file) {
  const chooser = chat.page.waitForEvent('filechooser');
  await button(chat, 'Attach a photo or file').click();
  await (await chooser).setFiles(file);
}

const sentFiles = async (team) =>
  (await team.visitorMessages()).flatMap(({ attachments }) => attachments);

const loadedWidth = (picture) => picture.evaluate((image) => image.naturalWidth);

test('an 11 MB PDF is refused, a 12 MB photo compressed, and a HEIC photo downloadable', async ({
  chat,
  team,
}) => {
  await attach(chat, pdf(11 * MB));
  await expect(chat.page.getByRole('alert')).toHaveText('Files can be up to 10 MB');

  const buffer = await noisyPng(chat.page, 2560, 1600);
  expect(buffer.length).toBeGreaterThan(12_000_000);
  await attach(chat, { name: 'shirt.png', mimeType: 'image/png', buffer });
  await expect
    .poll(() => sentFiles(team))
    .toMatchObject([{ name: 'shirt.jpg', width: 2048, height: 1280 }]);
  await expect.poll(() => loadedWidth(chat.page.getByAltText('shirt.jpg'))).toBe(2048);

  await attach(chat, {
    name: 'a.heic',
    mimeType: 'image/heic',
    buffer: Buffer.from('\0\0\0\x18ftypheic'),
  });
  const download = chat.page.context().waitForEvent('download');
  await button(chat, 'a.heic').click();
  expect((await download).suggestedFilename()).toBe('a.heic');
});

test('an upload shows its progress, until the file is sent', async ({ chat, team }) => {
  const devtools = await chat.page.context().newCDPSession(chat.page);
  const limitUploads = (uploadThroughput: number) =>
    devtools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await devtools.send('Network.enable');
  await limitUploads(MB / 16);
  await attach(chat, pdf(2 * MB));

  const bar = chat.page.getByRole('progressbar', { name: 'order.pdf' });
  const progress = () => bar.evaluate(({ value }: HTMLProgressElement) => value);
  await expect.poll(progress).toBeGreaterThan(0);
  const earlier = await progress();
  await expect.poll(progress).toBeGreaterThan(earlier);
  expect(await progress()).toBeLessThan(1);

  await limitUploads(-1);
  await expect(bar).toBeHidden();
  await expect.poll(() => sentFiles(team)).toMatchObject([{ name: 'order.pdf', size: 2 * MB }]);
});

test('a file queued offline outlives the page, and its bytes go once it is sent', async ({
  chat,
  team,
  link,
}) => {
  const { page } = chat;
  link.cut();
  await attach(chat, pdf(MB));
  await expect(chat.message('Queued')).toBeVisible();
  const url = page.url();
  await page.goto('about:blank');
  link.restore();
  await page.goto(url);

  await expect.poll(() => sentFiles(team)).toMatchObject([{ name: 'order.pdf', size: MB }]);
  const keptKeys = () =>
    page.evaluate(async () => {
      const result = (request) =>
        new Promise<IDBDatabase>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(indexedDB.open('live-chat'));
      return result(database.transaction('bubble').objectStore('bubble').getAllKeys());
    });
  await expect.poll(keptKeys).toEqual([expect.stringMatching(/:token$/)]);
});

test('a failing upload holds nothing back, and Retry twice sends it once', async ({
  chat,
  team,
}) => {
  await chat.page.route('**/uploads', (route) => route.abort());
  await attach(chat, pdf(1000));
  await expect(chat.message('order.pdf')).toBeVisible();
  await chat.send('after');
  await expect(chat.page.getByText('Upload failed')).toBeVisible();
  await expect.poll(() => team.visitorTexts()).toEqual(['hi', 'after']);

  await chat.page.unroute('**/uploads');
  await button(chat, 'Retry').evaluate((retry: HTMLElement) => [retry.click(), retry.click()]);
  await expect(button(chat, 'order.pdf')).toBeVisible();
  expect(await sentFiles(team)).toHaveLength(1);
});

test("the team's picture loads again after its link expired", async ({ chat, team, server }) => {
  const file = new File([await noisyPng(chat.page, 40, 30)], 'sand.png', { type: 'image/png' });
  await team.reply('', [{ ...(await server.upload(team.token, file)), width: 40, height: 30 }]);
  const picture = chat.page.getByAltText('sand.png');
  await expect.poll(() => loadedWidth(picture)).toBe(40);
  const expired = await picture.getAttribute('src');

  await button(chat, 'Close chat').click();
  server.advanceClock(2 * 3_600_000);
  const devtools = await chat.page.context().newCDPSession(chat.page);
  await devtools.send('Network.enable');
  await devtools.send('Network.setCacheDisabled', { cacheDisabled: true });
  await devtools.send('HeapProfiler.collectGarbage');
  await chat.launcher.click();

  await expect(picture).not.toHaveAttribute('src', expired);
  await expect.poll(() => loadedWidth(picture)).toBe(40);
});

test('a file can be pasted or dropped', async ({ chat, team }) => {
  await chat.input.evaluate((input) => {
    const holding = (name: string) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File(['text'], name, { type: 'text/csv' }));
      return transfer;
    };
    input.dispatchEvent(
      new ClipboardEvent('paste', { bubbles: true, clipboardData: holding('pasted.csv') }),
    );
    input.dispatchEvent(
      new DragEvent('drop', { bubbles: true, dataTransfer: holding('dropped.csv') }),
    );
  });
  await expect
    .poll(() => sentFiles(team))
    .toMatchObject([{ name: 'pasted.csv' }, { name: 'dropped.csv' }]);
});

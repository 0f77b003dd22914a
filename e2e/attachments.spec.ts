import { LIMITS, type Attachment, type SignedLink } from '@live-chat/protocol';
import type { Locator, Page } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';
import type { TestServer } from '../apps/server/test/support/test-server';
import { button, offlineBanner, queuedMarks, test } from './composer/open-chat';
import {
  animatedGif,
  heic,
  MEGABYTE,
  pdf,
  picture,
  type SampleFile,
} from './composer/sample-files';
import { expectAccessible } from './support/accessibility';
import type { AppPage } from './support/app-page';
import { expect } from './support/fixtures';
import type { ScriptedVisitor } from './support/scripted-visitor';

async function attach(app: AppPage, kind: 'file' | 'photo', ...files: SampleFile[]) {
  // From disk, because Playwright is slow to pass large buffers to a page.
  const pathOf = ({ name }: SampleFile) => test.info().outputPath(name);
  for (const file of files) await writeFile(pathOf(file), file.buffer);
  const chooser = app.page.waitForEvent('filechooser');
  await button(app, `Attach a ${kind}`).click();
  await (await chooser).setFiles(files.map(pathOf));
}

/** The conversation's attachments on the server, once there are this many. */
async function delivered(visitor: ScriptedVisitor, count: number) {
  const all = async () => (await visitor.stored()).flatMap(({ attachments }) => attachments);
  await expect.poll(all, { timeout: 60_000 }).toHaveLength(count);
  return all();
}

async function bytesOf(server: TestServer, { token }: ScriptedVisitor, { key }: Attachment) {
  const { url } = await server.call<SignedLink>('GET', `/uploads/${key}`, { token });
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function downloadFrom(app: AppPage, name: string) {
  const started = app.page.waitForEvent('download');
  await button(app, `Download ${name}`).click();
  const download = await started;
  expect(download.suggestedFilename()).toBe(name);
  return readFile(await download.path());
}

async function sendAsVisitor(server: TestServer, visitor: ScriptedVisitor, file: SampleFile) {
  const content = new File([new Uint8Array(file.buffer)], file.name, { type: file.mimeType });
  const { key } = await server.upload(visitor.token, content);
  await visitor.send('', [{ key, width: 600, height: 400 }]);
}

const expectDrawn = (frame: Locator) =>
  expect(frame.locator('img')).toHaveJSProperty('naturalWidth', 600);

const keptFiles = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('live-chat-outbox');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test('an 11 MB PDF is refused with the limit named, and the rest still goes', async ({
  app,
  page,
  visitor,
}) => {
  const largest = pdf('guía de tallas.pdf', LIMITS.attachmentBytes);
  await attach(app, 'file', pdf('catalog.pdf', 11 * MEGABYTE), largest);

  await expect(
    page.getByText('catalog.pdf is too large. A file can be up to 10 MB.'),
  ).toBeVisible();
  await app.reply('Here it is');
  expect(await delivered(visitor, 1)).toMatchObject([{ name: 'guía de tallas.pdf' }]);
  expect(await visitor.replies()).toEqual(['Here it is', '']);
  expect((await downloadFrom(app, largest.name)).equals(largest.buffer)).toBe(true);
});

test('a 12 MB photo is compressed and sent', async ({ app, page, visitor }) => {
  const photo = await picture(page, 'shirt.jpg', [4000, 3000]);
  expect(photo.buffer.length).toBeGreaterThan(12 * MEGABYTE);

  await attach(app, 'photo', photo);
  await app.sendButton.click();

  const [sent] = await delivered(visitor, 1);
  expect(sent).toMatchObject({ name: 'shirt.jpg', mime: 'image/jpeg', width: 2066, height: 1550 });
  expect(sent?.size).toBeLessThan(3 * MEGABYTE);
  await expect(button(app, 'View shirt.jpg').locator('img')).toHaveJSProperty('naturalWidth', 2066);
});

test('a HEIC photo that cannot be decoded goes as a file', async ({ app }) => {
  const photo = heic('IMG_0042.heic');
  await attach(app, 'photo', photo);
  await app.sendButton.click();

  expect(await downloadFrom(app, photo.name)).toEqual(photo.buffer);
});

test('transparency and animation survive', async ({ app, page, server, visitor }) => {
  const gif = animatedGif('wave.gif');
  await attach(app, 'photo', await picture(page, 'logo.png', [3000, 2000]), gif);
  await app.sendButton.click();

  const [logo, wave] = await delivered(visitor, 2);
  expect(logo).toMatchObject({ mime: 'image/png', width: 1937 });
  expect(wave && (await bytesOf(server, visitor, wave))).toEqual(gif.buffer);
  const drawn = button(app, 'View logo.png').locator('img');
  const cornerAlpha = await drawn.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas?.drawImage(image, 0, 0);
    return canvas?.getImageData(0, 0, 1, 1).data[3];
  });
  expect(cornerAlpha).toBe(0);
});

test('a link cut mid-upload and Retry tapped twice give one attachment', async ({
  app,
  page,
  link,
  visitor,
}) => {
  await attach(app, 'file', pdf('size-guide.pdf', 5 * MEGABYTE));
  link.drop('to-server');
  await app.sendButton.click();
  await expect(page.getByRole('progressbar', { name: 'Uploading size-guide.pdf' })).toBeVisible();
  link.cut();
  await expect(offlineBanner(app)).toBeVisible();
  await app.reply('Sand and sage');

  await page.route('**/uploads', (route) => route.abort('connectionreset'));
  link.restore();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await expect.poll(() => visitor.replies()).toEqual(['Sand and sage']);

  await page.unroute('**/uploads');
  await button(app, 'Retry').dblclick();
  await expect(button(app, 'Download size-guide.pdf')).toHaveCount(1);
  await expect(queuedMarks(app)).toHaveCount(0);
  expect(await delivered(visitor, 1)).toMatchObject([{ size: 5 * MEGABYTE }]);
});

test('a photo queued offline survives a restart, and its bytes go once it is delivered', async ({
  app,
  page,
  link,
  visitor,
  openTab,
}) => {
  link.cut();
  await attach(app, 'photo', await picture(page, 'shirt.jpg'));
  await app.sendButton.click();
  await expect(queuedMarks(app)).toHaveCount(1);
  await page.close();

  const reopened = await openTab();
  await expectDrawn(reopened.page.getByTestId('thread'));
  expect(await keptFiles(reopened.page)).toBe(1);

  link.restore();
  expect(await delivered(visitor, 1)).toMatchObject([{ width: 600, height: 400 }]);
  await expect.poll(() => keptFiles(reopened.page)).toBe(0);
});

test('a picture holds its room before it loads, and opens full screen', async ({
  app,
  page,
  server,
  visitor,
}) => {
  let letThrough = () => {};
  const gate = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('**/download?*', (route) => gate.then(() => route.continue()));
  const photo = await picture(page, 'stain.jpg');
  await sendAsVisitor(server, visitor, photo);

  const frame = button(app, 'View stain.jpg');
  await expect.poll(() => frame.boundingBox()).toMatchObject({ width: 240, height: 160 });
  letThrough();
  await expectDrawn(frame);
  expect(await frame.boundingBox()).toMatchObject({ width: 240, height: 160 });
  await expectAccessible(page);

  await frame.click();
  await expectDrawn(page.getByRole('dialog'));
  expect(await downloadFrom(app, 'stain.jpg')).toEqual(photo.buffer);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('pictures load in a thread reopened after its links expired', async ({
  app,
  page,
  server,
  visitor,
}) => {
  // The browser is to keep no copy of the picture, as after a long time.
  await page.route('**/download?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      headers: { ...response.headers(), 'cache-control': 'no-store' },
    });
  });
  await sendAsVisitor(server, visitor, await picture(page, 'stain.jpg'));
  const frame = button(app, 'View stain.jpg');
  await expectDrawn(frame);
  const expired = (await frame.locator('img').getAttribute('src')) ?? '';
  await button(app, 'Back').click();
  await expect(frame).toHaveCount(0);

  server.advanceClock(2 * 60 * 60 * 1000);
  expect((await fetch(expired)).status).toBe(404);
  await page.requestGC();
  await app.openConversation('Lucía');

  await expectDrawn(frame);
});

test('files can be pasted and dropped, and removed before they are sent', async ({
  app,
  page,
  visitor,
}) => {
  const carrying = (name: string) =>
    page.evaluateHandle((name) => {
      const data = new DataTransfer();
      data.items.add(new File(['sku,price'], name, { type: 'text/csv' }));
      return data;
    }, name);

  await app.replyBox.evaluate(
    (box, clipboardData) =>
      box.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true })),
    await carrying('pasted.csv'),
  );
  for (const name of ['dropped.csv', 'mistake.csv']) {
    const drag = { dataTransfer: await carrying(name) };
    await page.getByTestId('thread').dispatchEvent('dragover', drag);
    await expect(app.replyBox).toHaveAttribute('placeholder', 'Drop to attach');
    await page.getByTestId('thread').dispatchEvent('drop', drag);
  }
  await button(app, 'Remove mistake.csv').click();
  await app.sendButton.click();

  expect(await delivered(visitor, 2)).toMatchObject([
    { name: 'pasted.csv' },
    { name: 'dropped.csv' },
  ]);
});

import { ApiError } from '@live-chat/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { http } from '../../src/api/http';
import { fileTransport } from '../../src/attachments/file-transport';
import { pictureCache } from '../../src/attachments/picture-cache';
import { Composer } from '../../src/screens/conversation/composer/Composer';
import { aConversation, aMessage } from '../support/records';
import { renderSignedIn } from '../support/render';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const MEGABYTE = 1024 * 1024;
const keptFolder = new Directory(Paths.document, 'outbox');

function cachedFile(name: string, bytes: number) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** A decoder that finds every picture to be 4000 by 3000, and redraws it in half a megabyte. */
function fakeDecoder() {
  let width = 4000;
  const saveAsync = async ({ format }) => ({
    uri: cachedFile(`redrawn.${format}`, MEGABYTE / 2),
    width,
    height: Math.floor(width * 0.75),
  });
  jest.spyOn(Image, 'getSize').mockImplementation((_, measured) => measured(4000, 3000));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: (size) => (width = size.width),
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  globalThis.FormData = NativeFormData;
  if (keptFolder.exists) keptFolder.delete();
  fakeDecoder();
  jest.spyOn(pictureCache, 'adopt').mockResolvedValue();
  jest
    .spyOn(http, 'post')
    .mockReset()
    .mockResolvedValue({ data: { key: 'key-1' } });
});

async function open(options = {}) {
  const view = await renderSignedIn(
    <Composer conversationId="conversation-1" placeholder="Reply" />,
    { conversations: [aConversation()], ...options },
  );
  view.files.upload.mockImplementation(fileTransport.upload);
  view.files.release.mockImplementation(fileTransport.release);
  return view;
}

const press = (name: string) => act(async () => fireEvent.press(screen.getByLabelText(name)));

function pickPhoto(fileName: string, mimeType: string, bytes: number) {
  const assets = [{ uri: cachedFile('picked', bytes), fileName, mimeType }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets });
  return press('Attach a photo');
}

function pickDocuments(sizes: Record<string, number>) {
  const assets = Object.entries(sizes).map(([name, bytes], index) => ({
    uri: cachedFile(`picked-${index}`, bytes),
    name,
    mimeType: 'application/pdf',
  }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets });
  return press('Attach a file');
}

async function queuedFile(client) {
  await press('Send');
  await waitFor(() => expect(client.outbox.entries).toHaveLength(1));
  return client.outbox.entries[0].file;
}

test('a file stays in the document folder until its message is acknowledged', async () => {
  const { client, wire, storage } = await open();
  await pickDocuments({ 'guía de tallas.pdf': 2000 });
  const { id } = await queuedFile(client);
  await waitFor(() => expect(wire.payloads('message:send')).toHaveLength(1));

  const kept = new File(keptFolder, id);
  expect(kept.size).toBe(2000);
  expect(new File(Paths.cache, 'picked-0').exists).toBe(false);
  // iOS would send the type of the extension in place of the part's own.
  expect(kept.name).not.toContain('.');
  // An address would not survive an update of the app.
  expect([...storage.values.values()].join()).not.toContain('file://');
  expect(jest.mocked(http.post).mock.calls[0][1].getParts()).toMatchObject([
    { fieldName: 'name', string: 'guía de tallas.pdf' },
    { fieldName: 'file', uri: kept.uri, type: 'application/pdf' },
  ]);

  const { payload, acknowledge } = wire.emitted.find(({ event }) => event === 'message:send');
  await act(async () => acknowledge({ ok: true, message: aMessage(2, payload) }));
  await waitFor(() => expect(kept.exists).toBe(false));
});

test('an upload reports its progress and is aborted when the link dies', async () => {
  jest
    .mocked(http.post)
    .mockImplementation(
      (_, __, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
  const { client, wire } = await open();
  await pickDocuments({ 'guide.pdf': 2000 });
  await queuedFile(client);
  await waitFor(() => expect(http.post).toHaveBeenCalled());
  const { onUploadProgress, signal } = jest.mocked(http.post).mock.calls[0][2];

  act(() => onUploadProgress({ progress: 0.4 }));
  expect(Object.values(client.outbox.store.getState().uploadProgress)).toEqual([0.4]);
  await act(async () => wire.cut());
  expect(signal.aborted).toBe(true);
});

test('a file whose bytes are gone is refused, not retried for ever', async () => {
  const file = { id: 'gone', name: 'guide.pdf', mime: 'application/pdf', size: 1 };
  const upload = fileTransport.upload(file, {});

  await expect(upload).rejects.toBeInstanceOf(ApiError);
  await expect(upload).rejects.toMatchObject({ code: 'attachment_missing' });
});

test.each([
  ['IMG_1.HEIC', 'image/heic', 12, { name: 'IMG_1.jpg', mime: 'image/jpeg', width: 2066 }],
  ['logo.png', 'image/png', 12, { name: 'logo.png', mime: 'image/png', size: MEGABYTE / 2 }],
  ['chart.png', 'image/png', 0.25, { mime: 'image/png', width: 4000, size: MEGABYTE / 4 }],
  ['wave.gif', 'image/gif', 2, { mime: 'image/gif', width: 4000, size: 2 * MEGABYTE }],
  ['logo.svg', 'image/svg+xml', 1, { mime: 'image/svg+xml', width: undefined }],
])('%s (%s, %d MB) is queued as %j', async (name, mime, megabytes, expected) => {
  const { client } = await open({ online: false });
  await pickPhoto(name, mime, megabytes * MEGABYTE);

  expect(await queuedFile(client)).toMatchObject(expected);
});

test('a HEIC photo that cannot be decoded is queued as it is', async () => {
  jest.mocked(Image.getSize).mockImplementation((_, __, failed) => failed(new Error('No codec')));
  const { client } = await open({ online: false });
  await pickPhoto('IMG_1.HEIC', 'image/heic', 3000);

  expect(await queuedFile(client)).toMatchObject({ name: 'IMG_1.HEIC', size: 3000 });
});

test('each refused file is named, and the others stay', async () => {
  await open();
  await pickDocuments({ 'big.pdf': 11 * MEGABYTE, 'empty.pdf': 0, 'fine.pdf': 1 });

  await screen.findByText(/big\.pdf is too large\. A file can be up to 10 MB\./);
  await screen.findByText(/empty\.pdf is empty/);
  expect(screen.getAllByLabelText(/^Remove/)).toHaveLength(1);
});

test('more files than the tray holds are reported', async () => {
  await open();
  await pickDocuments({ a: 1, b: 1, c: 1, d: 1, e: 1, f: 1 });

  await screen.findByText(/Up to 5 files at a time/);
  expect(screen.getAllByLabelText(/^Remove/)).toHaveLength(5);
});

test('a file that cannot be stored stays in the tray, and goes at the next try', async () => {
  const { client, storage } = await open({ online: false });
  await pickDocuments({ 'guide.pdf': 2000 });
  storage.isFull = true;
  await press('Send');
  await screen.findByText(/could not save the reply/);

  storage.isFull = false;
  const { id } = await queuedFile(client);
  expect(new File(keptFolder, id).size).toBe(2000);
});

test('a file left in the tray is asked for after a restart, until the user types', async () => {
  const firstRun = await open({ online: false });
  await pickDocuments({ 'sent.pdf': 1 });
  await queuedFile(firstRun.client);
  await pickDocuments({ 'left.pdf': 1 });
  firstRun.unmount();

  const secondRun = await open();
  await screen.findByText('left.pdf was not sent before the app closed. Attach it again.');
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Here');
  secondRun.unmount();

  await open();
  expect(screen.queryByText(/left\.pdf/)).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

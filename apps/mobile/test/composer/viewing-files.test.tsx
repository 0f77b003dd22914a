import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { AttachmentView } from '../../src/attachments/AttachmentView';
import { renderSignedIn } from '../support/render';

const photo = { key: 'photo', name: 'stain.jpg', mime: 'image/jpeg', size: 1 };
const guide = { key: 'guide', name: 'guide.pdf', mime: 'application/pdf', size: 1_260_000 };

const picture = () => screen.UNSAFE_getByType(Image).props;

async function show(attachment, { online = true } = {}) {
  const view = await renderSignedIn(<></>, { online });
  let signed = 0;
  view.files.link.mockImplementation(async (key) => {
    if (!view.wire.isReachable) throw new Error('Offline');
    return { url: `https://chat.example/${key}/${++signed}` };
  });
  await act(async () => view.rerender(<AttachmentView attachment={attachment} />));
  return view;
}

beforeEach(() => {
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(null);
});

test('a link that fails is renewed once, under the same cache key', async () => {
  const { files } = await show(photo);
  expect(picture().source).toEqual({ uri: 'https://chat.example/photo/1', cacheKey: 'photo' });

  await act(async () => picture().onError());
  expect(picture().source).toEqual({ uri: 'https://chat.example/photo/2', cacheKey: 'photo' });

  await act(async () => picture().onError());
  expect(screen.getByText('Picture not loaded')).toBeOnTheScreen();
  expect(files.link).toHaveBeenCalledTimes(2);
});

test('a cached picture shows offline', async () => {
  jest.mocked(Image.getCachePathAsync).mockResolvedValue('/cache/photo');
  const { files } = await show(photo, { online: false });

  expect(picture().source.uri).toBe('file:///cache/photo');
  expect(files.link).not.toHaveBeenCalled();
});

test('a picture that failed offline loads by itself on reconnecting', async () => {
  const { client, wire } = await show(photo, { online: false });
  expect(screen.getByText('Picture not loaded')).toBeOnTheScreen();

  wire.isReachable = true;
  await act(async () => client.resume());
  await waitFor(() => expect(picture().source?.uri).toBe('https://chat.example/photo/1'));
});

test('a recycled row does not show the picture it held before', async () => {
  const { rerender } = await show(photo);
  rerender(<AttachmentView attachment={{ ...photo, key: 'other' }} />);

  expect(picture().source).toBeNull();
  await waitFor(() => expect(picture().source?.uri).toBe('https://chat.example/other/2'));
});

test('a file says when it cannot be opened, and opens at the next tap', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { wire } = await show(guide, { online: false });
  fireEvent.press(screen.getByText('1.2 MB'));
  await screen.findByText('Could not open. Try again');

  wire.isReachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Download guide.pdf' }));
  await screen.findByText('1.2 MB');
  expect(openURL).toHaveBeenCalledWith('https://chat.example/guide/1');
});

import { Platform } from 'react-native';
import { fetchSignInOptions } from '../../src/api/auth';
import { parseServerAddress } from '../../src/config/server-address';
import { parseIncomingLink } from '../../src/config/incoming-link';
import { describeError } from '../../src/i18n';
import { translatorFor } from '../../src/i18n/translator';
import { fakeHttp } from '../support/fake-http';

test.each([
  [' Chat.Shop.com ', 'https://chat.shop.com'],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['https://chat.shop.com/app/', 'https://chat.shop.com'],
  ['', null],
  ['two words', null],
  ['ftp://shop.com', null],
  ['https://', null],
  ['https://chat.shop.com@other.example', null],
])('the server address %j is read as %j', (typed, server) => {
  expect(parseServerAddress(typed)).toBe(server);
});

const query = 'token=abc&server=https%3A%2F%2Fchat.shop.com';
const link = { kind: 'sign-in', token: 'abc', server: 'https://chat.shop.com' };

test.each([
  [`livechat://sign-in?${query}`, link],
  [`exp://192.168.1.20:8081/--/sign-in?${query}`, link],
  [`livechat://invite?${query}`, { ...link, kind: 'invite' }],
  ['livechat://sign-in?token=abc', null],
  ['livechat://inbox', null],
])('the link %s is read as %j', (url, expected) => {
  expect(parseIncomingLink(url)).toEqual(expected);
});

describe('in a release build', () => {
  beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));
  afterEach(() => jest.restoreAllMocks());

  const blocked = /only connects to servers that use HTTPS/;
  const offline = /Check your connection/;
  const blockedOnAndroid = Platform.OS === 'android' ? blocked : offline;

  test.each([
    ['http://chat.shop.com', blocked],
    ['http://192.168.1.20:3000', blockedOnAndroid],
    ['http://shop.local', blockedOnAndroid],
    ['https://chat.shop.com', offline],
  ])('a failed call to %s is explained as %s', async (server, explanation) => {
    fakeHttp({});
    const error = await fetchSignInOptions(server).catch((thrown) => thrown);
    expect(describeError(error, translatorFor('en'))).toMatch(explanation);
  });
});

import { ApiError } from '@live-chat/protocol';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { sessionKeeper } from '../../src/api/http';
import { openInstall, openNewSite } from '../../src/navigation/actions';
import { NewSiteScreen } from '../../src/screens/sites/NewSiteScreen';
import { SiteScreen } from '../../src/screens/sites/SiteScreen';
import { SitesScreen } from '../../src/screens/sites/SitesScreen';
import { fakeHttp } from '../support/fake-http';
import { aSite, SESSION } from '../support/records';
import { renderSignedIn } from '../support/render';

jest.mock('../../src/navigation/actions');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(async () => {
  jest.clearAllMocks();
  await sessionKeeper.replace(SESSION);
});

test('with no sites, the empty state leads to the form', async () => {
  await renderSignedIn(<SitesScreen />, { sites: [] });
  await screen.findByText('No sites yet');
  press('New site');
  expect(openNewSite).toHaveBeenCalled();
});

test('at the plan’s limit, New site shows the upgrade prompt instead', async () => {
  await renderSignedIn(<SitesScreen />);
  await screen.findByText('Linen & Co');
  press('New site');
  expect(screen.getByText('Upgrade to add a site')).toBeOnTheScreen();
  expect(openNewSite).not.toHaveBeenCalled();
});

test('someone else’s site does not count against the user’s plan', async () => {
  await renderSignedIn(<SitesScreen />, { sites: [aSite({ role: 'member' })] });
  await screen.findByText('Linen & Co');
  press('New site');
  expect(openNewSite).toHaveBeenCalled();
});

test('the form names each fault, then sends a pasted address as a host', async () => {
  const calls = fakeHttp({ 'POST /sites': () => aSite() });
  await renderSignedIn(<NewSiteScreen />, { sites: [] });
  type('Domain', 'not a domain');
  press('Create site');
  await screen.findByText('Enter a name of up to 80 characters.');
  expect(screen.getByText('Enter a domain such as shop.com.')).toBeOnTheScreen();

  type('Name', ' Linen ');
  type('Domain', 'https://www.Shop.com/path');
  press('Create site');
  await waitFor(() => expect(openInstall).toHaveBeenCalledWith('site-1'));
  expect(calls.map(({ body }) => body)).toEqual([{ name: 'Linen', domains: ['www.shop.com'] }]);
});

test('a refusal for the plan shows the upgrade prompt and keeps what was typed', async () => {
  fakeHttp({ 'POST /sites': () => Promise.reject(new ApiError('plan_limit', 'Full')) });
  await renderSignedIn(<NewSiteScreen />, { sites: [] });
  type('Name', 'Linen');
  press('Create site');
  await screen.findByText('Upgrade to add a site');
  expect(screen.getByDisplayValue('Linen')).toBeOnTheScreen();
});

test('copies the snippet', async () => {
  await renderSignedIn(<SiteScreen siteId="site-1" />);
  press('Copy snippet');
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith(aSite().snippet);
});

test('a domain that is covered, or cannot be saved, is reported and stays in the field', async () => {
  fakeHttp({});
  await renderSignedIn(<SiteScreen siteId="site-1" />);
  type('Domain', 'www.linen.example');
  press('Add');
  await screen.findByText('This domain is already covered.');

  type('Domain', 'other.example');
  press('Add');
  await screen.findByText('Can’t reach the server. Check your connection.');
  expect(screen.getByDisplayValue('other.example')).toBeOnTheScreen();
});

test('a member sees the domains and cannot change them', async () => {
  await renderSignedIn(<SiteScreen siteId="site-1" />, { sites: [aSite({ role: 'member' })] });
  expect(screen.getByText('linen.example')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Remove|Add/ })).toBeNull();
});

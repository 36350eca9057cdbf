import { act, render, screen } from '@testing-library/react-native';
import { createSessionFixture } from '../store/testing/sessionFixture';
import { SyncBanner } from './SyncBanner';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));
jest.useFakeTimers();

function renderBanner(syncStatus, { hasToken = true } = {}) {
  const { session, stores, wrapper } = createSessionFixture();
  session.hasToken = hasToken;
  stores.syncStatus.setState(syncStatus);
  render(<SyncBanner />, { wrapper });
  return (changes) => act(() => stores.syncStatus.setState(changes));
}

it.each([
  [{ pendingCount: 2, isOnline: false }, '2 pending · No connection'],
  [{ isOnline: false }, 'No connection'],
  [{ pendingCount: 3, failedCount: 1 }, '3 pending · 1 needs attention'],
  [{ notAppliedCount: 3 }, '3 changes not applied'],
  [
    { notAppliedCount: 1, pendingCount: 2, isOnline: false },
    '1 change not applied · 2 pending · No connection',
  ],
  [{ downloadError: 'service_unavailable' }, 'The list may be out of date'],
  [{ downloadError: 'unsupported_response' }, 'Update Constancia'],
  [{ heldCount: 2 }, '2 waiting for review'],
])('describes %j as "%s"', (syncStatus, expectedText) => {
  renderBanner(syncStatus);
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('asks for a sign-in after an offline unlock without an upload token', () => {
  renderBanner({ pendingCount: 1, isOnline: false }, { hasToken: false });
  expect(screen.getByText('1 pending · Sign in to upload')).toBeVisible();
});

it.each([
  ['2.0.0', '2.0.0', false],
  ['2.0.9', '2.0.10', true],
  ['2.10.0', '2.9.5', false],
  ['1.9.9-beta', '2.0.0', true],
])(
  'with version %s and minimum %s, asks for an update: %s',
  (appVersion, minAppVersion, isExpected) => {
    const { stores, wrapper } = createSessionFixture({ platform: { appVersion } });
    stores.profile.setState({ minAppVersion });
    render(<SyncBanner />, { wrapper });
    expect(screen.queryByText('Update Constancia') !== null).toBe(isExpected);
  },
);

it('appears for a slow upload, and not for a fast one', () => {
  const updateStatus = renderBanner({ pendingCount: 1, isSyncing: true });
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByRole('button')).toBeNull();
  updateStatus({ pendingCount: 0 });
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByRole('button')).toBeNull();

  updateStatus({ pendingCount: 1 });
  act(() => jest.advanceTimersByTime(1500));
  expect(screen.getByText('1 pending · Uploading…')).toBeVisible();
});

it('stays visible from the reconnection until the last upload', () => {
  const updateStatus = renderBanner({ pendingCount: 2, isOnline: false });
  updateStatus({ isOnline: true, isSyncing: true });
  expect(screen.getByText('2 pending · Uploading…')).toBeVisible();
  updateStatus({ pendingCount: 0 });
  expect(screen.queryByRole('button')).toBeNull();
});

import { useIsFocused } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ApiError } from '../services/api/apiError';
import { useSyncStatus } from '../store/sessionHooks';
import { useLivePages, useLiveQuery, usePolledQuery } from './useLiveQuery';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('../store/sessionHooks', () => ({ useSyncStatus: jest.fn() }));

const setSyncStatus = (status) =>
  jest.mocked(useSyncStatus).mockImplementation((selector) => selector(status));

beforeEach(() => void setSyncStatus({ isOnline: true, isPushConnected: true }));
afterEach(() => void jest.useRealTimers());

function renderQuery(useResult) {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
  const emitEvent = () => act(async () => void client.invalidateQueries());
  return { ...renderHook(useResult, { wrapper }), emitEvent };
}

it('refetches a covered screen only when it regains focus', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  const { result, rerender, emitEvent } = renderQuery(function useResult() {
    return useLiveQuery({ queryKey: ['team'], queryFn });
  });
  await waitFor(() => expect(result.current.data).toBe('first'));

  jest.mocked(useIsFocused).mockReturnValue(false);
  rerender({});
  await emitEvent();
  expect(queryFn).toHaveBeenCalledTimes(1);

  jest.mocked(useIsFocused).mockReturnValue(true);
  rerender({});
  await waitFor(() => expect(result.current.data).toBe('second'));
});

it.each([
  ['network', 'first'],
  ['refused', undefined],
])('after an error of kind=%s has data=%s', async (kind, expectedData) => {
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('first')
    .mockRejectedValue(new ApiError(kind, 'not_found'));
  const { result, emitEvent } = renderQuery(function useResult() {
    return useLiveQuery({ queryKey: ['order'], queryFn });
  });
  await waitFor(() => expect(result.current.data).toBe('first'));
  await emitEvent();
  await waitFor(() => expect(result.current.error).not.toBeNull());
  expect(result.current.data).toBe(expectedData);
});

it('completes a page request that an event interrupts, and then refreshes every page', async () => {
  let revision = 1;
  let resolveSecondPage;
  const secondPage = new Promise((resolve) => (resolveSecondPage = resolve));
  async function fetchPage(cursor) {
    if (cursor) await secondPage;
    return { revision, nextCursor: cursor ? null : 'second' };
  }
  const { result, emitEvent } = renderQuery(function useResult() {
    return useLivePages({ queryKey: ['orders'], fetchPage });
  });
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));

  act(() => result.current.requestNextPage());
  revision = 2;
  await emitEvent();
  resolveSecondPage();
  await waitFor(() =>
    expect(result.current.data).toMatchObject([{ revision: 2 }, { revision: 2 }]),
  );
});

it.each([
  { isOnline: true, isPushConnected: true },
  { isOnline: false, isPushConnected: false },
])('polls every 30 s while the push stream is down, and stops at %o', async (status) => {
  jest.useFakeTimers();
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
  setSyncStatus({ isOnline: true, isPushConnected: false });
  const queryFn = jest.fn().mockResolvedValue('team');
  const { rerender } = renderQuery(function useResult() {
    return useLiveQuery({ queryKey: ['team'], queryFn });
  });
  await advanceTime(29_999);
  expect(queryFn).toHaveBeenCalledTimes(1);
  await advanceTime(1);
  expect(queryFn).toHaveBeenCalledTimes(2);
  await advanceTime(30_000);
  expect(queryFn).toHaveBeenCalledTimes(3);

  setSyncStatus(status);
  rerender({});
  await advanceTime(120_000);
  expect(queryFn).toHaveBeenCalledTimes(3);
});

it('requests a polled query at its interval and on focus, and not on an event', async () => {
  jest.useFakeTimers();
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
  const queryFn = jest.fn().mockResolvedValue('report');
  const { rerender, emitEvent } = renderQuery(function useResult() {
    return usePolledQuery({ queryKey: ['report'], queryFn }, 30_000);
  });
  await advanceTime(29_999);
  await emitEvent();
  expect(queryFn).toHaveBeenCalledTimes(1);
  await advanceTime(1);
  expect(queryFn).toHaveBeenCalledTimes(2);

  jest.mocked(useIsFocused).mockReturnValue(false);
  rerender({});
  await advanceTime(120_000);
  expect(queryFn).toHaveBeenCalledTimes(2);
  jest.mocked(useIsFocused).mockReturnValue(true);
  rerender({});
  await advanceTime(1);
  expect(queryFn).toHaveBeenCalledTimes(3);
});

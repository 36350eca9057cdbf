import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import '../../../i18n/i18n';
import { PlatformProvider } from '../../../store/PlatformContext';
import { createSessionFixture } from '../../../store/testing/sessionFixture';
import { useLockWarning } from './useLockWarning';

beforeEach(
  () => void jest.clearAllMocks().useFakeTimers({ now: Date.parse('2027-01-07T15:00:00Z') }),
);

function renderLockWarning(remainingMinutes: number) {
  const foreground = createStore(() => true);
  const platform = {
    appLifecycle: { isForeground: foreground.getState, onForegroundChange: foreground.subscribe },
    feedback: { playFeedback: jest.fn() },
    localNotifications: {
      scheduleNotification: jest.fn(async () => {}),
      cancelNotification: jest.fn(async () => {}),
    },
  };
  const store = createStore(() => ({ isLockImminent: false }));
  const controller = { store, getRemainingMs: () => remainingMinutes * 60_000 };
  const session = createSessionFixture().session;
  renderHook(() => useLockWarning(controller, session), {
    wrapper: ({ children }) => <PlatformProvider platform={platform}>{children}</PlatformProvider>,
  });
  return {
    ...platform.feedback,
    ...platform.localNotifications,
    setForeground: (value: boolean) => act(() => foreground.setState(value)),
    setLockImminent: (isLockImminent: boolean) => act(() => store.setState({ isLockImminent })),
  };
}

describe('useLockWarning', () => {
  it('plays the warning sound once', () => {
    const { setLockImminent, playFeedback } = renderLockWarning(2);
    setLockImminent(true);
    expect(playFeedback.mock.calls).toEqual([['warning', { withSound: true }]]);
  });

  it('schedules a notification in the background, and cancels it on return', () => {
    const { setForeground, scheduleNotification, cancelNotification } = renderLockWarning(10);
    cancelNotification.mockClear();
    setForeground(false);
    const [[notification]] = scheduleNotification.mock.calls;
    expect(notification.title).toBe('Constancia locks at 10:10');
    expect(notification.showAtMs).toBe(Date.now() + 8 * 60_000);
    setForeground(true);
    expect(cancelNotification.mock.calls).toEqual([[notification.id]]);
  });

  it('schedules nothing once the time of the warning has passed', () => {
    const { setForeground, scheduleNotification } = renderLockWarning(1);
    setForeground(false);
    expect(scheduleNotification).not.toHaveBeenCalled();
  });
});

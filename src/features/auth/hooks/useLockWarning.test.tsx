import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { hideToast, displayToast } from '../../../store/toast';
import '../../../i18n/i18n';
import { PlatformProvider } from '../../../store/PlatformContext';
import { useLockWarning } from './useLockWarning';

jest.mock('../../../store/toast');
beforeEach(() => void jest.clearAllMocks().useFakeTimers());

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
  const session = { stores: { settings: createStore(() => ({ soundEnabled: true })) } };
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
  it('shows a toast with sound until there is activity', () => {
    const { setLockImminent, playFeedback } = renderLockWarning(2);
    setLockImminent(true);
    expect(playFeedback.mock.calls).toEqual([['warning', { withSound: true }]]);
    expect(displayToast).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'The app locks in under 2 minutes' }),
    );
    setLockImminent(false);
    expect(hideToast).toHaveBeenCalledTimes(1);
  });

  it('schedules a notification in the background, and cancels it on return', () => {
    const { setForeground, scheduleNotification, cancelNotification } = renderLockWarning(10);
    cancelNotification.mockClear();
    setForeground(false);
    const [[notification]] = scheduleNotification.mock.calls;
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

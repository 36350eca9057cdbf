import { renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { createSessionFixture } from '../store/testing/sessionFixture';
import { useUnsentReminder } from './useUnsentReminder';

jest.useFakeTimers();

it('keeps a reminder scheduled only while the app is in the background with unsent work', () => {
  const foreground = createStore(() => true);
  const summaries = createStore(() => [{ work: { totalCount: 2 } }]);
  const scheduledById = new Map();
  const platform = {
    appLifecycle: { isForeground: foreground.getState, onForegroundChange: foreground.subscribe },
    localNotifications: {
      scheduleNotification: async (notification) =>
        scheduledById.set(notification.id, notification),
      cancelNotification: async (id) => scheduledById.delete(id),
    },
  };
  renderHook(() => useUnsentReminder(summaries), {
    wrapper: createSessionFixture({ platform }).wrapper,
  });
  expect(scheduledById.size).toBe(0);

  foreground.setState(false);
  expect([...scheduledById.values()]).toMatchObject([
    { title: 'Work on this phone is not uploaded yet', showAtMs: Date.now() + 3_600_000 },
  ]);
  summaries.setState([{ work: { totalCount: 0 } }], true);
  expect(scheduledById.size).toBe(0);
});

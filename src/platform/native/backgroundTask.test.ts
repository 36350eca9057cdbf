import { addExpirationListener, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { defineBackgroundTask, TIME_LIMIT_MS } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
  addExpirationListener: jest.fn(),
}));

const expirationListeners = new Set();
const waitForAbort = (signal) =>
  new Promise((resolve) => signal.addEventListener('abort', resolve));

function defineExecutor(task) {
  defineBackgroundTask(task);
  return defineTask.mock.lastCall[1];
}

beforeEach(() => {
  jest.useFakeTimers();
  addExpirationListener.mockImplementation((listener) => {
    expirationListeners.add(listener);
    return { remove: () => expirationListeners.delete(listener) };
  });
});

afterEach(() => {
  expect(expirationListeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

it('registers the task that it defines, at 15 minutes', () => {
  defineBackgroundTask(waitForAbort);
  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

it('aborts each run at its own time limit', async () => {
  const task = jest.fn(waitForAbort);
  const executeTask = defineExecutor(task);
  for (let runIndex = 0; runIndex < 2; runIndex++) {
    const result = executeTask();
    jest.advanceTimersByTime(TIME_LIMIT_MS - 1);
    expect(task.mock.lastCall[0].aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect(await result).toBe('success');
  }
});

it('reports a rejected run as failed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const executeTask = defineExecutor(() => Promise.reject(new Error('SQLITE_FULL')));
  expect(await executeTask()).toBe('failed');
});

if (Platform.OS === 'ios') {
  it('aborts the run when the system expires it', async () => {
    const task = jest.fn(waitForAbort);
    const result = defineExecutor(task)();
    expirationListeners.forEach((listener) => listener());
    expect(task.mock.lastCall[0].aborted).toBe(true);
    await result;
  });
}

import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { BackgroundTask } from '../device';

const TASK_NAME = 'constancia.background-upload';
const MINIMUM_INTERVAL_MINUTES = 15;
// Android stops a worker after 10 minutes without notice. On iOS, expo-background-task 57 drops
// its expiry event (BackgroundTaskModule.swift), so there too the limit ends a long run.
export const TIME_LIMIT_MS = (Platform.OS === 'android' ? 9 : 4) * 60_000;

/** Call it at module scope, because the system can load the bundle for the task alone. */
export function defineBackgroundTask(task: BackgroundTask): void {
  defineTask(TASK_NAME, async () => {
    const controller = new AbortController();
    const abortTask = (): void => controller.abort();
    const timer = setTimeout(abortTask, TIME_LIMIT_MS);
    const subscription = Platform.OS === 'ios' ? addExpirationListener(abortTask) : undefined;
    try {
      await task(controller.signal);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task failed: taskName=${TASK_NAME}`, error);
      return BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
      subscription?.remove();
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`registerTaskAsync failed: taskName=${TASK_NAME}`, error),
  );
}

import type { BackgroundTask } from '../../src/platform/device';
import { recordSystemEvent } from './systemEvents';

const DEFAULT_TIME_LIMIT_MS = 30_000;

let definedTask: BackgroundTask | undefined;

export function defineBackgroundTask(task: BackgroundTask): void {
  definedTask = task;
}

/** Runs the task as the system's scheduler does, and aborts its signal after `timeLimitMs`. */
export async function runBackgroundTask(timeLimitMs = DEFAULT_TIME_LIMIT_MS): Promise<void> {
  if (!definedTask) throw new Error('runBackgroundTask called before defineBackgroundTask');
  recordSystemEvent({ type: 'background_task' });
  await definedTask(AbortSignal.timeout(timeLimitMs));
}

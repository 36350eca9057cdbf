import type { Coordinates } from '@constancia/domain';
import { createStore } from 'zustand/vanilla';
import type { BiometricResult, LocalNotification } from '../../src/platform/device';

/** Something that a phone would show outside the app. */
export type SystemEvent =
  | { type: 'biometric_prompt'; promptMessage: string; result: BiometricResult }
  | { type: 'notification'; notification: LocalNotification }
  | { type: 'maps'; destination: Coordinates; label: string }
  | { type: 'background_task' }
  | { type: 'app_settings' | 'location_settings' }
  | { type: 'scanner_inactive' | 'camera_inactive' };

export const systemEvents = createStore<{ events: SystemEvent[] }>(() => ({ events: [] }));

export function recordSystemEvent(event: SystemEvent): void {
  systemEvents.setState(({ events }) => ({ events: [...events, event] }));
}

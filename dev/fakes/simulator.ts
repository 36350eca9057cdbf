import type { NotificationType } from '@constancia/domain';
import { runBackgroundTask } from './backgroundTask';
import { presentCodeToCamera } from './camera';
import { advanceIdleTime } from './clocks';
import { courierRoute, getSession, selectAdjacentOrder } from './courierRoute';
import { deviceSettings } from './deviceSettings';
import { takeSounds } from './feedback';
import { emitPushMessage } from './pushChannel';
import { createFakePushMessage } from './pushMessages';
import { typeRingCode } from './ringScanner';
import { systemEvents } from './systemEvents';

/** The controls of the stand-ins. The panel and the browser tests reach them as `window.simulator`. */
export const simulator = {
  deviceSettings,
  courierRoute,
  systemEvents,
  getSession,
  typeRingCode,
  presentCodeToCamera,
  selectAdjacentOrder,
  advanceIdleTime,
  runBackgroundTask,
  takeSounds,
  emitPush: (type: NotificationType): void =>
    emitPushMessage(createFakePushMessage(type, courierRoute.getState().currentOrder)),
};
export type Simulator = typeof simulator;

declare global {
  interface Window {
    simulator?: Simulator;
  }
}

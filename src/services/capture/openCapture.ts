import type { ServerClock } from '../clock/serverClock';
import { openCaptureService, type CaptureService } from './captureService';

export const openCapture: (
  options: Parameters<typeof openCaptureService>[0] & { clock: ServerClock },
) => Promise<CaptureService> = openCaptureService;
export const closeCapture = (capture: CaptureService): Promise<void> => capture.close();

export type { CaptureService as CaptureContext } from './captureService';

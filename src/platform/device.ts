import type { Coordinates, Language } from '@constancia/domain';

export type BiometricResult = 'passed' | 'unavailable' | 'cancelled' | 'failed' | 'locked_out';

export interface BiometricLabels {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** True when the device has biometric hardware and an enrolment. */
  isAvailable(): Promise<boolean>;
  authenticate(labels: BiometricLabels): Promise<BiometricResult>;
}

export type PhotoCaptureResult =
  { type: 'captured'; temporaryUri: string } | { type: 'cancelled' } | { type: 'denied' };

/** Photos are JPEG files of at most 1280 px on the longer side and about 200 KB. */
export interface PhotoCapture {
  capturePhoto(): Promise<PhotoCaptureResult>;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/pdf';
  content: string | Uint8Array;
  dialogTitle: string;
}

export interface FileSharing {
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  orderId?: string | null;
  /** Epoch milliseconds. When omitted, the notification is shown immediately. */
  showAtMs?: number;
}

export interface LocalNotifications {
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification if it is scheduled, and dismisses it if it is visible. */
  cancelNotification(id: string): Promise<void>;
  /** Cancels scheduled notifications and dismisses visible ones. */
  clearNotifications(): Promise<void>;
  onNotificationPress(handler: (orderId: string | null) => void): () => void;
}

export interface Connectivity {
  /** Reports the current state and each change. Null means unknown. */
  onConnectionChange(handler: (isConnected: boolean | null) => void): () => void;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(handler: (isForeground: boolean) => void): () => void;
}

export interface DeviceClock {
  getWallTimeMs(): number;
  /** The time since boot. It counts sleep, outlives the process, and cannot be set by the user. */
  getMonotonicTimeMs(): number;
}

export type FeedbackKind = 'success' | 'duplicate' | 'error' | 'warning';
/** `prompt` asks for a decision on screen, such as whether to add a scanned receipt. */
export type FeedbackSound = FeedbackKind | 'prompt';

export interface Feedback {
  /** Plays the haptic pattern, and the sound when `withSound` is true. Never throws. */
  playFeedback(kind: FeedbackSound, options: { withSound: boolean }): void;
}

export interface ExternalLinks {
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  openMaps(destination: Coordinates, label: string): Promise<void>;
}

export type AuthorizationResult =
  | { type: 'authorized'; code: string; codeVerifier: string }
  | { type: 'cancelled' }
  | { type: 'failed'; errorCode: string };

export interface SignInBrowser {
  /** Opens `GET /auth/authorize` in the system browser with a new PKCE challenge and state. */
  requestAuthorization(options: {
    deviceId: string;
    language: Language;
  }): Promise<AuthorizationResult>;
  /**
   * Returns, once, the result of a request whose redirect launched the app because Android had
   * killed it behind the browser. Null after any other launch.
   */
  resumeAuthorization(): Promise<AuthorizationResult | null>;
}

/** Runs with no screen mounted, or beside a backgrounded app. It must return once `signal` aborts. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

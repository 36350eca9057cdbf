import type { ComponentType } from 'react';
import type {
  AppLifecycle,
  Biometrics,
  Connectivity,
  DeviceClock,
  ExternalLinks,
  Feedback,
  FileSharing,
  LocalNotifications,
  PhotoCapture,
  SignInBrowser,
} from './device';
import type { InAppCamera } from './inAppCamera';
import type { LocationProvider } from './location';
import type { PushChannel, PushChannelOptions } from './push';
import type { EvidenceFiles, KeyValueStorage, SecureStorage, SqliteConnection } from './storage';
import type { DatePickerProps, MapViewProps } from './views';

/** Everything that differs between a phone, a browser and a test. The entry point supplies it. */
export interface Platform {
  apiBaseUrl: string;
  appVersion: string;
  generateId(): string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  /** `storageName` contains only lower-case letters, digits, `_` and `-`. */
  openSqliteConnection(storageName: string): Promise<SqliteConnection>;
  openEvidenceFiles(storageName: string): EvidenceFiles;
  createPushChannel(options: PushChannelOptions): PushChannel;
  signInBrowser: SignInBrowser;
  location: LocationProvider;
  biometrics: Biometrics;
  photoCapture: PhotoCapture;
  /** `photoCapture` uses it on Android. */
  inAppCamera: InAppCamera;
  fileSharing: FileSharing;
  localNotifications: LocalNotifications;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  systemClock: DeviceClock;
  /** The clock of the inactivity lock. On a phone it is `systemClock`. */
  idleClock: DeviceClock;
  feedback: Feedback;
  externalLinks: ExternalLinks;
  /** Themes what the system draws for the app, such as its date picker and share sheet. */
  setSystemTheme(theme: 'light' | 'dark' | 'system'): void;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

import type { Coordinates } from '@constancia/domain';
import sharp from 'sharp';
import initSqlJs, { type Database } from 'sql.js';
import type { PlatformName } from './native-export';

const MAX_FAULT_LINE_COUNT = 8;

export interface PhoneOptions {
  platformName: PlatformName;
  serverUrl: string;
  position: Coordinates;
  /** Shared with the server, so that a jump in time is no clock skew. */
  getTimeMs(): number;
}

/** The hardware, the settings and the storage of one phone, which outlive each app process. */
export async function createPhoneState(options: PhoneOptions) {
  const faults = new Set<string>();
  const picture = { width: 1600, height: 1200, channels: 3, background: 'olive' } as const;
  return {
    ...options,
    bootTimeMs: options.getTimeMs(),
    isOnline: true,
    hasPlayServices: true,
    cameraPicture: { ...picture, jpeg: await sharp({ create: picture }).jpeg().toBuffer() },
    /** The page in the system browser, and the function that returns its redirect to the app. */
    browser: null as { url: string; redirectToApp(url: string): void } | null,
    sqlite: await initSqlJs(),
    databaseByPath: new Map<string, Database>(),
    fileByUri: new Map<string, Buffer>(),
    asyncStorage: new Map<string, string>(),
    secureStore: new Map<string, string>(),
    optionsByTaskName: new Map<string, object>(),
    notificationById: new Map<string, { title: string; body: string }>(),
    /** Each entry fails the test. */
    faults,
    recordFault: (text: string) =>
      void faults.add(text.split('\n', MAX_FAULT_LINE_COUNT).join('\n')),
  };
}
export type PhoneState = Awaited<ReturnType<typeof createPhoneState>>;

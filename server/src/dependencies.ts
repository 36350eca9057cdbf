import { getBusinessDate } from '@constancia/domain';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/client';
import type { PushHub } from './notifications/push-hub';
import type { ObjectStorage } from './storage/object-storage';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface AppDependencies {
  config: Config;
  database: Database;
  evidenceStorage: ObjectStorage;
  pushHub: PushHub;
  clock: Clock;
  logger: Logger;
}

export function getToday({ clock, config }: Pick<AppDependencies, 'clock' | 'config'>): string {
  return getBusinessDate(clock.now(), config.BUSINESS_TIME_ZONE);
}

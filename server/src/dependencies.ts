import { getBusinessDate } from '@constancia/domain';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/client';
import type { RequestPools } from './database/request-pools';
import type { PushHub } from './notifications/push-hub';
import type { ObjectStorage } from './storage/object-storage';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface AppDependencies {
  config: Config;
  /** One of `pools`: `shared`, unless `selectPool` chose another. */
  database: Database;
  pools: RequestPools;
  evidenceStorage: ObjectStorage;
  pushHub: PushHub;
  clock: Clock;
  logger: Logger;
}

export function selectPool(
  dependencies: AppDependencies,
  name: keyof RequestPools,
): AppDependencies {
  return { ...dependencies, database: dependencies.pools[name] };
}

export function getToday({ clock, config }: Pick<AppDependencies, 'clock' | 'config'>): string {
  return getBusinessDate(clock.now(), config.BUSINESS_TIME_ZONE);
}

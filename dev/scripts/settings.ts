import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DEFAULT_DATABASE_URL } from '../../server/src/testing/test-database';

export const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const DATA_DIRECTORY = join(DEV_DIRECTORY, '.data');

const MAX_PORT = 65_534;

export interface DevSettings {
  databaseUrl: string;
  databaseName: string;
  evidenceDirectory: string;
  apiPort: number;
  identityPort: number;
  appPort: number;
}

type Environment = Record<string, string | undefined>;

function parsePort(environment: Environment, variableName: string, defaultPort: number): number {
  const port = Number(environment[variableName] || defaultPort);
  if (Number.isInteger(port) && port >= 1 && port <= MAX_PORT) return port;
  throw new Error(
    `Invalid ${variableName}=${environment[variableName]}: expected an integer from 1 to ${MAX_PORT}.`,
  );
}

export function readDevSettings(environment: Environment): DevSettings {
  const databaseUrl = environment.DATABASE_URL || DEFAULT_DATABASE_URL;
  const databaseName = /^postgres(?:ql)?:\/\/[^/]*\/([\w-]+)(\?|$)/.exec(databaseUrl)?.[1];
  if (!databaseName || !URL.canParse(databaseUrl)) {
    throw new Error('Invalid DATABASE_URL: expected postgres://user:password@host:port/database.');
  }
  const apiPort = parsePort(environment, 'PORT', 3000);
  const appPort = parsePort(environment, 'APP_PORT', 8081);
  const identityPort = apiPort + 1;
  if (appPort === apiPort || appPort === identityPort) {
    throw new Error(
      `Invalid APP_PORT=${appPort}: PORT=${apiPort} takes ports ${apiPort} and ${identityPort}.`,
    );
  }
  const evidenceDirectory = join(DATA_DIRECTORY, 'evidence', databaseName);
  return { databaseUrl, databaseName, evidenceDirectory, apiPort, identityPort, appPort };
}

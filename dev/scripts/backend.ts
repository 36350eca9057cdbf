import { parseConfig } from '../../server/src/config';
import type { Database } from '../../server/src/database/client';
import { users, zones } from '../../server/src/database/schema/organization';
import {
  startServer,
  type DependencyOverrides,
  type RunningServer,
} from '../../server/src/start-server';
import { startIdentityProvider } from '../identity-provider/start-identity-provider';
import type { TestAccount } from '../identity-provider/test-account';
import { BUSINESS_TIME_ZONE } from '../seed/business-time';
import { SIGN_IN_REDIRECT_PATH } from '../signInRedirect';
import { LOOPBACK_ADDRESS } from './ports';

const OIDC_CLIENT = { clientId: 'constancia', clientSecret: 'development-client-secret' };

/** An employee whom the provider knows and the server refuses. */
const ACCOUNT_WITHOUT_ROLE: TestAccount = {
  id: 'no-role',
  name: 'Hugo Benites',
  role: null,
};

export interface BackendOptions {
  databaseUrl: string;
  evidenceDirectory: string;
  apiPort: number;
  identityPort: number;
  appPort: number;
  /** Server settings that replace the development defaults. */
  environment?: Record<string, string | undefined>;
}

export interface Backend extends RunningServer {
  url: string;
}

async function listAccounts(database: Database): Promise<TestAccount[]> {
  const zoneRows = await database.select().from(zones);
  const userRows = await database.select().from(users).orderBy(users.role, users.name);
  const accounts = userRows.map(({ id, name, role, zoneIds, contractorId, readOnly, active }) => {
    const zoneNames = zoneRows.filter((zone) => zoneIds.includes(zone.id)).map((zone) => zone.name);
    const details = [
      zoneNames.join(', '),
      contractorId,
      readOnly && 'read-only',
      !active && 'inactive',
    ];
    return { id, name, role, description: details.filter(Boolean).join(' · ') };
  });
  return [...accounts, ACCOUNT_WITHOUT_ROLE];
}

/** Starts the real server, and an identity provider that lists the users of its database. */
export async function startBackend(
  options: BackendOptions,
  overrides?: DependencyOverrides,
): Promise<Backend> {
  const { apiPort, appPort, environment = {} } = options;
  const url = `http://${LOOPBACK_ADDRESS}:${apiPort}`;
  const publicUrl = environment.PUBLIC_URL || url;
  const appOrigins = ['localhost', LOOPBACK_ADDRESS].map((host) => `http://${host}:${appPort}`);
  let server: RunningServer;

  const provider = await startIdentityProvider({
    ...OIDC_CLIENT,
    host: LOOPBACK_ADDRESS,
    port: options.identityPort,
    publicUrl: environment.IDENTITY_PUBLIC_URL,
    redirectUris: [`${publicUrl}/auth/callback`],
    listAccounts: () => listAccounts(server.database),
  });
  try {
    const config = parseConfig({
      LOG_LEVEL: 'warn',
      BACKUP_URL: 'disabled',
      COMPANY_NAME: 'Gas del Pacífico (sample)',
      BUSINESS_TIME_ZONE,
      ...environment,
      DATABASE_URL: options.databaseUrl,
      EVIDENCE_URL: options.evidenceDirectory,
      HOST: LOOPBACK_ADDRESS,
      PORT: String(apiPort),
      PUBLIC_URL: publicUrl,
      CORS_ORIGINS: appOrigins.join(),
      OIDC_ISSUER: provider.issuer,
      OIDC_CLIENT_ID: OIDC_CLIENT.clientId,
      OIDC_CLIENT_SECRET: OIDC_CLIENT.clientSecret,
    });
    const redirectUris = appOrigins.map((origin) => origin + SIGN_IN_REDIRECT_PATH);
    config.APP_REDIRECT_URIS = [...config.APP_REDIRECT_URIS, ...redirectUris];
    server = await startServer(config, overrides);
  } catch (error) {
    await provider.close();
    throw error;
  }
  return {
    ...server,
    url,
    async stop() {
      await provider.close();
      await server.stop();
    },
  };
}

import { generateKeyPair, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import Provider, { type Configuration } from 'oidc-provider';
import { createMemoryAdapter } from './memory-adapter';
import { FONT_MODULES_BY_PATH } from './page-styles';
import { renderAccountPage, renderErrorPage, resolveLanguage } from './pages';
import type { TestAccount } from './test-account';

export interface IdentityProviderOptions {
  /** 0 selects a free port. */
  port: number;
  /** The listening address, which is also the host of the issuer URL. */
  host: string;
  /** Replaces the issuer URL when a TLS proxy stands in front of the provider. */
  publicUrl?: string;
  clientId: string;
  clientSecret: string;
  /** The API's `/auth/callback` URLs. */
  redirectUris: string[];
  listAccounts(): TestAccount[] | Promise<TestAccount[]>;
}

export interface RunningIdentityProvider {
  issuer: string;
  close(): Promise<void>;
}

const INTERACTION_PATH = '/interaction/';
const LIFETIME_S = 3600;

async function createConfiguration(options: IdentityProviderOptions): Promise<Configuration> {
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: options.clientId,
        client_secret: options.clientSecret,
        redirect_uris: options.redirectUris,
      },
    ],
    claims: { openid: ['sub'], profile: ['name', 'roles', 'oid', 'groups', 'realm_access'] },
    clientBasedCORS: () => false,
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    interactions: { url: (_context, { uid }) => INTERACTION_PATH + uid },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: {
      AccessToken: LIFETIME_S,
      Grant: LIFETIME_S,
      IdToken: LIFETIME_S,
      Interaction: LIFETIME_S,
      Session: LIFETIME_S,
    },
    async findAccount(_context, accountId) {
      const account = (await options.listAccounts()).find(({ id }) => id === accountId);
      if (!account) return undefined;
      const { name, role, claims } = account;
      return {
        accountId,
        claims: () => ({ sub: accountId, name, roles: role ? [role] : [], ...claims }),
      };
    },
    // A company's own client needs no consent page.
    async loadExistingGrant({ oidc }) {
      const grant = new oidc.provider.Grant({
        clientId: options.clientId,
        accountId: oidc.session?.accountId,
      });
      grant.addOIDCScope('openid profile');
      await grant.save();
      return grant;
    },
    renderError(context, { error, error_description }) {
      context.type = 'html';
      context.body = renderErrorPage(
        resolveLanguage(context.query.ui_locales ?? context.get('Accept-Language')),
        error_description ?? error,
      );
    },
  };
}

function addPageRoutes(provider: Provider, { listAccounts }: IdentityProviderOptions): void {
  const moduleLoader = createRequire(import.meta.url);

  provider.use(async (context, next) => {
    const fontModule = FONT_MODULES_BY_PATH.get(context.path);
    if (!fontModule) return next();
    context.type = 'font/ttf';
    context.set('Cache-Control', 'max-age=86400');
    context.body = createReadStream(moduleLoader.resolve(fontModule));
  });

  provider.use(async (context, next) => {
    if (!context.path.startsWith(INTERACTION_PATH)) return next();
    const { req: request, res: response } = context;
    context.type = 'html';
    context.set('Cache-Control', 'no-store');
    try {
      const { params } = await provider.interactionDetails(request, response);
      const accounts = await listAccounts();
      const account = accounts.find(({ id }) => id === context.query.account);
      if (context.method === 'POST' && account) {
        const login = { accountId: account.id };
        context.status = 303;
        context.redirect(await provider.interactionResult(request, response, { login }));
      } else {
        context.body = renderAccountPage(resolveLanguage(params.ui_locales), accounts);
      }
    } catch (error) {
      context.status = 400;
      context.body = renderErrorPage(resolveLanguage(context.get('Accept-Language')), `${error}`);
    }
  });
}

/** Starts an OpenID Connect provider that signs in any listed account with one click. */
export async function startIdentityProvider(
  options: IdentityProviderOptions,
): Promise<RunningIdentityProvider> {
  const configuration = await createConfiguration(options);

  const server = createServer().listen(options.port, options.host);
  await once(server, 'listening');
  const issuer =
    options.publicUrl || `http://${options.host}:${(server.address() as AddressInfo).port}`;

  const provider = new Provider(issuer, configuration);
  provider.proxy = Boolean(options.publicUrl);
  addPageRoutes(provider, options);
  server.on('request', provider.callback());

  return {
    issuer,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

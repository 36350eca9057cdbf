import { spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { findFreePort, LOOPBACK_ADDRESS } from '../../../dev/scripts/ports';
import { TEST_ENVIRONMENT } from '../../../server/src/testing/test-server';
import { createTemporaryDirectory } from './operator';

/** The portal ignores `prompt=login` for this long after a login. */
export const LOGIN_REUSE_INTERVAL_S = 3;
const PORTAL_DIRECTORY = '/usr/share/lemonldap-ng/portal';

function buildConfiguration(issuer: string, directory: string) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const storageOptions = { Directory: directory, LockDirectory: directory };
  return {
    cfgNum: 1,
    cfgDate: 1,
    locationRules: {},
    key: 'test-cookie-key',
    portal: issuer,
    domain: LOOPBACK_ADDRESS,
    portalForceAuthnInterval: LOGIN_REUSE_INTERVAL_S,
    authentication: 'Demo',
    userDB: 'Same',
    passwordDB: 'Null',
    registerDB: 'Null',
    captcha_register_enabled: 0,
    captcha_mail_enabled: 0,
    whatToTrace: 'uid',
    globalStorage: 'Apache::Session::File',
    globalStorageOptions: storageOptions,
    persistentStorage: 'Apache::Session::File',
    persistentStorageOptions: storageOptions,
    macros: { role: "$uid eq 'dwho' ? 'courier' : $uid eq 'rtyler' ? 'supervisor' : 'staff'" },
    issuerDBOpenIDConnectActivation: 1,
    oidcServicePrivateKeySig: privateKey,
    oidcServicePublicKeySig: publicKey,
    oidcRPMetaDataExportedVars: { constancia: { name: 'cn', roles: 'role' } },
    oidcRPMetaDataOptionsExtraClaims: { constancia: { roles: 'roles' } },
    oidcRPMetaDataOptions: {
      constancia: {
        oidcRPMetaDataOptionsClientID: TEST_ENVIRONMENT.OIDC_CLIENT_ID,
        oidcRPMetaDataOptionsClientSecret: TEST_ENVIRONMENT.OIDC_CLIENT_SECRET,
        oidcRPMetaDataOptionsRedirectUris: `${TEST_ENVIRONMENT.PUBLIC_URL}/auth/callback`,
        oidcRPMetaDataOptionsIDTokenSignAlg: 'RS256',
        oidcRPMetaDataOptionsBypassConsent: 1,
        oidcRPMetaDataOptionsRequirePKCE: 1,
      },
    },
  };
}

/** Runs Debian's LemonLDAP::NG portal, with its demonstration accounts, and returns its issuer. */
export async function startLemonLdap() {
  const directory = await createTemporaryDirectory();
  const address = `${LOOPBACK_ADDRESS}:${await findFreePort()}`;
  const issuer = `http://${address}/`;
  const settingsPath = join(directory, 'lemonldap-ng.ini');
  await writeFile(
    join(directory, 'lmConf-1.json'),
    JSON.stringify(buildConfiguration(issuer, directory)),
  );
  await writeFile(
    settingsPath,
    `[all]
logger = Lemonldap::NG::Common::Logger::Std
logLevel = warn
[configuration]
type = File
dirName = ${directory}
[portal]
staticPrefix = /static
templateDir = ${PORTAL_DIRECTORY}/templates
languages = en
`,
  );
  const child = spawn(
    'plackup',
    ['--env', 'deployment', '--listen', address, `${PORTAL_DIRECTORY}/htdocs/index.psgi`],
    {
      env: { PATH: process.env.PATH, LLNG_DEFAULTCONFFILE: settingsPath },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  onTestFinished(() => void child.kill());
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  const requestMetadata = () =>
    fetch(`${issuer}.well-known/openid-configuration`).catch(() => null);
  await vi.waitUntil(() => child.exitCode !== null || requestMetadata(), 60_000);
  expect((await requestMetadata())?.status, log).toBe(200);
  return issuer;
}

import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { createHttpBrowser } from '../../dev/identity-provider/testing/http-browser';
import { createApiClient } from '../../server/src/testing/api-client';
import { startTestServer, TEST_ENVIRONMENT } from '../../server/src/testing/test-server';
import { createSignInAttempt } from '../integration/testing/sign-in-environment';
import { LOGIN_REUSE_INTERVAL_S, startLemonLdap } from './testing/lemonldap';

const MAX_PAGE_COUNT = 8;

it('signs three users of one phone in against LemonLDAP::NG, each with their own login', async () => {
  const server = await startTestServer({
    OIDC_ISSUER: await startLemonLdap(),
    OIDC_SCOPES: 'openid profile roles',
    LOG_LEVEL: 'warn',
  });
  onTestFinished(server.stop);
  const api = createApiClient(server.url);
  const browser = createHttpBrowser();

  /** Submits each of the provider's forms, and returns the query of the API's callback. */
  async function completeProviderPages(providerUrl: string, userName: string) {
    let url = providerUrl;
    let page = await browser.openUrl(url);
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      if (page.nextUrl?.startsWith(TEST_ENVIRONMENT.PUBLIC_URL))
        return new URL(page.nextUrl).search;
      url = page.nextUrl ?? new URL(/<form[^>]* action="([^"]*)"/.exec(page.html)[1], url).href;
      const hiddenInputs = [...page.html.matchAll(/<input[^>]*type="hidden"[^>]*>/g)];
      const form = Object.fromEntries(
        hiddenInputs.map(([input]) => [
          /name="([^"]*)"/.exec(input)[1],
          /value="([^"]*)"/.exec(input)?.[1] ?? '',
        ]),
      );
      page = page.nextUrl
        ? await browser.openUrl(url)
        : await browser.openUrl(url, 'POST', { ...form, user: userName, password: userName });
    }
    throw new Error(`No callback after pageCount=${MAX_PAGE_COUNT}: body=${page.html}`);
  }

  async function signIn(userName: string) {
    await sleep((LOGIN_REUSE_INTERVAL_S + 1) * 1000);
    const { authorizePath, codeVerifier } = createSignInAttempt();
    const providerUrl = await browser.followRedirect(server.url + authorizePath);
    const { headers } = await api.get(
      `/auth/callback${await completeProviderPages(providerUrl, userName)}`,
    );
    const { code, error } = Object.fromEntries(new URL(headers.get('Location')).searchParams);
    return error ?? (await api.post('/auth/session', { code, codeVerifier })).body.profile;
  }

  expect(await signIn('dwho')).toMatchObject({ id: 'dwho', name: 'Doctor Who', role: 'courier' });
  expect(await signIn('rtyler')).toMatchObject({ id: 'rtyler', role: 'supervisor' });
  expect(await signIn('msmith')).toBe('role_missing');
});

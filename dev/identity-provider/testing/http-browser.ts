/** Walks through the provider's pages over HTTP, keeping cookies between sign-ins as a phone does. */
export function createHttpBrowser() {
  const cookiesByName = new Map<string, string>();

  async function openUrl(url: string, method = 'GET', form?: Record<string, string>) {
    const response = await fetch(url, {
      method,
      redirect: 'manual',
      headers: { Cookie: [...cookiesByName.values()].join('; ') },
      body: form && new URLSearchParams(form),
    });
    for (const header of response.headers.getSetCookie()) {
      cookiesByName.set(header.split('=')[0], header.split(';')[0]);
    }
    const location = response.headers.get('Location');
    return { html: await response.text(), nextUrl: location && new URL(location, url).href };
  }

  async function followRedirect(url: string, method?: string, form?: Record<string, string>) {
    const { nextUrl, html } = await openUrl(url, method, form);
    if (!nextUrl) throw new Error(`Expected a redirect from url=${url}, received body=${html}`);
    return nextUrl;
  }

  /** Chooses the account on the provider's page, and returns the API's callback URL unopened. */
  async function chooseAccount(providerUrl: string, accountId: string) {
    const pageUrl = await followRedirect(providerUrl);
    const query = new URLSearchParams({ account: accountId });
    const resumeUrl = await followRedirect(`${pageUrl}?${query}`, 'POST');
    const { nextUrl, html } = await openUrl(resumeUrl);
    if (nextUrl) return nextUrl;
    // A change of account ends the previous one's session through a self-submitting form.
    const [, action, xsrf] = /action="([^"]+)".*name="xsrf" value="([^"]+)"/s.exec(html) ?? [];
    return followRedirect(await followRedirect(action, 'POST', { xsrf, logout: 'yes' }));
  }

  return { openUrl, followRedirect, chooseAccount };
}

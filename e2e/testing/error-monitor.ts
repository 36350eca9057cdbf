import type { BrowserContext } from '@playwright/test';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
// The line that Chromium itself logs for a failed request, with the status or the error's name.
const REQUEST_FAILURE_LINE = /^Failed to load resource: (?:.* status of (\d+)|net::(\w+))/;

/** Collects console errors, uncaught exceptions and requests that leave loopback. */
export function monitorErrors(context: BrowserContext) {
  const errors: { description: string; failureCode?: string }[] = [];
  const allowedFailureCodes = new Set<string | undefined>();

  function checkHost(url: string) {
    const { hostname } = new URL(url);
    if (hostname && !LOOPBACK_HOSTS.includes(hostname)) {
      errors.push({ description: `Request left loopback: ${url}` });
    }
  }

  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    errors.push({ description: `Uncaught exception: ${stack || message}` });
  });
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    // A line from the page's own code has arguments.
    const match = message.args().length === 0 ? REQUEST_FAILURE_LINE.exec(message.text()) : null;
    errors.push({
      description: `Console error: ${message.text()} (${message.location().url})`,
      failureCode: match?.[1] ?? match?.[2],
    });
  });

  return {
    /** Declares expected request failures, by HTTP status (409) or Chromium error ('ERR_FAILED'). */
    allowRequestFailures(...failureCodes: (number | string)[]) {
      for (const code of failureCodes) allowedFailureCodes.add(String(code));
    },
    listErrors: () =>
      errors
        .filter(({ failureCode }) => !allowedFailureCodes.has(failureCode))
        .map(({ description }) => description),
  };
}

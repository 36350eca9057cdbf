import type { NotificationType } from '@constancia/domain';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import type { DeviceSettings } from '../../dev/fakes/deviceSettings';
import { listTypedLines } from '../../dev/fakes/ringKeystrokes';
import { BUSINESS_TIME_ZONE } from '../../dev/seed/business-time';
import { monitorErrors } from './error-monitor';

export interface PhoneOptions extends BrowserContextOptions {
  device?: Partial<DeviceSettings>;
  /** Installs `page.clock` at this time, from which it keeps running. */
  clockTime?: string | number | Date;
}

/** Chromium drops the change event of a media query whose `matches` is read before the next frame. */
function preserveMediaQueryEvents() {
  const readMatches = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches')!.get!;
  Object.defineProperty(MediaQueryList.prototype, 'matches', {
    get() {
      return readMatches.call(matchMedia(this.media));
    },
  });
}

/** Opens the app, signed out, in a browser context of its own. */
export async function createPhone(
  browser: Pick<Browser, 'newContext'>,
  appUrl: string,
  options: PhoneOptions = {},
) {
  const { device, clockTime, ...contextOptions } = options;
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: BUSINESS_TIME_ZONE,
    ...contextOptions,
  });
  const errorMonitor = monitorErrors(context);
  await context.addInitScript(preserveMediaQueryEvents);
  const page = await context.newPage();
  if (clockTime !== undefined) await page.clock.install({ time: clockTime });
  await page.goto(appUrl);
  await page.waitForFunction(() => Boolean((window.frames[0] ?? window).simulator));
  /** The document that runs the app: the page's own, or the iframe's in a wide window. */
  const getAppFrame = () => page.frames().at(-1)!;

  const phone = {
    page,
    context,
    getAppFrame,
    ...errorMonitor,

    /** Chooses the account at the identity provider, without waiting for the outcome. */
    async submitSignIn(user: { id: string }) {
      const [popup] = await Promise.all([
        page.waitForEvent('popup'),
        getAppFrame().getByTestId('sign-in-button').click(),
      ]);
      // The popup closes itself as soon as the navigation ends.
      await Promise.all([
        popup.waitForEvent('close'),
        popup.locator(`[data-account-id="${user.id}"]`).click({ noWaitAfter: true }),
      ]);
    },

    /** Signs in from the sign-in or lock screen. */
    async signIn(user: { id: string }) {
      await phone.submitSignIn(user);
      await getAppFrame().getByTestId('sign-in-button').waitFor({ state: 'detached' });
    },

    /** Waits until the phone has stored at least `orderCount` of the courier's orders. */
    waitForOrders: (orderCount: number) =>
      getAppFrame().waitForFunction(
        (count) => window.simulator!.courierRoute.getState().orders.length >= count,
        orderCount,
      ),

    setDevice: (settings: Partial<DeviceSettings>) =>
      getAppFrame().evaluate(
        (values) => void window.simulator!.deviceSettings.setState(values),
        settings,
      ),

    /** Types `code` with real key events and the ring's settings, once the field has the focus. */
    async sendRingCode(code: string) {
      await getAppFrame()
        .locator('[data-testid="ring-scanner-input"]:focus')
        .waitFor({ state: 'attached' });
      const settings = await getAppFrame().evaluate(() =>
        window.simulator!.deviceSettings.getState(),
      );
      await page.keyboard.type(`${listTypedLines(code, settings).join('\n')}\n`);
    },

    /** Shows the QR codes together to the simulated camera, where the real decoder reads them. */
    async presentCodeToCamera(...codes: string[]) {
      await getAppFrame().waitForFunction(() => document.querySelector('video')?.videoWidth);
      await getAppFrame().evaluate(
        (values) => window.simulator!.presentCodeToCamera(...values),
        codes,
      );
    },

    advanceIdleTime: (durationMs: number) =>
      getAppFrame().evaluate((value) => window.simulator!.advanceIdleTime(value), durationMs),

    /** Resolves when the task ends. Its signal aborts after `timeLimitMs`, as on iOS's expiry. */
    runBackgroundTask: (timeLimitMs?: number) =>
      getAppFrame().evaluate((value) => window.simulator!.runBackgroundTask(value), timeLimitMs),

    emitPush: (type: NotificationType) =>
      getAppFrame().evaluate((value) => window.simulator!.emitPush(value), type),

    /** Returns the biometric prompts, local notifications and opened links since the last load. */
    listSystemEvents: () =>
      getAppFrame().evaluate(() => window.simulator!.systemEvents.getState().events),

    /** Returns the feedback that the app has played since the previous call. */
    takeSounds: () => getAppFrame().evaluate(() => window.simulator!.takeSounds()),

    /** Chooses `date` in the open date picker. */
    async pickDate(date: string) {
      const header = getAppFrame().getByTestId(/^date-picker-month-/);
      const day = getAppFrame().getByTestId(`date-picker-day-${date}`);
      await header.waitFor();
      while (!(await day.isVisible())) {
        const month = (await header.getAttribute('data-testid'))!.slice(-7);
        await header
          .getByRole('button')
          .nth(date < month ? 0 : 1)
          .click();
      }
      await day.click();
    },
  };
  if (device) await phone.setDevice(device);
  return phone;
}
export type Phone = Awaited<ReturnType<typeof createPhone>>;

import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Frame, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };
const QUIET_PERIOD_MS = 150;
const MAX_SETTLE_MS = 1500;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const DEFAULT_VARIANTS = VIEWPORTS.flatMap((viewport) =>
  ['en', 'es'].flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      id: `${language}-${colorScheme}-${viewport.width}`,
      language,
      colorScheme,
      viewport,
      fontScale: 1,
    })),
  ),
);
// Its id shares no trait with the others, so only a filter that names it selects it.
const LARGE_TEXT_VARIANT = {
  id: 'large-text',
  language: 'es',
  colorScheme: 'light',
  viewport: { width: 360, height: 740 },
  fontScale: 2,
} as const;
const ALL_VARIANTS = [...DEFAULT_VARIANTS, LARGE_TEXT_VARIANT];
type Variant = (typeof ALL_VARIANTS)[number];

/** SCREENSHOT_VARIANTS lists alternatives, each a set of traits: `en-light-390,es-320`. */
function listVariants() {
  const filter = process.env.SCREENSHOT_VARIANTS;
  if (!filter) return DEFAULT_VARIANTS;
  const variants = ALL_VARIANTS.filter(({ id }) =>
    filter
      .split(',')
      .some((traits) => traits.split('-').every((trait) => id.split('-').includes(trait))),
  );
  if (variants.length > 0) return variants;
  throw new Error(
    `SCREENSHOT_VARIANTS=${filter} matches none of ${ALL_VARIANTS.map(({ id }) => id).join(', ')}`,
  );
}

/** Waits until images have loaded and the DOM is quiet. An endless animation ends it by timeout. */
async function waitForStableScreen(page: Page | Frame) {
  const deadlineMs = Date.now() + MAX_SETTLE_MS;
  const readState = () =>
    page.evaluate(() => ({
      html: document.body.innerHTML,
      isLoaded: [...document.images].every((image) => image.complete || !image.checkVisibility()),
    }));
  // Polls from outside the page, whose own timers a test may have paused.
  for (let state = await readState(); Date.now() < deadlineMs;) {
    await page.waitForTimeout(QUIET_PERIOD_MS);
    const previousHtml = state.html;
    state = await readState();
    if (state.isLoaded && state.html === previousHtml) return;
  }
}

/** Changes the device's settings, which the app follows while the user has saved no choice. */
async function applyVariant(page: Page, { language, colorScheme, viewport, fontScale }: Variant) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((value) => {
    Object.defineProperties(navigator, {
      language: { value, configurable: true },
      languages: { value: [value], configurable: true },
    });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
  await page.evaluate((values) => void window.simulator?.deviceSettings.setState(values), {
    fontScale,
  });
  await waitForStableScreen(page);
}

async function checkAccessibility(page: Page, label: string) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .exclude('.dev-ui')
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
    );
  expect.soft(findings, `Serious or critical axe findings in ${label}`).toEqual([]);
}

/**
 * Writes screenshots/<name>.<language>-<scheme>-<width>.png for each variant, and fails the test on
 * a serious or critical axe finding. The page ends in English, light and 390 wide.
 */
export async function captureScreen(page: Page, name: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  const checkedAppearances = new Set<string>();
  for (const variant of listVariants()) {
    await applyVariant(page, variant);
    const fileName = `${name}.${variant.id}.png`;
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${fileName}`,
      style: '.dev-ui { display: none !important; }',
    });
    // The language changes neither roles nor contrast.
    const appearance = `${variant.colorScheme}-${variant.viewport.width}`;
    if (!checkedAppearances.has(appearance)) await checkAccessibility(page, fileName);
    checkedAppearances.add(appearance);
  }
  await applyVariant(page, ALL_VARIANTS[0]!);
}

/** Writes screenshots/<name>.<scheme>.png of a wide window, which has the frame and the panel. */
export async function captureWideScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableScreen(page.frames().at(-1)!);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.png` });
  }
}

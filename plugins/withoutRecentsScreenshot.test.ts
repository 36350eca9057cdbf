import { expect, it } from 'vitest';
import withoutRecentsScreenshot from './withoutRecentsScreenshot';

async function applyPlugin(contents) {
  const config = withoutRecentsScreenshot({ name: 'Constancia', slug: 'constancia' });
  const result = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { contents, language: 'kt' },
  });
  return result.modResults.contents;
}

it('adds its statement to the end of onCreate, once', async () => {
  const contents = await applyPlugin('  override fun onCreate() {\n    super.onCreate(null)\n  }');
  expect(contents).toMatch(/super\.onCreate.*setRecentsScreenshotEnabled\(false\).*\n {2}}$/s);
  expect(await applyPlugin(contents)).toBe(contents);
});

it('fails the build when the activity has no onCreate', async () => {
  await expect(applyPlugin('class MainActivity')).rejects.toThrow('Failed to match');
});

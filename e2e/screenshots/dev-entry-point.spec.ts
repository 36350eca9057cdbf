import { captureWideScreen } from '../testing/capture-screen';
import { expect, test } from './fixtures';

test('the frame and the panel', async ({ seed, openPhone }) => {
  const { page, getAppFrame } = await openPhone(seed.ana, {
    viewport: { width: 1320, height: 900 },
  });
  await getAppFrame().getByText('En route').first().click();
  await expect(getAppFrame().getByRole('button', { name: 'Open in maps' })).toBeVisible();
  await captureWideScreen(page, 'dev-panel');
});

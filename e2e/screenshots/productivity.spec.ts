import { captureScreen, test } from './fixtures';

test('productivity', async ({ seed, team, openPhone }) => {
  for (const [courier, name] of [
    [seed.ana, 'productivity'],
    [team.courier, 'productivity-empty'],
  ] as const) {
    const { page } = await openPhone(courier);
    await page.getByRole('tab', { name: 'Productivity' }).click();
    await page.getByTestId('daily-goal').waitFor();
    await captureScreen(page, name);
  }
});

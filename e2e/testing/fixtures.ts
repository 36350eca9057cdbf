import { test as baseTest, expect } from '@playwright/test';
import { createPhone, type Phone, type PhoneOptions } from './phone';
import { createRouteTeamFixture, type RouteTeamFixture } from './route-fixture';
import { startTestStack, type TestStack } from './test-stack';

interface TestFixtures {
  /** The worker's server. Changes to its clock and its `config` end with the test. */
  server: TestStack;
  /** A zone with two couriers and a supervisor that no other test uses. */
  team: RouteTeamFixture;
  /** Opens the app on a new phone and signs `user` in, unless `user` is null. */
  openPhone(user: { id: string } | null, options?: PhoneOptions): Promise<Phone>;
}

export const test = baseTest.extend<TestFixtures, { stack: TestStack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, use) => {
      const stack = await startTestStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  async server({ stack }, use) {
    const initialConfig = { ...stack.config };
    await use(stack);
    for (const name of Object.keys(stack.config)) Reflect.deleteProperty(stack.config, name);
    Object.assign(stack.config, initialConfig);
    stack.setTime(null);
  },

  team: async ({ server }, use) => use(await createRouteTeamFixture(server)),

  async openPhone({ browser, server }, use) {
    const phones: Phone[] = [];
    await use(async (user, options) => {
      const phone = await createPhone(browser, server.appUrl, options);
      phones.push(phone);
      if (user) await phone.signIn(user);
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.listErrors());
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(errors, 'Console errors and requests that left loopback').toEqual([]);
  },
});

export { expect };

import { COURIERS, SUPERVISORS } from '../../dev/seed/organization';
import { seedDatabase } from '../../dev/seed/seed-database';
import { test as baseTest } from '../testing/fixtures';

const SEED_USERS = { ...COURIERS, ...SUPERVISORS };

export const test = baseTest.extend<object, { seed: typeof SEED_USERS }>({
  /** Loads the development seed into the worker's database, once, and provides its users. */
  seed: [
    async ({ stack }, use) => {
      await seedDatabase(stack, new Date());
      await use(SEED_USERS);
    },
    { scope: 'worker' },
  ],
});

export { captureScreen } from '../testing/capture-screen';
export { expect } from '../testing/fixtures';

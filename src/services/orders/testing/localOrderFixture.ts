import { buildOrderSearchText, type SyncedOrder } from '@constancia/domain';
import { buildLocalOrder } from '../localOrder';
import { createOrderFixture, createProfileFixture } from '../../testing/fixtures';

export const TODAY = '2027-01-07';

type Overrides = Partial<Omit<SyncedOrder, 'customer'>> & {
  customer?: Partial<SyncedOrder['customer']>;
};

export function createLocalOrder(id: string, { customer, ...overrides }: Overrides = {}) {
  const content = createOrderFixture({
    id,
    dueDate: TODAY,
    statusChangedAt: '2027-01-01T12:00:00Z',
    ...overrides,
  });
  Object.assign(content.customer, customer);
  const searchText = buildOrderSearchText(content.receiptNumber, content.customer);
  return buildLocalOrder({ content, searchText }, [], createProfileFixture(), TODAY);
}

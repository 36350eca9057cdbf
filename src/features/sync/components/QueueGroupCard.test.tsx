import { fireEvent, render, screen } from '@testing-library/react-native';
import { createSessionFixture } from '../../../store/testing/sessionFixture';
import { groupOutboxItems } from '../queueGroups';
import { QueueGroupCard } from './QueueGroupCard';

const createItemFixture = (overrides = {}) => ({
  id: 'item-1',
  kind: 'delivery',
  orderId: 'order-1',
  payload: {},
  subject: { receiptNumber: 'S001-1', customerName: 'Ana Muñoz', address: 'Jr. Risso 318' },
  state: 'queued',
  attempts: 0,
  nextAttemptAtMs: null,
  lastError: null,
  createdAt: '2027-01-07T15:00:00Z',
  ...overrides,
});

const createFileFixture = (path, overrides = {}) =>
  createItemFixture({ id: path, kind: 'photo', payload: { path }, ...overrides });

function renderGroup(items) {
  const { session, wrapper } = createSessionFixture();
  render(<QueueGroupCard group={groupOutboxItems(items)[0]} />, { wrapper });
  return session;
}

it('groups by order, with failures first and otherwise oldest first', () => {
  const groups = groupOutboxItems([
    createItemFixture({ orderId: 'order-1' }),
    createItemFixture({ orderId: 'order-2' }),
    createItemFixture({ orderId: 'order-3' }),
    createFileFixture('a.jpg', { orderId: 'order-3', state: 'flagged' }),
  ]);
  expect(groups.map(({ key }) => key)).toEqual(['order-3', 'order-1', 'order-2']);
});

it('names what is waiting, and offers no way to discard it', () => {
  renderGroup([
    createItemFixture(),
    ...['a.json', 'b.jpg', 'c.jpg'].map((path) => createFileFixture(path)),
  ]);
  expect(screen.getByText('Waiting')).toBeVisible();
  for (const expectedText of ['Delivery', 'Signature', 'Photo × 2']) {
    // The badge's icon is one private-use character.
    expect(screen.getByText(new RegExp(`^\\p{Co} ${expectedText}$`, 'u'))).toBeVisible();
  }
  expect(screen.queryByRole('button')).toBeNull();
});

it("shows a failing photo's reason, attempts and next retry, and retries it", () => {
  const session = renderGroup([
    createFileFixture('a.jpg'),
    createFileFixture('b.jpg', {
      attempts: 2,
      lastError: 'internal_error',
      nextAttemptAtMs: Date.parse('2027-01-07T15:02:30Z'),
    }),
  ]);
  for (const expectedText of [
    'The server had a problem.',
    '2 attempts',
    'Next retry at 15:02:30',
  ]) {
    expect(screen.getByText(expectedText)).toBeVisible();
  }
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(session.sync.retryOutboxItem).toHaveBeenCalledWith('b.jpg');
});

it('never shows an unknown error code', () => {
  renderGroup([createItemFixture({ state: 'refused', attempts: 1, lastError: '<html>' })]);
  expect(screen.getByText('Something went wrong. Try again.')).toBeVisible();
  expect(screen.queryByText(/html/)).toBeNull();
});

it('allows dismissing a superseded route start, but not beside a held delivery', () => {
  const routeStart = createItemFixture({ kind: 'status', state: 'superseded' });
  renderGroup([
    routeStart,
    createItemFixture({ id: 'item-2', state: 'held', lastError: 'order_conflict' }),
  ]);
  expect(screen.getByText('Order reassigned, waiting for review')).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();

  const session = renderGroup([routeStart]);
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(session.sync.dismissOutboxItem).toHaveBeenCalledWith('item-1');
});

it('does not call a delivery that needs approval reassigned', () => {
  renderGroup([createItemFixture({ state: 'held', lastError: 'approval_required' })]);
  expect(screen.getByText('Uploaded. It counts once a supervisor accepts it.')).toBeVisible();
});

it("lists a bulk write's skipped receipts by cause", () => {
  const skippedRecords = Array.from({ length: 8 }, (_, index) => ({
    id: `o${index}`,
    receiptNumber: `R${index}`,
    cause: index < 7 ? 'order_conflict' : 'invalid_transition',
  }));
  renderGroup([
    createItemFixture({
      kind: 'bulk_assignment',
      state: 'superseded',
      skippedRecords,
      payload: { orderIds: Array(9) },
    }),
  ]);
  expect(screen.getByText(/^7 left unchanged · The order was reassigned/)).toBeVisible();
  expect(screen.getByText('Partly applied')).toBeVisible();
  expect(screen.queryByText(/R6/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Show all receipts' }));
  expect(screen.getByText(/R5\sR6$/)).toBeVisible();
});

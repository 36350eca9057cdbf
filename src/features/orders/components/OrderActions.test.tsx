import { fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { createOrderFixture } from '../../../services/testing/fixtures';
import { createSessionFixture } from '../../../store/testing/sessionFixture';
import { OrderActions } from './OrderActions';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ navigate: mockNavigate }),
}));
jest.mock('../../../hooks/useVisitQuery', () => ({ useVisitQuery: jest.fn() }));

const DRAFT = { kind: 'proof', id: 'draft-1', scans: [{ order: { id: 'order-1' } }] };
const DELIVERY = {
  kind: 'delivery',
  orderId: 'order-1',
  outcomeState: 'applied',
  reviewState: 'none',
  reviewReasons: [],
};
const REPORTED_DELIVERY = {
  ...DELIVERY,
  outcomeState: 'not_applied',
  reviewState: 'pending',
  reviewReasons: ['mistake_reported'],
};

function renderActions(orderValues, { drafts = [], visits = [] }) {
  useVisitQuery.mockReturnValue({ data: visits });
  const { session, wrapper } = createSessionFixture();
  session.capture = { drafts: createStore(() => ({ drafts })) };
  render(<OrderActions order={createOrderFixture({ id: 'order-1', ...orderValues })} />, {
    wrapper,
  });
}

it.each([
  [{ status: 'pending' }, ['Incident', 'Start route', 'Deliver'], {}],
  [{ status: 'en_route' }, ['Incident', 'Deliver'], {}],
  [{ status: 'pending', proofIssue: 'in_review' }, [], {}],
  [{ status: 'delivered' }, ['Report a mistake'], { visits: [DELIVERY] }],
  [{ status: 'delivered', proofIssue: 'in_review' }, [], { visits: [REPORTED_DELIVERY] }],
  [{ status: 'rejected' }, ['Deliver anyway'], {}],
  [{ status: 'rescheduled' }, ['Deliver anyway'], {}],
  [{ status: 'cancelled' }, [], {}],
  [{ status: 'cancelled' }, ['Continue proof'], { drafts: [DRAFT] }],
])('offers an order with %o the actions %o', (orderValues, expectedLabels, records) => {
  renderActions(orderValues, records);
  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Open in maps', ...expectedLabels]);
});

it.each([
  ['Deliver', ['Scan', { orderId: 'order-1' }], []],
  ['Continue proof', ['Proof', { orderId: 'order-1', draftId: 'draft-1' }, { pop: true }], [DRAFT]],
])('"%s" navigates with %o', (name, expectedArguments, drafts) => {
  renderActions({}, { drafts });
  fireEvent.press(screen.getByRole('button', { name }));
  expect(mockNavigate).toHaveBeenLastCalledWith(...expectedArguments);
});

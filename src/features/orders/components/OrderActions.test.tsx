import { fireEvent, render, screen } from '@testing-library/react-native';
import { createOrderFixture } from '../../../services/testing/fixtures';
import { useHasProofDraft } from '../../../store/captureHooks';
import { createSessionFixture } from '../../../store/testing/sessionFixture';
import { OrderActions } from './OrderActions';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ navigate: mockNavigate }),
}));
jest.mock('../../../store/captureHooks', () => ({ useHasProofDraft: jest.fn() }));

function renderActions(status, hasDraft = false) {
  useHasProofDraft.mockReturnValue(hasDraft);
  const { wrapper } = createSessionFixture();
  render(<OrderActions order={createOrderFixture({ id: 'order-1', status })} />, { wrapper });
}

it.each([
  ['pending', ['Open in maps', 'Incident', 'Start route', 'Deliver']],
  ['en_route', ['Open in maps', 'Incident', 'Deliver']],
  ['delivered', ['Open in maps']],
  ['rejected', ['Open in maps']],
  ['rescheduled', ['Open in maps']],
])('offers only the legal actions for status=%s', (status, expectedLabels) => {
  renderActions(status);
  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(expectedLabels);
});

it.each([
  [false, 'Deliver', 'Scan'],
  [true, 'Continue proof', 'Proof'],
])('with hasDraft=%s, "%s" opens %s', (hasDraft, name, expectedRoute) => {
  renderActions('pending', hasDraft);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(mockNavigate).toHaveBeenLastCalledWith(expectedRoute, { orderId: 'order-1' });
});

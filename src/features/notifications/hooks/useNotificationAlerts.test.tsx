import { renderHook } from '@testing-library/react-native';
import { displayToast } from '../../../store/toast';
import { createSessionFixture } from '../../../store/testing/sessionFixture';
import { useNotificationAlerts } from './useNotificationAlerts';

const mockNavigation = { navigate: jest.fn() };
jest.mock('@react-navigation/native', () => ({ useNavigation: () => mockNavigation }));
jest.mock('../../../store/toast', () => ({ displayToast: jest.fn() }));

const NOTIFICATION = {
  id: 'notification-1',
  orderId: 'order-1',
  title: 'Nueva orden asignada',
  content: { event: 'order_assigned', receiptNumber: 'S001-1', address: 'Jr. Risso 318' },
};

function receiveNotification({
  isForeground,
  localOrderIds = ['order-1'],
  notification = NOTIFICATION,
}) {
  const localNotifications = {
    requestPermission: async () => true,
    scheduleNotification: jest.fn(async () => {}),
    onNotificationPress: jest.fn(),
  };
  const { session, stores, emitEvent, wrapper } = createSessionFixture({
    platform: {
      localNotifications,
      appLifecycle: { isForeground: () => isForeground },
      feedback: { playFeedback() {} },
    },
  });
  stores.orders.setState({ orderById: new Map(localOrderIds.map((id) => [id, { id }])) });
  stores.notifications.setState([NOTIFICATION], true);
  renderHook(useNotificationAlerts, { wrapper });
  emitEvent({ type: 'notification_received', notification });
  return { session, localNotifications };
}

beforeEach(() => jest.clearAllMocks());

it("shows a toast in the app's language, which opens the order and marks it read", () => {
  const { session, localNotifications } = receiveNotification({ isForeground: true });
  const [toast] = jest.mocked(displayToast).mock.lastCall;
  expect(toast).toMatchObject({ title: 'New order assigned', message: 'S001-1 · Jr. Risso 318' });
  expect(localNotifications.scheduleNotification).not.toHaveBeenCalled();

  toast.onPress();
  expect(mockNavigation.navigate).toHaveBeenCalledWith('OrderDetail', { orderId: 'order-1' });
  expect(session.sync.markNotificationsRead).toHaveBeenCalledWith(['notification-1']);
});

it('shows a system notification in the background, which opens the order', () => {
  const { localNotifications } = receiveNotification({ isForeground: false });
  expect(displayToast).not.toHaveBeenCalled();
  expect(localNotifications.scheduleNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'New order assigned', orderId: 'order-1' }),
  );

  const [handlePress] = localNotifications.onNotificationPress.mock.lastCall;
  handlePress('order-1');
  expect(mockNavigation.navigate).toHaveBeenCalledWith('OrderDetail', { orderId: 'order-1' });
});

it('opens the inbox when the order has left the courier', () => {
  receiveNotification({ isForeground: true, localOrderIds: [] });
  jest.mocked(displayToast).mock.lastCall[0].onPress();
  expect(mockNavigation.navigate).toHaveBeenCalledWith('Notifications');
});

it("shows the server's own text for a notification that this version does not know", () => {
  const notification = { ...NOTIFICATION, body: 'Lee el medidor', content: { event: 'reading' } };
  receiveNotification({ isForeground: true, notification });
  expect(jest.mocked(displayToast).mock.lastCall[0].message).toBe('Lee el medidor');
});

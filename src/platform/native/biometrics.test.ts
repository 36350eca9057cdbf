import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');

it.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with hardware=%s and enrolment=%s, availability is %s',
  async (hardware, enrolled, expected) => {
    hasHardwareAsync.mockResolvedValue(hardware);
    isEnrolledAsync.mockResolvedValue(enrolled);
    expect(await biometrics.isAvailable()).toBe(expected);
  },
);

it.each([
  [undefined, 'passed'],
  ['not_enrolled', 'unavailable'],
  ['not_available', 'unavailable'],
  ['passcode_not_set', 'unavailable'],
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['lockout', 'locked_out'],
  ['authentication_failed', 'failed'],
  ['missing_usage_description', 'failed'],
])('maps error=%s to %s, and never accepts the passcode', async (error, expected) => {
  const labels = { promptMessage: 'Confirma la entrega', cancelLabel: 'Cancelar' };
  authenticateAsync.mockResolvedValue({ success: !error, error });
  expect(await biometrics.authenticate(labels)).toBe(expected);
  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    ...labels,
    disableDeviceFallback: true,
  });
});

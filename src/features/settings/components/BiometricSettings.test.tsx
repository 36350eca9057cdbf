import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { createSessionFixture } from '../../../store/testing/sessionFixture';
import { BiometricSettings } from './BiometricSettings';

it.each([
  [false, 'passed', true],
  [false, 'cancelled', false],
  [false, 'unavailable', false],
  [true, 'passed', false],
  [true, 'failed', true],
  [true, 'unavailable', false],
])(
  'changes biometricEnabled=%s with the result %s to %s',
  async (biometricEnabled, result, expectedValue) => {
    const biometrics = {
      isAvailable: async () => result !== 'unavailable',
      authenticate: async () => result,
    };
    const { stores, wrapper } = createSessionFixture({ platform: { biometrics } });
    stores.settings.setState({ biometricEnabled });
    render(<BiometricSettings />, { wrapper });

    await fireEventAsync.press(screen.getByRole('switch', { name: 'Biometric check' }));
    expect(stores.settings.getState().biometricEnabled).toBe(expectedValue);
    expect(screen.getByRole('switch', { checked: expectedValue })).toBeVisible();
  },
);

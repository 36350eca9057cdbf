import { renderHook } from '@testing-library/react-native';
import { displayToast } from '../store/toast';
import { createSessionFixture } from '../store/testing/sessionFixture';
import { useSensitiveOperationGuard } from './useSensitiveOperationGuard';

jest.mock('../store/toast', () => ({ displayToast: jest.fn() }));

function renderGuard(biometricEnabled, authenticate) {
  const { stores, wrapper } = createSessionFixture({ platform: { biometrics: { authenticate } } });
  stores.settings.setState({ biometricEnabled });
  return renderHook(useSensitiveOperationGuard, { wrapper }).result.current;
}

beforeEach(() => jest.clearAllMocks());

it('proceeds without a prompt while the option is off', async () => {
  const authenticate = jest.fn();
  expect(await renderGuard(false, authenticate)()).toBe(true);
  expect(authenticate).not.toHaveBeenCalled();
});

it.each([
  ['passed', true],
  ['unavailable', true],
  ['cancelled', false],
  ['failed', false],
  ['locked_out', false],
])('maps the result %s to %s, and explains a refusal', async (result, expectedDecision) => {
  expect(await renderGuard(true, async () => result)()).toBe(expectedDecision);
  expect(displayToast).toHaveBeenCalledTimes(expectedDecision ? 0 : 1);
});

it('refuses when the prompt throws', async () => {
  expect(await renderGuard(true, () => Promise.reject(new Error('No activity')))()).toBe(false);
});

import { requireNativeModule } from 'expo';
import { createSystemClock } from './systemClock';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

it('reads the native boot clock on each call', () => {
  const getElapsedTimeMs = jest.fn().mockReturnValueOnce(1000).mockReturnValueOnce(901_000);
  requireNativeModule.mockReturnValue({ getElapsedTimeMs });
  const { getMonotonicTimeMs } = createSystemClock();
  expect([getMonotonicTimeMs(), getMonotonicTimeMs()]).toEqual([1000, 901_000]);
  expect(requireNativeModule).toHaveBeenCalledWith('BootClock');
});

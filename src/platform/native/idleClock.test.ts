import { requireNativeModule } from 'expo';
import { createIdleClock } from './idleClock';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

it('reads the native boot clock on each call', () => {
  const getElapsedTimeMs = jest.fn().mockReturnValueOnce(1000).mockReturnValueOnce(901_000);
  requireNativeModule.mockReturnValue({ getElapsedTimeMs });
  const { getMonotonicTimeMs } = createIdleClock();
  expect([getMonotonicTimeMs(), getMonotonicTimeMs()]).toEqual([1000, 901_000]);
  expect(requireNativeModule).toHaveBeenCalledWith('BootClock');
});

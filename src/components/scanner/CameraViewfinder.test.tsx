import { render, screen } from '@testing-library/react-native';
import { CameraViewfinder } from './CameraViewfinder';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
const mockCapture = { codes: { isRouteCode: () => true } };
jest.mock('../../store/captureHooks', () => ({ useCapture: () => mockCapture }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the raw payload once per code, to the current handler, until it unmounts', () => {
  const [firstHandler, secondHandler] = [jest.fn(), jest.fn()];
  render(<CameraViewfinder onCode={firstHandler} />);
  const { onBarcodeScanned } = screen.root.props;
  for (let frameIndex = 0; frameIndex < 100; frameIndex++) {
    onBarcodeScanned({ raw: 'tel:123', data: '123' });
    jest.advanceTimersByTime(100);
  }
  screen.rerender(<CameraViewfinder onCode={secondHandler} />);
  onBarcodeScanned({ data: 'GN2' });
  screen.unmount();
  onBarcodeScanned({ data: 'GN3' });

  expect(firstHandler.mock.calls).toEqual([['tel:123']]);
  expect(secondHandler.mock.calls).toEqual([['GN2']]);
});

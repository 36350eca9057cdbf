import { act, renderHook } from '@testing-library/react-native';
import { usePhotoCapture } from './usePhotoCapture';

const mockAddPhoto = jest.fn();
jest.mock('../store/captureHooks', () => ({ useCapture: () => ({ addPhoto: mockAddPhoto }) }));

it('lists a new photo only once its draft is stored', async () => {
  let resolveAddPhoto;
  mockAddPhoto.mockReturnValue(new Promise((resolve) => (resolveAddPhoto = resolve)));
  const { result, rerender } = renderHook(usePhotoCapture, { initialProps: ['a.jpg'] });
  act(() => void result.current.takePhoto('d1'));

  rerender(['a.jpg', 'b.jpg']);
  expect(result.current).toMatchObject({ storedPaths: ['a.jpg'], isCapturing: true });

  await act(async () => resolveAddPhoto('captured'));
  expect(result.current).toMatchObject({ storedPaths: ['a.jpg', 'b.jpg'], isCapturing: false });
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import { DraftPhotos } from './DraftPhotos';

const mockAddPhoto = jest.fn();
jest.mock('../store/captureHooks', () => ({ useCapture: () => ({ addPhoto: mockAddPhoto }) }));
jest.mock('../store/PlatformContext', () => ({ usePlatform: () => ({}) }));
jest.mock('./evidence/PhotoTile', () => ({ PhotoTile: () => null }));

const buildPhotos = (photoPaths) => (
  <DraftPhotos
    draftId="d1"
    photoPaths={photoPaths}
    isCapturing={false}
    onCapturingChange={() => {}}
  />
);

it('shows a new photo only once its draft is stored', async () => {
  let resolveAddPhoto;
  mockAddPhoto.mockReturnValue(new Promise((resolve) => (resolveAddPhoto = resolve)));
  render(buildPhotos(['a.jpg', 'b.jpg']));
  fireEvent.press(screen.getByTestId('add-photo'));

  screen.rerender(buildPhotos(['a.jpg', 'b.jpg', 'c.jpg']));
  expect(screen.getAllByTestId('remove-photo')).toHaveLength(2);
  expect(screen.getByTestId('add-photo')).toBeOnTheScreen();

  await act(async () => resolveAddPhoto('captured'));
  expect(screen.getAllByTestId('remove-photo')).toHaveLength(3);
  expect(screen.queryByTestId('add-photo')).toBeNull();
});

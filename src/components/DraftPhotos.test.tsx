import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import { addPhoto } from '../services/capture/draftPhotos';
import { DraftPhotos } from './DraftPhotos';

jest.mock('../services/capture/draftPhotos', () => ({ addPhoto: jest.fn() }));
jest.mock('../store/captureHooks', () => ({ useCapture: () => ({}) }));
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
  addPhoto.mockReturnValue(new Promise((resolve) => (resolveAddPhoto = resolve)));
  render(buildPhotos(['a.jpg', 'b.jpg']));
  fireEvent.press(screen.getByTestId('add-photo'));

  screen.rerender(buildPhotos(['a.jpg', 'b.jpg', 'c.jpg']));
  expect(screen.getAllByTestId('remove-photo')).toHaveLength(2);
  expect(screen.getByTestId('add-photo')).toBeOnTheScreen();

  await act(async () => resolveAddPhoto('captured'));
  expect(screen.getAllByTestId('remove-photo')).toHaveLength(3);
  expect(screen.queryByTestId('add-photo')).toBeNull();
});

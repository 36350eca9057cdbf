import { createAudioPlayer } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { createFeedback } from './feedback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics');

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const player = { seekTo: jest.fn(), play: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  createAudioPlayer.mockReturnValue(player);
});

it('rewinds and reuses the player of a sound', async () => {
  const feedback = createFeedback();
  feedback.playFeedback('success', { withSound: true });
  feedback.playFeedback('success', { withSound: true });
  await flushPromises();
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

it('only vibrates when sound is off', async () => {
  createFeedback().playFeedback('error', { withSound: false });
  await flushPromises();
  expect(notificationAsync).toHaveBeenCalledWith('error');
  expect(player.play).not.toHaveBeenCalled();
});

it('plays the sound when the vibrator fails', async () => {
  notificationAsync.mockRejectedValue(new Error('No vibrator'));
  createFeedback().playFeedback('warning', { withSound: true });
  await flushPromises();
  expect(player.play).toHaveBeenCalledTimes(1);
});

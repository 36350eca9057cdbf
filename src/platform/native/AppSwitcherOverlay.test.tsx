import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { AppSwitcherOverlay } from './AppSwitcherOverlay';

it('covers the app on iOS while it is not active', () => {
  render(<AppSwitcherOverlay />);
  expect(screen.toJSON()).toBeNull();
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  const coveredStates = ['inactive', 'background', 'active'].filter((state) => {
    act(() => emitState?.(state));
    return screen.toJSON() !== null;
  });
  expect(coveredStates).toEqual(Platform.select({ ios: ['inactive', 'background'], android: [] }));
});

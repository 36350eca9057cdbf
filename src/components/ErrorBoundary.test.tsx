import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppearanceProvider } from '../store/AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

it('hides the technical message of a render error, and mounts the children again on restart', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Screen = jest.fn(() => {
    throw new Error('Cannot read property of undefined');
  });
  render(
    <AppearanceProvider language="es" themePreference="light" userRole={null}>
      <ErrorBoundary>
        <Screen />
      </ErrorBoundary>
    </AppearanceProvider>,
  );
  expect(screen.getByText('Algo salió mal')).toBeVisible();
  expect(screen.queryByText(/undefined/)).toBeNull();

  Screen.mockImplementation(() => <Text>Órdenes</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Reiniciar la app' }));
  expect(screen.getByText('Órdenes')).toBeVisible();
});

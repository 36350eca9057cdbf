import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

it('ignores the inactive state and reports each change once', () => {
  const handler = jest.fn();
  appLifecycle.onForegroundChange(handler);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active', 'inactive', 'background', 'background', 'active'].forEach(emitState);
  expect(handler.mock.calls).toEqual([[false], [true]]);
});

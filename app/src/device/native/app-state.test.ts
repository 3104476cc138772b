import { AppState } from 'react-native';
import { appState } from './app-state';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('reports the status %s as %s', (status, expectedState) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appState.subscribe(listener);

  addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

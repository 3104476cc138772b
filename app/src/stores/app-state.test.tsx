import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createTestDevice } from '../../test/device';
import { API_URL } from '../../test/scripted-api';
import { useForegroundStore } from './app-state';
import { ServicesProvider } from './ServicesProvider';

async function renderCounter() {
  const device = createTestDevice();
  const counter = createStore(() => 0);
  const wrapper = ({ children }) => (
    <ServicesProvider device={device} config={{ apiUrl: API_URL }}>
      {children}
    </ServicesProvider>
  );
  const useCounter = () => useForegroundStore(counter.subscribe, counter.getState);
  const { result } = renderHook(useCounter, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { appState: device.appState, counter, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('renders a change in the foreground', async () => {
  const { counter, result } = await renderCounter();

  act(() => counter.setState(1));

  expect(result.current).toBe(1);
});

it('renders no change in the background', async () => {
  const { appState, counter, result } = await renderCounter();
  act(() => appState.setState('background'));

  act(() => counter.setState(1));

  expect(result.current).toBe(0);
});

it('renders the latest value on returning from the background', async () => {
  const { appState, counter, result } = await renderCounter();
  act(() => appState.setState('background'));
  act(() => counter.setState(1));

  act(() => appState.setState('active'));

  expect(result.current).toBe(1);
});

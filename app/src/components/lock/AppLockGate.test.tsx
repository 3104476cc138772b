import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HeroUINativeProvider } from 'heroui-native';
import { useState } from 'react';
import { Keyboard, Modal, Platform, Text } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { LOCK_TIMEOUT_MS } from '@/services/app-lock/settings';
import { ServicesProvider } from '@/stores/ServicesProvider';
import { useSession } from '@/stores/session';
import { createTestDevice } from '../../../test/device';
import { API_URL } from '../../../test/scripted-api';
import { storeSession } from '../../../test/stored-session';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { useToasts } from '../feedback/useToasts';
import { AppLockGate } from './AppLockGate';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

let device;
const onContentRender = jest.fn();

function Content() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { showMessage } = useToasts();
  onContentRender({ openDialog: () => setIsDialogOpen(true), showMessage });
  return (
    <>
      <Text>Journal</Text>
      <ConfirmDialog isOpen={isDialogOpen} title="Question" message="" onCancel={() => {}} />
    </>
  );
}

function Gate() {
  if (useSession().status !== 'signed-in') return null;
  return (
    <AppLockGate>
      <Content />
    </AppLockGate>
  );
}

const getContentControls = () => onContentRender.mock.lastCall[0];
const flushPromises = () => act(() => jest.advanceTimersByTimeAsync(0));

async function unlockApp() {
  device.authenticator.authenticate.mockResolvedValueOnce('success');
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await flushPromises();
}

async function lockApp() {
  act(() => device.appState.setState('background'));
  act(() => device.appState.setState('active'));
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  onContentRender.mockClear();
  device = createTestDevice();
  device.network.setConnected(false);
  device.authenticator.authenticate.mockResolvedValue('failed');
  await storeSession(device, undefined, ({ values }) => values.set(LOCK_TIMEOUT_MS, 0));
  render(
    <ServicesProvider device={device} config={{ apiUrl: API_URL }}>
      <HeroUINativeProvider config={{ devInfo: { stylingPrinciples: false } }}>
        <Gate />
      </HeroUINativeProvider>
    </ServicesProvider>,
  );
  await flushPromises();
});
afterEach(() => jest.useRealTimers());

it('never renders the content before the first unlock', () => {
  expect(screen.getByText('Dayleaf is locked')).toBeTruthy();
  expect(onContentRender).not.toHaveBeenCalled();
});

it("draws the lock in a layer above the platform's modals", () => {
  const layers = screen.UNSAFE_getAllByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal);

  expect(layers.at(-1).findAllByProps({ children: 'Dayleaf is locked' })).not.toEqual([]);
});

it('turns on the native cover', () => {
  expect(device.switcherCover.setEnabled).toHaveBeenLastCalledWith(true);
});

it('hides the content from screen readers and keeps it mounted', async () => {
  await unlockApp();

  await lockApp();

  expect(screen.queryByText('Journal')).toBeNull();
  expect(screen.getByText('Journal', INCLUDE_HIDDEN)).toBeTruthy();
});

it('dismisses the keyboard', async () => {
  await unlockApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await lockApp();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it.each([
  ['dialog', 'Question', () => getContentControls().openDialog()],
  ['toast', 'Entry saved', () => getContentControls().showMessage('Entry saved')],
])('holds back a new %s until the unlock', async (_name, text, show) => {
  await unlockApp();
  await lockApp();

  act(show);
  expect(screen.queryByText(text, INCLUDE_HIDDEN)).toBeNull();

  await unlockApp();
  expect(screen.queryAllByText(text, INCLUDE_HIDDEN)).not.toEqual([]);
});

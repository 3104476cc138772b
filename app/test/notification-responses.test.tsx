import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { getDoseId } from '@/lib/medications/doses';
import { toModuleFields } from '@/lib/profile/module-fields';
import { LOCK_TIMEOUT_MS } from '@/services/app-lock/settings';
import { PROFILE_ID } from '@/stores/profile';
import { createTestDevice } from './device';
import { createMoodEntry } from './mood-entry';
import { createMedication } from './reminder-records';
import { API_URL, createAccount } from './scripted-api';
import { storeSession } from './stored-session';

// React Native transforms its components on first use, which is slow without Jest's cache.
jest.setTimeout(60_000);

let device;

const flushPromises = () => act(() => jest.advanceTimersByTimeAsync(0));

function hasDoseLog() {
  const keys = [...device.storage.instances.get('account').entries.keys()];
  return keys.some((key) => key.includes(getDoseId('medication', '2027-01-10', '08:00')));
}

function saveRecords({ records, values }) {
  records.save('profile', PROFILE_ID, {
    ...toModuleFields(['mood', 'medications']),
    name: 'Member',
    units: 'metric',
    theme: 'system',
  });
  records.save('medication', 'medication', createMedication(['08:00']));
  const entry = createMoodEntry({ at: '2027-01-10T07:00:00.000Z', journal: 'Early walk' });
  records.save('mood_entry', 'entry', entry);
  values.set(LOCK_TIMEOUT_MS, 0);
}

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushPromises();
}

async function respondToReminder(kind, action) {
  const targets = [{ kind, id: kind, date: '2027-01-10', time: '08:00' }];
  act(() => device.notifications.respond({ action, data: { targets }, deliveredAt: Date.now() }));
  await flushPromises();
}

async function lockApp() {
  device.authenticator.authenticate.mockResolvedValueOnce('failed');
  act(() => device.appState.setState('background'));
  act(() => device.appState.setState('active'));
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T08:05:00Z') });
  device = createTestDevice();
  device.network.setConnected(false);
  await storeSession(device, createAccount({ has_profile: false }), saveRecords);
  render(<App device={device} config={{ apiUrl: API_URL }} />);
  await flushPromises();
});
afterEach(() => jest.useRealTimers());

it('applies a Taken button only after the unlock', async () => {
  await lockApp();

  await respondToReminder('medication', 'taken');
  expect(hasDoseLog()).toBe(false);

  await pressButton('Unlock');
  expect(hasDoseLog()).toBe(true);
});

it('keeps an open edit when the check-in reminder is tapped', async () => {
  await pressButton(/^Mood/);
  fireEvent.press(screen.getByText('Journal'));
  await flushPromises();
  // BottomSheet warns that its scroll view has no native handle.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await pressButton(/Early walk/);

  await respondToReminder('checkin', 'open');

  expect(screen.getByRole('button', { name: 'Delete check-in' })).toBeOnTheScreen();
});

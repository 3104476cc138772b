import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { App } from '@/App';
import { toModuleFields } from '@/lib/profile/module-fields';
import { MODULES } from '@/modules/list';
import { PROFILE_ID } from '@/stores/profile';
import { createTestDevice } from './device';
import { createDailyHabit } from './habit-factory';
import { createMoodEntry } from './mood-entry';
import { createMedication } from './reminder-records';
import { API_URL, createAccount } from './scripted-api';
import { createSleepEntry } from './sleep-entry';
import { storeSession } from './stored-session';
import { createVitalReading } from './vital-reading';
import { createRun } from './workout';

// React Native transforms its components on first use, which is slow without Jest's cache.
jest.setTimeout(60_000);

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 120 } } };
const SVG_PATH_PATTERN = /^\s*(m[mlhvcsqtaze\d\s.,-]*)?$/i;

function saveRecords({ records }) {
  records.save('profile', PROFILE_ID, {
    ...toModuleFields(MODULES.map(({ id }) => id)),
    name: 'Member',
    units: 'metric',
    theme: 'system',
  });
  records.save('habit', 'habit', createDailyHabit('2027-01-01'));
  records.save('medication', 'medication', createMedication(['08:00']));
  // The day between them has no entry, so that every chart has a gap.
  for (const date of ['2027-01-08', '2027-01-10']) {
    const at = `${date}T09:00:00.000Z`;
    records.save('mood_entry', date, createMoodEntry({ at }));
    records.save('sleep_entry', date, createSleepEntry(`${date}T00:00`, `${date}T07:00`));
    records.save('vital_reading', date, createVitalReading('hr', 60, { at }));
    records.save('workout', date, createRun({ startedAt: at }));
  }
}

/** Jest has no layout pass, and a chart draws only once it has a width. */
async function layOutScreen() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  const charts = screen.queryAllByRole('img');
  const views = charts.flatMap((chart) => chart.findAll(({ props }) => props.onLayout));
  act(() => views.forEach(({ props }) => props.onLayout(LAYOUT_EVENT)));
}

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await layOutScreen();
}

/** A browser skips these paths, but the native path parsers throw. */
function listInvalidPaths() {
  return screen.UNSAFE_root.findAllByType(Path)
    .map(({ props }) => props.d ?? '')
    .filter((path) => !SVG_PATH_PATTERN.test(path));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T18:00:00Z') });
  const device = createTestDevice();
  device.network.setConnected(false);
  await storeSession(device, createAccount({ has_profile: false }), saveRecords);
  render(<App device={device} config={{ apiUrl: API_URL }} />);
  await layOutScreen();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['Trends', 'Trends'],
  [/^Mood/, 'Mood'],
  [/^Movement/, 'Movement'],
  [/^Sleep/, 'Sleep'],
  [/^Water/, 'Nutrition'],
  [/^Habits/, 'Habits'],
  [/^Vitals/, 'Vitals'],
  [/^Breathe/, 'Breathe'],
  [/^Focus/, 'Focus'],
  [/^Medications/, 'Medications'],
  [/^Cycle/, 'Cycle'],
])('renders the screen that %s opens from Today', async (buttonName, expectedTitle) => {
  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(listInvalidPaths()).toEqual([]);
});

it('renders a sheet', async () => {
  // BottomSheet warns that its scroll view has no native handle.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await pressButton('Add an entry');

  expect(screen.getByRole('heading', { name: 'Add to your day' })).toBeOnTheScreen();
});

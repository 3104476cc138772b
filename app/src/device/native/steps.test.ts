import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { steps } from './steps';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(async () => true),
    getPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getStepCountAsync: jest.fn(async () => ({ steps: 6240 })),
    watchStepCount: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(async () => 3),
  initialize: jest.fn(async () => true),
  getGrantedPermissions: jest.fn(async () => []),
  requestPermission: jest.fn(async (permissions) => permissions),
  aggregateRecord: jest.fn(),
  openHealthConnectSettings: jest.fn(),
}));

const START = new Date('2027-01-10T23:00:00.000Z');
const END = new Date('2027-01-11T23:00:00.000Z');

function mockAggregate(COUNT_TOTAL: number, dataOrigins: string[]) {
  jest
    .mocked(HealthConnect.aggregateRecord<'Steps'>)
    .mockResolvedValueOnce({ COUNT_TOTAL, dataOrigins });
}

beforeEach(() => jest.clearAllMocks());

it('reports denied access until it has been requested', async () => {
  const accesses = [await steps.history.getAccess(), await steps.history.requestAccess()];

  expect(accesses).toEqual(['denied', 'granted']);
});

if (Platform.OS === 'ios') {
  it('reads a period from the pedometer', async () => {
    expect(await steps.history.readCount(START, END)).toBe(6240);
    expect(Pedometer.getStepCountAsync).toHaveBeenCalledWith(START, END);
  });

  it('shows no prompt on a device without a pedometer', async () => {
    jest.mocked(Pedometer.isAvailableAsync).mockResolvedValueOnce(false);

    expect(await steps.history.requestAccess()).toBe('unavailable');
    expect(Pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
  });
} else {
  it('reads a period from Health Connect', async () => {
    mockAggregate(6240, ['android']);

    expect(await steps.history.readCount(START, END)).toBe(6240);
    expect(HealthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-10T23:00:00.000Z',
        endTime: '2027-01-11T23:00:00.000Z',
      },
    });
  });

  it('reads a total without a data origin as no data', async () => {
    mockAggregate(0, []);

    expect(await steps.history.readCount(START, END)).toBeNull();
  });

  it('does not initialise a Health Connect that needs an update', async () => {
    jest.mocked(HealthConnect.getSdkStatus).mockResolvedValueOnce(2);

    expect(await steps.history.requestAccess()).toBe('unavailable');
    expect(HealthConnect.initialize).not.toHaveBeenCalled();
  });

  it('turns the cumulative count, which starts at 1, into increments', () => {
    const listener = jest.fn();
    steps.live.subscribe(listener);
    const [reportTotal] = jest.mocked(Pedometer.watchStepCount).mock.calls[0]!;

    [1, 4, 10].forEach((total) => reportTotal({ steps: total }));

    expect(listener.mock.calls).toEqual([[3], [6]]);
  });

  it('opens the settings of Health Connect while it denies access', async () => {
    await steps.openSettings();

    expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalled();
  });
}

import { millisecondsInDay } from 'date-fns/constants';

// An uninstalled app or a lost phone stays in the device list, so only recent use counts.
const MAX_IDLE_MS = 14 * millisecondsInDay;

interface ListedDevice {
  is_current: boolean;
  renewed_at: string;
}

/** Returns another device that can be relied on to approve a sign-in. `now` is in epoch milliseconds. */
export function findApprover<Device extends ListedDevice>(
  devices: readonly Device[],
  now: number,
): Device | undefined {
  return devices.find(
    (device) => !device.is_current && now - Date.parse(device.renewed_at) <= MAX_IDLE_MS,
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import type { LocationAccess } from '@/device/location';

interface LocationProblem {
  icon: LucideIcon;
  title: string;
  message: string;
  /** What to change in the system settings. */
  remedy: string;
}

const NOT_ALLOWED: LocationProblem = {
  icon: MapPinOff,
  title: 'Location is not allowed',
  message: "Dayleaf can't draw your route or measure distance without it.",
  remedy: 'Allow Dayleaf to use your location while you use the app',
};

export const LOCATION_PROBLEMS: Record<Exclude<LocationAccess, 'granted'>, LocationProblem> = {
  undetermined: NOT_ALLOWED,
  denied: NOT_ALLOWED,
  blocked: NOT_ALLOWED,
  approximate: {
    icon: Crosshair,
    title: 'Precise location is off',
    message: 'An approximate location can be off by several streets, so no distance would count.',
    remedy: 'Open Location for Dayleaf, and turn on precise location',
  },
  services_off: {
    icon: LocateOff,
    title: "Your phone's location is off",
    message: 'No app can use GPS while it is off.',
    remedy: 'Turn on location for this phone, then come back to start your run',
  },
};

import type { Identity } from '@/device/identity';
import { version } from '../../package.json';

export const identity: Identity = { deviceName: 'iPhone 16', platform: 'ios', appVersion: version };

export interface Identity {
  /** The model name shown in the member's list of devices, such as "Pixel 9". */
  deviceName: string;
  platform: 'ios' | 'android';
  appVersion: string;
}

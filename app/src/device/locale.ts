export interface Locale {
  uses24HourClock(): boolean;
  getDefaultUnits(): 'metric' | 'imperial';
  /** The IANA name, or an empty string when the system does not report one. */
  getTimeZone(): string;
}

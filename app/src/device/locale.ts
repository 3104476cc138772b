export interface Locale {
  uses24HourClock(): boolean;
  getDefaultUnits(): 'metric' | 'imperial';
}

export interface Device {
  platform: 'ios' | 'android';
  appVersion: string;
  /** Returns the current IANA timezone name. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface DeviceLocale {
  /** Returns the IANA time zone, such as "Europe/London". */
  getTimeZone(): string;
}

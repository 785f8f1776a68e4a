export interface DeviceLocale {
  /** Returns the BCP 47 tag that numbers and dates follow, such as "en-GB". */
  getLanguageTag(): string;
  /** Returns the IANA time zone, such as "Europe/London". */
  getTimeZone(): string;
}

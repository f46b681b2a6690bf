export interface DeviceLocale {
  /** The user's preferred languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  uses24HourClock(): boolean;
}

/** Defined by TimeZoneEnvironment. */
declare function setTimeZone(timeZone: string): void;

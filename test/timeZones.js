/** Includes a half-hour offset, a half-hour daylight saving change, and a change at midnight. */
export const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
];

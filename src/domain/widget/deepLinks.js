import { dateSchema } from '../valueSchemas.js';

const APP_LINK = /^twelves:/i;
const DAY_LINK = /^twelves:\/\/day\/([^/?#]+)\/?(?:[?#].*)?$/i;

export const CALENDAR_LINK = 'twelves://calendar';

export function createDayLink(date) {
  return `twelves://day/${date}`;
}

/**
 * Returns `{ date }` for a `url` in the app's scheme, where `date` is null unless it is a valid day
 * link. Returns null for a missing `url` or another scheme, such as a development server's.
 */
export function parseDeepLink(url) {
  if (!url || !APP_LINK.test(url)) return null;
  return { date: dateSchema.safeParse(url.match(DAY_LINK)?.[1]).data ?? null };
}
